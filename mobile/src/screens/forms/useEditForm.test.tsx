import { screen } from '@testing-library/react-native';

import { openEditCaseForm } from '../../../../dev/testing/formActions';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressControl,
} from '../../../../dev/testing/testApp';
import { createTestCase } from '../../../../dev/testing/testData';

/** Returns a function that completes the pending request. */
async function reopenFormDuringSave() {
  const app = createTestApp();
  const savedCase = await createTestCase(app.agent.api);
  await app.launchSignedIn();
  await openEditCaseForm(savedCase);
  await fillField('Title', 'Mixer jar leaks');
  const resumeRequests = app.network.pauseRequests('updateCase');
  await pressControl('Save case');
  await pressControl('Close');
  await pressControl('Edit');
  return async function completeRequest() {
    resumeRequests();
    await advanceTime();
  };
}

test('text typed in a reopened form survives the response to the earlier save', async () => {
  const completeRequest = await reopenFormDuringSave();
  await fillField('Description', 'Wants a refund');
  await pressControl('Close');

  await completeRequest();

  await pressControl('Edit');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Wants a refund');
});

test('the response removes a draft that the reopened form did not change', async () => {
  const completeRequest = await reopenFormDuringSave();

  await completeRequest();

  await pressControl('Close');
  expect(screen.queryByText('Draft kept on this phone')).toBeNull();
});
