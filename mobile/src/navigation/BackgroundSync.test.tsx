import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { advanceTime, createTestApp, pressControl } from '../../../dev/testing/testApp';
import { createTestCase, createTestCustomer } from '../../../dev/testing/testData';

async function assignCasesToAgent(caseCount: number) {
  const app = createTestApp();
  for (let index = 0; index < caseCount; index += 1) await createTestCase(app.manager.api);
  await app.launchSignedIn();
  await app.manager.api.reassignCases(
    { from_assignee_id: app.manager.profile.id, assignee_id: app.agent.profile.id },
    randomUUID(),
  );
  await advanceTime();
}

test('the toast for an assigned case opens it', async () => {
  await assignCasesToAgent(1);

  await pressControl('Open');

  expect(screen.getByRole('heading', { name: 'C-000001' })).toBeVisible();
});

test('several cases assigned together share one toast', async () => {
  await assignCasesToAgent(3);

  expect(screen.getByText('3 cases were assigned to you')).toBeOnTheScreen();
});

test('a case of mine that was never opened is readable after an offline start', async () => {
  const app = createTestApp();
  await createTestCase(app.agent.api, {
    title: 'Kettle leaks',
    description: 'It leaks at the base.',
  });
  await app.launchSignedIn();
  await app.setOnline(false);
  await app.restartApp();

  await pressControl(/Kettle leaks/);

  expect(screen.getByText('It leaks at the base.')).toBeOnTheScreen();
});

test('a case created while the app was in the background appears on return', async () => {
  const app = createTestApp();
  await app.launchSignedIn();
  await app.setAppState('background');
  await createTestCase(app.colleague.api, { title: 'Kettle leaks' });

  await app.setAppState('active');

  expect(screen.getByText('Kettle leaks')).toBeOnTheScreen();
});

test('a colleague’s change of a listed customer’s name appears', async () => {
  const app = createTestApp();
  const { customer } = await createTestCase(app.colleague.api);
  await app.launchSignedIn();

  await app.colleague.api.updateCustomer(customer.id, {
    name: 'Asha Menon',
    updated_at: customer.updated_at,
  });
  await advanceTime();

  expect(screen.getByText('Asha Menon')).toBeOnTheScreen();
});

test('a change to a customer who is not listed refetches no list', async () => {
  const app = createTestApp();
  const customer = await createTestCustomer(app.colleague.api);
  await app.launchSignedIn();
  const requestCount = app.network.listRequests('listCases').length;

  await app.colleague.api.updateCustomer(customer.id, {
    name: 'Asha Menon',
    updated_at: customer.updated_at,
  });
  await advanceTime();

  expect(app.network.listRequests('listCases')).toHaveLength(requestCount);
});

test('a return to the foreground downloads no unchanged case again', async () => {
  const app = createTestApp();
  await createTestCase(app.agent.api);
  await app.launchSignedIn();

  await app.setAppState('background');
  await app.setAppState('active');

  expect(app.network.listRequests('getCase')).toHaveLength(1);
});

test('a colleague’s note on a case of mine is readable offline', async () => {
  const app = createTestApp();
  const { id } = await createTestCase(app.agent.api, { title: 'Kettle leaks' });
  await app.launchSignedIn();
  await app.colleague.api.createNote(id, { body: 'Replacement ordered.' }, randomUUID());
  await advanceTime();
  await app.setOnline(false);

  await pressControl(/Kettle leaks/);

  expect(screen.getByText('Replacement ordered.')).toBeOnTheScreen();
});
