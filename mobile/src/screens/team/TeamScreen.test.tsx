import { screen } from '@testing-library/react-native';

import { createFollowUpCase } from '../../../../dev/testing/caseListData';
import { createTestApp, pressControl } from '../../../../dev/testing/testApp';
import { createTestCase } from '../../../../dev/testing/testData';

test('an agent has no Team workload button', async () => {
  await createTestApp().launchSignedIn();

  expect(screen.queryByRole('button', { name: 'Team workload' })).toBeNull();
});

test('a row counts the open and overdue cases of its person', async () => {
  const app = createTestApp();
  await createTestCase(app.colleague.api);
  await createFollowUpCase(app.colleague.api, '2027-01-07', 'Call about refund');
  await app.launchSignedIn(app.manager);

  await pressControl('Team workload');

  expect(screen.getByRole('button', { name: /Rohit Verma/ })).toHaveTextContent(
    /2 open.*1 overdue/,
  );
});

test('a deactivated person who holds cases is listed as having left', async () => {
  const app = createTestApp();
  await createTestCase(app.colleague.api);
  app.colleague.profile.active = false;
  await app.launchSignedIn(app.manager);

  await pressControl('Team workload');

  expect(screen.getByRole('button', { name: /Rohit Verma/ })).toHaveTextContent(
    /Left the store · 1 open/,
  );
});

test('Retry loads a workload that failed', async () => {
  const app = createTestApp();
  await app.launchSignedIn(app.manager);
  const restoreRequests = app.network.failRequests('listWorkloads', 'timeout');
  await pressControl('Team workload');
  restoreRequests();

  await pressControl('Retry');

  expect(screen.getByText('Meera Nair (you)')).toBeVisible();
});

test('a manager who becomes an agent is told who can see the screen', async () => {
  const app = createTestApp();
  await app.launchSignedIn(app.manager);
  await pressControl('Team workload');
  await app.setAppState('background');

  app.manager.profile.role = 'agent';
  await app.setAppState('active');

  expect(screen.getByText('For managers only')).toBeVisible();
});
