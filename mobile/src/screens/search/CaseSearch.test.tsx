import { screen } from '@testing-library/react-native';

import { searchCaseNumber } from '../../../../dev/testing/formActions';
import { createTestApp, pressControl } from '../../../../dev/testing/testApp';
import { createTestCase, moveTestCase } from '../../../../dev/testing/testData';

const title = 'Mixer jar cracked';

/** A closed case is in no list, so finding it takes a request. */
async function launchWithCase(status: 'new' | 'closed') {
  const app = createTestApp();
  const { id } = await createTestCase(app.agent.api, { title });
  if (status === 'closed') await moveTestCase(app.agent.api, id, status);
  await app.launchSignedIn();
  return app;
}

test('acceptance 7: searching C-000001 opens its Case Detail', async () => {
  await launchWithCase('new');

  await searchCaseNumber('C-000001');

  expect(screen.getByRole('heading', { name: 'C-000001' })).toBeVisible();
});

test('acceptance 7: searching C-999999 shows "No case with that ID"', async () => {
  await launchWithCase('new');

  await searchCaseNumber('C-999999');

  expect(screen.getByText('No case with that ID')).toBeVisible();
});

test.each(['1', 'c1', '१'])('%p finds the closed case C-000001', async (text) => {
  await launchWithCase('closed');

  await searchCaseNumber(text);

  expect(screen.getByRole('heading', { name: title })).toBeVisible();
});

test('text that is not a case number shows an error and sends no request', async () => {
  const app = await launchWithCase('new');

  await searchCaseNumber('mixer');

  expect(screen.getByText('Enter a case number, such as C-000123')).toBeVisible();
  expect(app.network.listRequests('getCaseByNumber')).toEqual([]);
});

test('a failed search can be retried', async () => {
  const app = await launchWithCase('closed');
  const restoreRequests = app.network.failRequests('getCaseByNumber', 'timeout');
  await searchCaseNumber('1');
  restoreRequests();

  await pressControl('Retry');

  expect(screen.getByRole('heading', { name: title })).toBeVisible();
});

test('offline, a cached case opens', async () => {
  const app = await launchWithCase('new');
  await app.setOnline(false);

  await searchCaseNumber('1');

  expect(screen.getByRole('heading', { name: title })).toBeVisible();
});

test('offline, an uncached case is not reported as missing', async () => {
  const app = await launchWithCase('closed');
  await app.setOnline(false);

  await searchCaseNumber('1');

  expect(screen.getByText('Not saved on this phone')).toBeVisible();
});
