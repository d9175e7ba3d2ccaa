import { fireEvent, screen } from '@testing-library/react-native';

import {
  applyFilters,
  countCaseRows,
  mockBackButton,
  searchCases,
} from '../../../../dev/testing/caseListActions';
import { createNumberedCases } from '../../../../dev/testing/caseListData';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressControl,
  type TestApp,
} from '../../../../dev/testing/testApp';
import { createTestCase, createTestCustomer, moveTestCase } from '../../../../dev/testing/testData';

const searchedTitle = 'कुर्ता exchange at 50% off';

/** The searched case is C-000001. With 30 newer cases it is on page 2. */
async function launchWithSearchedCase(newerCaseCount = 1) {
  const app = createTestApp();
  const { api } = app.colleague;
  const customer = await createTestCustomer(api, { name: 'Imran Sheikh', mobile: '9876543210' });
  const otherCustomer = await createTestCustomer(api, { mobile: '7000000000' });
  await createTestCase(api, { title: searchedTitle, customer_id: customer.id });
  await createNumberedCases(api, newerCaseCount, { customer_id: otherCustomer.id });
  await app.launchSignedIn();
  return app;
}

function listSearchedTexts(app: TestApp): string[] {
  return app.network.listRequests('listCases').flatMap(([query]) => query.searchText ?? []);
}

describe.each([
  ['online', true],
  ['offline', false],
])('%s', (_name, isOnline) => {
  test.each(['EXCHANGE', 'कुर्ता', '%', 'sheikh', '76543', '+91 98765 43210', 'c1'])(
    '"%s" finds only the matching case',
    async (searchText) => {
      const app = await launchWithSearchedCase();
      await app.setOnline(isOnline);

      await searchCases(searchText);

      expect(screen.getByText(searchedTitle)).toBeVisible();
      expect(countCaseRows()).toBe(1);
    },
  );
});

test('a case beyond the loaded pages is found', async () => {
  await launchWithSearchedCase(30);

  await searchCases('sheikh');

  expect(screen.getByText(searchedTitle)).toBeVisible();
});

test('a search in My Cases omits the cases of colleagues', async () => {
  await launchWithSearchedCase();
  await pressControl('My Cases', 'tab');

  await searchCases('sheikh');

  expect(screen.getByText('No matching cases')).toBeVisible();
});

test('fast typing sends one request', async () => {
  const app = await launchWithSearchedCase();
  await pressControl('Search this list');

  for (const typedText of ['s', 'sh', 'she']) {
    fireEvent.changeText(screen.getByLabelText('Search cases'), typedText);
    await advanceTime(100);
  }
  await advanceTime();

  expect(listSearchedTexts(app)).toEqual(['she']);
});

test('a match stays on screen, with no skeleton, while the next search loads', async () => {
  const app = await launchWithSearchedCase(30);
  await searchCases('she');
  app.network.pauseRequests('listCases');

  await fillField('Search cases', 'sheikh');

  expect(screen.getByText(searchedTitle)).toBeVisible();
  expect(screen.queryByRole('progressbar', { name: 'Loading' })).toBeNull();
});

test('"No matching cases" waits for the server when older cases are not cached', async () => {
  const app = await launchWithSearchedCase(30);
  app.network.pauseRequests('listCases');

  await searchCases('sheikh');

  expect(screen.getByText('Checking older cases…')).toBeVisible();
  expect(screen.queryByText('No matching cases')).toBeNull();
});

test('a text of 121 characters gets a message and is not sent', async () => {
  const app = await launchWithSearchedCase();

  await searchCases('a'.repeat(121));

  expect(screen.getByText('Use 120 characters or fewer')).toBeVisible();
  expect(listSearchedTexts(app)).toEqual([]);
});

test('"Clear filters" keeps the search text', async () => {
  await launchWithSearchedCase();
  await applyFilters('Enquiry');
  await searchCases('sheikh');

  await pressControl('Clear filters');

  expect(countCaseRows()).toBe(1);
});

test('closing the search restores the whole list', async () => {
  await launchWithSearchedCase();
  await searchCases('sheikh');

  await pressControl('Close search');

  expect(countCaseRows()).toBe(2);
});

test('Android Back closes the search', async () => {
  const pressBackButton = mockBackButton();
  await launchWithSearchedCase();
  await searchCases('sheikh');

  await pressBackButton();

  expect(screen.getByRole('heading', { name: 'Store Cases' })).toBeVisible();
});

test('an offline search of a partly cached list says that it is incomplete', async () => {
  const app = await launchWithSearchedCase(30);
  await app.setOnline(false);

  await searchCases('Case 30');

  expect(screen.getByText(/Only the cases saved on this phone were checked/)).toBeVisible();
});

test('an offline search omits a case that was closed after the same search', async () => {
  const app = await launchWithSearchedCase(30);
  const { id } = await createTestCase(app.colleague.api, { title: 'Wrong shelf price' });
  await searchCases('shelf');
  await pressControl('Close search');
  await moveTestCase(app.colleague.api, id, 'closed');
  await advanceTime();
  await app.setOnline(false);

  await searchCases('shelf');

  expect(screen.getByText('No matching cases')).toBeVisible();
});
