import { screen } from '@testing-library/react-native';

import { createNumberedCases } from '../../../../dev/testing/caseListData';
import {
  advanceTime,
  createTestApp,
  pressControl,
  type TestApp,
} from '../../../../dev/testing/testApp';
import { createTestCase, moveTestCase } from '../../../../dev/testing/testData';

async function openColleagueCases(caseCount: number) {
  const app = createTestApp();
  await createNumberedCases(app.colleague.api, caseCount);
  await app.launchSignedIn(app.manager);
  await pressControl('Team workload');
  await pressControl(/Rohit Verma/);
  return app;
}

async function reassignToAgent() {
  await pressControl(/^Reassign \d+ case/);
  await pressControl(/Kavya Iyer/, 'radio');
  await pressControl('Reassign');
}

async function listAssignedTitles({ api }: TestApp['agent']): Promise<string[]> {
  const { items } = await api.listCases({ scope: 'mine' });
  return items.map(({ title }) => title);
}

test('only the selected cases are reassigned', async () => {
  const app = await openColleagueCases(3);
  await pressControl(/Case 1\b/, 'checkbox');
  await pressControl(/Case 3\b/, 'checkbox');

  await reassignToAgent();

  expect(await listAssignedTitles(app.agent)).toEqual(['Case 3', 'Case 1']);
});

test('"Select all" includes the pages that are not loaded', async () => {
  const app = await openColleagueCases(40);
  await pressControl('Select all');

  await reassignToAgent();

  expect(screen.getByText('40 cases reassigned to Kavya Iyer')).toBeOnTheScreen();
  expect(await listAssignedTitles(app.colleague)).toEqual([]);
});

test('deselecting one case after "Select all" leaves only that case', async () => {
  const app = await openColleagueCases(70);
  await pressControl('Select all');
  await pressControl(/Case 69\b/, 'checkbox');

  await reassignToAgent();

  expect(await listAssignedTitles(app.colleague)).toEqual(['Case 69']);
});

test('a selected case that is closed meanwhile is no longer counted', async () => {
  const app = await openColleagueCases(2);
  const { id } = await createTestCase(app.colleague.api, { title: 'Wrong shelf price' });
  await pressControl(/Case 1\b/, 'checkbox');
  await pressControl(/Wrong shelf price/, 'checkbox');

  await moveTestCase(app.colleague.api, id, 'closed');
  await advanceTime();

  expect(screen.getByText('1 of 2 selected')).toBeVisible();
});

test('the sheet offers neither the current assignee nor a person who left', async () => {
  const app = await openColleagueCases(1);
  await createTestCase(app.agent.api);
  app.agent.profile.active = false;
  await pressControl('Select all');

  await pressControl('Reassign 1 case');

  expect(screen.getByRole('radio')).toHaveTextContent(/Meera Nair/);
});

test('a retry after a lost response reports the result of the first request', async () => {
  const app = await openColleagueCases(2);
  await pressControl(/Case 1\b/, 'checkbox');
  const restoreResponses = app.network.dropResponses('reassignCases');
  await reassignToAgent();
  restoreResponses();

  await pressControl('Retry');

  expect(screen.getByText('1 case reassigned to Kavya Iyer')).toBeOnTheScreen();
});

test('a colleague who left after being chosen is refused with a message', async () => {
  const app = await openColleagueCases(1);
  await pressControl('Select all');
  app.agent.profile.active = false;

  await reassignToAgent();

  expect(screen.getByText('That colleague has left the store. Choose someone else.')).toBeVisible();
});

test('reassigning is disabled offline', async () => {
  const app = await openColleagueCases(1);
  await pressControl('Select all');

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Reassign 1 case' })).toBeDisabled();
});

test('the selection survives opening a case', async () => {
  await openColleagueCases(2);
  await pressControl(/Case 1\b/, 'checkbox');

  await pressControl('Open case C-000002');
  await pressControl('Back');

  expect(screen.getByRole('checkbox', { name: /Case 1\b/ })).toBeChecked();
});

test('a person with no cases offers the way back to the team', async () => {
  await openColleagueCases(0);

  await pressControl('Back to team');

  expect(screen.getByText('Your team')).toBeVisible();
});
