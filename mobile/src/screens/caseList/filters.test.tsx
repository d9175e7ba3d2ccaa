import { screen } from '@testing-library/react-native';

import {
  applyFilters,
  countCaseRows,
  mockBackButton,
  scrollToRow,
} from '../../../../dev/testing/caseListActions';
import { createFollowUpCase, createNumberedCases } from '../../../../dev/testing/caseListData';
import { createTestApp, pressControl } from '../../../../dev/testing/testApp';
import { createTestCase, moveTestCase } from '../../../../dev/testing/testData';
import type { CrmApi } from '../../services/api/CrmApi';

async function createCaseAt(api: CrmApi, instant: string, title: string): Promise<void> {
  const now = Date.now();
  jest.setSystemTime(new Date(instant));
  await createTestCase(api, { title });
  jest.setSystemTime(now);
}

async function launchWithMixedTypes() {
  const app = createTestApp();
  await createNumberedCases(app.agent.api, 2, { type: 'complaint' });
  await createTestCase(app.agent.api, { type: 'request', title: 'Exchange kurta' });
  await app.launchSignedIn();
  return app;
}

describe('type, status and follow-up', () => {
  test('acceptance 6: type = Request in My Cases shows one row and an active chip', async () => {
    await launchWithMixedTypes();
    await pressControl('My Cases', 'tab');

    await applyFilters('Request');

    expect(countCaseRows()).toBe(1);
    expect(screen.getByText('Exchange kurta')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Remove filter: Request' })).toBeVisible();
  });

  test('the header counts the matches', async () => {
    await launchWithMixedTypes();

    await applyFilters('Complaint');

    expect(screen.getByText('Indiranagar · 2 of 3 open')).toBeVisible();
  });

  test('an active chip removes only its own filter', async () => {
    await launchWithMixedTypes();
    await applyFilters('Complaint', 'Request');

    await pressControl('Remove filter: Request');

    expect(countCaseRows()).toBe(2);
  });

  test('dismissing the sheet discards its changes', async () => {
    const pressBackButton = mockBackButton();
    await launchWithMixedTypes();
    await pressControl('Filter');
    await pressControl('Request', 'checkbox');

    await pressBackButton();
    await pressControl('Filter');

    expect(screen.getByRole('checkbox', { name: 'Request' })).not.toBeChecked();
  });

  test('Reset clears every option', async () => {
    await launchWithMixedTypes();
    await applyFilters('Request', 'On hold', 'Today');

    await pressControl('Filter, 3 active');
    await pressControl('Reset');
    await pressControl('Show cases');

    expect(screen.queryByRole('button', { name: /^Remove filter/ })).toBeNull();
  });

  test('filters with no match offer "Clear filters"', async () => {
    await launchWithMixedTypes();
    await applyFilters('Enquiry');

    await pressControl('Clear filters');

    expect(countCaseRows()).toBe(3);
  });

  test('a status count chip filters to that status', async () => {
    const app = createTestApp();
    await createTestCase(app.agent.api);
    const heldCase = await createTestCase(app.agent.api, { title: 'Awaiting spare part' });
    await moveTestCase(app.agent.api, heldCase.id, 'on_hold');
    await app.launchSignedIn();

    await pressControl('On hold 1');

    expect(screen.getByText('Awaiting spare part')).toBeVisible();
    expect(countCaseRows()).toBe(1);
  });

  test('the Due chip lists the cases that are overdue or due today', async () => {
    const app = createTestApp();
    await createFollowUpCase(app.agent.api, '2027-01-07', 'Call yesterday');
    await createFollowUpCase(app.agent.api, '2027-01-08', 'Call today');
    await createFollowUpCase(app.agent.api, '2027-01-09', 'Call tomorrow');
    await app.launchSignedIn();

    await pressControl('Due 2');

    expect(countCaseRows()).toBe(2);
    expect(screen.queryByText('Call tomorrow')).toBeNull();
  });

  test('a filter change returns the list to its first row', async () => {
    const app = createTestApp();
    await createNumberedCases(app.colleague.api, 30);
    await app.launchSignedIn();
    await scrollToRow(20);
    expect(screen.queryByText('Case 30')).toBeNull();

    await pressControl('New 30');

    expect(screen.getByText('Case 30')).toBeVisible();
  });
});

describe.each([
  ['online', true],
  ['offline', false],
])('created date, %s', (_name, isOnline) => {
  test('a calendar range includes both of its dates in the time zone of the store', async () => {
    const app = createTestApp();
    await createCaseAt(app.agent.api, '2027-01-01T18:00:00Z', 'Late on 1 January');
    await createCaseAt(app.agent.api, '2027-01-01T19:00:00Z', 'Early on 2 January');
    await createCaseAt(app.agent.api, '2027-01-05T18:00:00Z', 'Late on 5 January');
    await createCaseAt(app.agent.api, '2027-01-05T19:00:00Z', 'Early on 6 January');
    await app.launchSignedIn();
    await app.setOnline(isOnline);

    await pressControl('Filter');
    await pressControl('From, Any date');
    await pressControl('2 Jan 2027', 'checkbox');
    await pressControl('5 Jan 2027', 'checkbox');
    await pressControl('Show cases');

    expect(screen.getAllByText(/on [25] January/)).toHaveLength(2);
    expect(countCaseRows()).toBe(2);
  });
});

test('a range of 367 days is refused with a message', async () => {
  await createTestApp().launchSignedIn();
  await pressControl('Filter');
  await pressControl('Today', 'checkbox');
  await pressControl('From, 8 Jan 2027');
  for (let month = 0; month < 12; month += 1) await pressControl('Previous month');

  await pressControl('7 Jan 2026', 'checkbox');
  await pressControl('Done');

  expect(screen.getByText('Choose a range of 366 days or fewer')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Show cases' })).toBeDisabled();
});

describe('stored filters', () => {
  test('they apply after a restart', async () => {
    const app = await launchWithMixedTypes();
    await applyFilters('Request');

    await app.restartApp();

    expect(countCaseRows()).toBe(1);
  });

  test('each list has its own', async () => {
    await launchWithMixedTypes();
    await applyFilters('Request');

    await pressControl('My Cases', 'tab');

    expect(countCaseRows()).toBe(3);
  });

  test('each user of the phone has their own', async () => {
    const app = await launchWithMixedTypes();
    await applyFilters('Request');
    await app.signOut();

    await app.signIn(app.colleague);

    expect(countCaseRows()).toBe(3);
  });

  test('Today refers to the current date on the next day', async () => {
    const app = await launchWithMixedTypes();
    await applyFilters('Today');
    jest.setSystemTime(new Date('2027-01-09T06:00:00Z'));

    await app.restartApp();

    expect(screen.getByRole('button', { name: 'Remove filter: Today' })).toBeVisible();
    expect(screen.getByText('No matching cases')).toBeVisible();
  });
});
