import { screen } from '@testing-library/react-native';

import { openEditCaseForm } from '../../../../dev/testing/formActions';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressControl,
} from '../../../../dev/testing/testApp';
import { createTestCase, createTestCustomer, moveTestCase } from '../../../../dev/testing/testData';

const resolution = 'Replaced the kettle.';

interface FormOptions {
  role?: 'agent' | 'manager';
  status?: 'resolved';
  comment?: string;
}

async function launchForm({ role = 'agent', status, comment }: FormOptions = {}) {
  const app = createTestApp();
  const savedCase = await createTestCase(app.agent.api);
  if (status) await moveTestCase(app.agent.api, savedCase.id, status);
  if (comment) await app.agent.api.createNote(savedCase.id, { body: comment }, 'comment-key');
  await app.launchSignedIn(app[role]);
  await openEditCaseForm(savedCase);
  return { app, savedCase, fetchCase: () => app.agent.api.getCase(savedCase.id) };
}

test('saving returns to Case Detail, which shows the change', async () => {
  await launchForm();
  await fillField('Title', 'Mixer lid cracked');

  await pressControl('Save case');

  expect(screen.getByRole('heading', { name: 'Mixer lid cracked' })).toBeVisible();
});

test('only the changed fields are sent', async () => {
  const { app, savedCase } = await launchForm();
  await pressControl('High', 'radio');

  await pressControl('Save case');

  expect(app.network.listRequests('updateCase')).toEqual([
    [savedCase.id, { priority: 'high', updated_at: savedCase.updated_at }],
  ]);
});

test('saving an unchanged form closes it without a request', async () => {
  const { app } = await launchForm();

  await pressControl('Save case');

  expect(screen.getByRole('heading', { name: 'C-000001' })).toBeVisible();
  expect(app.network.listRequests('updateCase')).toEqual([]);
});

test('the case can be moved to another customer', async () => {
  const { app, fetchCase } = await launchForm();
  const otherCustomer = await createTestCustomer(app.agent.api, { name: 'Imran Sheikh' });
  await pressControl('Change customer');
  await fillField('Customer’s mobile number', otherCustomer.mobile);
  await pressControl('Select Imran Sheikh');

  await pressControl('Save case');

  expect(await fetchCase()).toMatchObject({ customer_id: otherCustomer.id });
});

test('changing the customer can be cancelled', async () => {
  await launchForm();
  await pressControl('Change customer');

  await pressControl('Keep the previous customer');

  expect(screen.getByText('Asha Rao')).toBeVisible();
});

test('only the current status and the allowed ones are offered', async () => {
  await launchForm({ status: 'resolved' });

  expect(screen.getByRole('radio', { name: 'Resolved' })).toBeChecked();
  expect(screen.getAllByRole('radio', { name: /^(Closed|In progress)$/ })).toHaveLength(2);
  expect(screen.queryByRole('radio', { name: /^(New|On hold)$/ })).toBeNull();
});

test('resolving a case with no comment requires a note', async () => {
  const { app } = await launchForm();
  await pressControl('Resolved', 'radio');

  await pressControl('Save case');

  expect(screen.getByText('Add a note before resolving this case.')).toBeVisible();
  expect(app.network.listRequests('updateCase')).toEqual([]);
});

test('the note is saved with the resolution', async () => {
  const { fetchCase } = await launchForm();
  await pressControl('Resolved', 'radio');
  await fillField('How was it resolved?', resolution);

  await pressControl('Save case');

  expect(await fetchCase()).toMatchObject({
    status: 'resolved',
    notes: [{ kind: 'status_change' }, { body: resolution }],
  });
});

test('a case with a comment is resolved without a note', async () => {
  const { fetchCase } = await launchForm({ comment: 'Checked the bill.' });
  await pressControl('Resolved', 'radio');

  await pressControl('Save case');

  expect(await fetchCase()).toMatchObject({ status: 'resolved' });
});

test.each([
  ['Save and close', 'closed'],
  ['Cancel', 'resolved'],
])('%p in the closing confirmation leaves the case %s', async (buttonName, expectedStatus) => {
  const { fetchCase } = await launchForm({ status: 'resolved' });
  await pressControl('Closed', 'radio');
  await pressControl('Save case');

  await pressControl(buttonName);

  expect(await fetchCase()).toMatchObject({ status: expectedStatus });
});

test('a manager can reassign the case', async () => {
  const { fetchCase } = await launchForm({ role: 'manager' });
  await pressControl('Assignee, Kavya Iyer');
  await pressControl('Rohit Verma', 'radio');

  await pressControl('Save case');

  expect(await fetchCase()).toMatchObject({ assignee_name: 'Rohit Verma' });
});

test('an assignee who has left the store gets an inline error', async () => {
  const { app } = await launchForm({ role: 'manager' });
  await pressControl('Assignee, Kavya Iyer');
  await pressControl('Rohit Verma', 'radio');
  app.colleague.profile.active = false;

  await pressControl('Save case');

  expect(screen.getByText(/no longer at your store/)).toBeVisible();
});

test('an agent is told why the assignee cannot be changed', async () => {
  await launchForm();

  expect(screen.queryByRole('button', { name: /Assignee/ })).toBeNull();
  expect(screen.getByText('Only a manager can reassign a case.')).toBeVisible();
});

test('a case that is closed during the edit cannot be saved, and the text stays', async () => {
  const { app, savedCase } = await launchForm();
  await fillField('Title', 'Mixer lid cracked');

  await moveTestCase(app.manager.api, savedCase.id, 'closed');
  await advanceTime();

  expect(screen.getByText('This case is closed and can’t be changed.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save case' })).toBeDisabled();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mixer lid cracked');
});

test('an agent who loses the case during the edit is told who can edit it', async () => {
  const app = createTestApp();
  const { agent, colleague, manager } = app;
  const savedCase = await createTestCase(colleague.api);
  const assignedCase = await manager.api.updateCase(savedCase.id, {
    assignee_id: agent.profile.id,
    updated_at: savedCase.updated_at,
  });
  await app.launchSignedIn();
  await openEditCaseForm(savedCase);

  await manager.api.updateCase(savedCase.id, {
    assignee_id: colleague.profile.id,
    updated_at: assignedCase.updated_at,
  });
  await advanceTime();

  expect(screen.getByText(/Only Rohit Verma/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save case' })).toBeDisabled();
});
