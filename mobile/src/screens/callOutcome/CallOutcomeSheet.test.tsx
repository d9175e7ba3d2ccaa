import { screen } from '@testing-library/react-native';

import { createTestApp, pressControl, type TestApp } from '../../../../dev/testing/testApp';
import { createTestCase } from '../../../../dev/testing/testData';

let app: TestApp;
let caseId: string;

beforeEach(async () => {
  app = createTestApp();
  caseId = (await createTestCase(app.agent.api)).id;
  await app.launchSignedIn();
});

async function listSavedOutcomes() {
  const { notes } = await app.agent.api.getCase(caseId);
  return notes.map((note) => note.call_outcome);
}

test('one tap after a call records its outcome', async () => {
  await pressControl('Call Asha Rao');

  await pressControl('No answer');

  expect(await listSavedOutcomes()).toEqual(['no_answer']);
});

test('dismissing the question records nothing', async () => {
  await pressControl('Call Asha Rao');

  await pressControl('Close');

  expect(screen.queryByText('How did the call go?')).toBeNull();
  expect(await listSavedOutcomes()).toEqual([]);
});

test('an outcome recorded offline is sent on reconnection', async () => {
  await app.setOnline(false);
  await pressControl('Call Asha Rao');
  await pressControl('Call back later');

  await app.setOnline(true);

  expect(await listSavedOutcomes()).toEqual(['call_back_later']);
});

test('the question survives the app being killed during the call', async () => {
  await pressControl('Call Asha Rao');
  await app.restartApp();

  await pressControl('Reached');

  expect(await listSavedOutcomes()).toEqual(['reached']);
});

test('a call that did not start asks for no outcome', async () => {
  app.device.dialer.openDialer.mockRejectedValue(new Error('the user cancelled the call'));

  await pressControl('Call Asha Rao');

  expect(screen.queryByText('How did the call go?')).toBeNull();
});
