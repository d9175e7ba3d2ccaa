import { screen } from '@testing-library/react-native';

import { openEditCaseForm } from '../../../../dev/testing/formActions';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressControl,
} from '../../../../dev/testing/testApp';
import { createTestCase } from '../../../../dev/testing/testData';
import type { CasePatch } from '../../domain/models';

const conflictMessage = 'This case was changed by someone else — reload.';
const editedTitle = 'Mixer lid cracked';

async function launchEditedForm() {
  const app = createTestApp();
  const savedCase = await createTestCase(app.agent.api);
  await app.launchSignedIn();
  await openEditCaseForm(savedCase);
  await fillField('Title', editedTitle);
  const fetchCase = () => app.manager.api.getCase(savedCase.id);

  async function updateAsManager(changes: Omit<CasePatch, 'updated_at'>) {
    const { updated_at } = await fetchCase();
    await app.manager.api.updateCase(savedCase.id, { ...changes, updated_at });
    await advanceTime();
  }

  async function saveWithLostResponse() {
    const restoreResponses = app.network.dropResponses('updateCase');
    await pressControl('Save case');
    restoreResponses();
  }

  return { app, savedCase, fetchCase, updateAsManager, saveWithLostResponse };
}

async function enterResolution() {
  await pressControl('Resolved', 'radio');
  await fillField('How was it resolved?', 'Replaced the lid. ');
}

test('a colleague’s change does not touch the open form', async () => {
  const { updateAsManager } = await launchEditedForm();

  await updateAsManager({ priority: 'high' });

  expect(screen.getByRole('radio', { name: 'Medium' })).toBeChecked();
});

test('saving after a colleague’s change shows the conflict and writes nothing', async () => {
  const { updateAsManager, fetchCase } = await launchEditedForm();
  await updateAsManager({ title: 'Mixer motor failed' });

  await pressControl('Save case');

  expect(screen.getByText(conflictMessage)).toBeVisible();
  expect(await fetchCase()).toMatchObject({ title: 'Mixer motor failed' });
});

test('reloading keeps the user’s changes and adopts the colleague’s other changes', async () => {
  const { updateAsManager } = await launchEditedForm();
  await updateAsManager({ title: 'Mixer motor failed', priority: 'high' });
  await pressControl('Save case');

  await pressControl('Reload');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(editedTitle);
  expect(screen.getByRole('radio', { name: 'High' })).toBeChecked();
  expect(screen.queryByText(conflictMessage)).toBeNull();
});

test('reloading drops a status that is no longer allowed', async () => {
  const { updateAsManager } = await launchEditedForm();
  await pressControl('On hold', 'radio');
  await updateAsManager({ status: 'resolved', note: 'Refunded.' });
  await pressControl('Save case');

  await pressControl('Reload');

  expect(screen.getByRole('radio', { name: 'Resolved' })).toBeChecked();
});

test('reloading keeps the typed note when a colleague has resolved the case', async () => {
  const { updateAsManager } = await launchEditedForm();
  await enterResolution();
  await updateAsManager({ status: 'resolved', note: 'Refunded.' });
  await pressControl('Save case');

  await pressControl('Reload');

  expect(screen.getByLabelText('How was it resolved?')).toHaveDisplayValue(/Replaced the lid/);
});

test('a failed reload can be retried', async () => {
  const { app, updateAsManager } = await launchEditedForm();
  await updateAsManager({ priority: 'high' });
  await pressControl('Save case');
  const restoreRequests = app.network.failRequests('getCase', 'timeout');
  await pressControl('Reload');
  restoreRequests();

  await pressControl('Retry');

  expect(screen.getByRole('radio', { name: 'High' })).toBeChecked();
});

test('a restored draft keeps the version that it started from', async () => {
  const { app, savedCase, updateAsManager } = await launchEditedForm();
  await updateAsManager({ priority: 'high' });
  await app.restartApp();
  await openEditCaseForm(savedCase);

  await pressControl('Save case');

  expect(screen.getByText(conflictMessage)).toBeVisible();
});

test('discarding a restored draft adopts the current version', async () => {
  const { updateAsManager, fetchCase } = await launchEditedForm();
  await pressControl('Close');
  await updateAsManager({ title: 'Mixer motor failed' });
  await pressControl('Edit');
  await pressControl('Discard');
  await pressControl('Low', 'radio');

  await pressControl('Save case');

  expect(await fetchCase()).toMatchObject({ title: 'Mixer motor failed', priority: 'low' });
});

test('a draft does not appear under another case of the same customer', async () => {
  const { app, savedCase } = await launchEditedForm();
  const otherCase = await createTestCase(app.agent.api, { customer_id: savedCase.customer_id });
  await app.restartApp();

  await openEditCaseForm(otherCase);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(otherCase.title);
});

describe('after the response to a save is lost', () => {
  test('Retry succeeds and adds no second note', async () => {
    const { saveWithLostResponse, fetchCase } = await launchEditedForm();
    await enterResolution();
    await saveWithLostResponse();

    await pressControl('Retry');

    expect(screen.getByRole('heading', { name: editedTitle })).toBeVisible();
    expect(await fetchCase()).toMatchObject({
      notes: [{ kind: 'status_change' }, { kind: 'comment' }],
    });
  });

  test('Retry succeeds and keeps a colleague’s later change to another field', async () => {
    const { saveWithLostResponse, updateAsManager, fetchCase } = await launchEditedForm();
    await saveWithLostResponse();
    await updateAsManager({ priority: 'high' });

    await pressControl('Retry');

    expect(screen.getByRole('heading', { name: editedTitle })).toBeVisible();
    expect(await fetchCase()).toMatchObject({ priority: 'high' });
  });

  test('Retry conflicts with a colleague’s later change to the same field', async () => {
    const { saveWithLostResponse, updateAsManager } = await launchEditedForm();
    await saveWithLostResponse();
    await updateAsManager({ title: 'Mixer motor failed' });

    await pressControl('Retry');

    expect(screen.getByText(conflictMessage)).toBeVisible();
  });

  test('a further change is saved without a conflict or a second note', async () => {
    const { saveWithLostResponse, fetchCase } = await launchEditedForm();
    await enterResolution();
    await saveWithLostResponse();
    await pressControl('High', 'radio');

    await pressControl('Save case');

    expect(await fetchCase()).toMatchObject({ priority: 'high', notes: { length: 2 } });
  });

  test('restoring the original text is saved too', async () => {
    const { savedCase, saveWithLostResponse, fetchCase } = await launchEditedForm();
    await saveWithLostResponse();
    await fillField('Title', savedCase.title);

    await pressControl('Save case');

    expect(await fetchCase()).toMatchObject({ title: savedCase.title });
  });

  test('a restart restores no draft', async () => {
    const { app, savedCase, saveWithLostResponse } = await launchEditedForm();
    await enterResolution();
    await saveWithLostResponse();
    await app.restartApp();

    await openEditCaseForm(savedCase);

    expect(screen.queryByText('Draft restored')).toBeNull();
  });
});
