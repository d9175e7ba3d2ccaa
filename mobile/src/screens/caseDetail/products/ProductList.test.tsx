import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  applyLiveChange,
  listProductRows,
  mixer,
  renderCaseDetail,
  scanBarcode,
} from '../../../../../dev/testing/caseDetailActions';
import { advanceTime, pressControl } from '../../../../../dev/testing/testApp';
import { moveTestCase } from '../../../../../dev/testing/testData';

const increaseName = 'Increase quantity of Mixer grinder';
const decreaseName = 'Decrease quantity of Mixer grinder';

function renderCaseWithMixer(quantity: number) {
  return renderCaseDetail((app, caseId) =>
    app.agent.api.addCaseProduct(caseId, { code: mixer.sku, quantity }, randomUUID()),
  );
}

/** Presses a button `pressCount` times with no render in between. */
async function pressRepeatedly(name: string, pressCount: number) {
  const button = screen.getByRole('button', { name });
  act(() => {
    for (let index = 0; index < pressCount; index += 1) fireEvent.press(button);
  });
  await advanceTime();
}

test('a row shows its code and price', async () => {
  await renderCaseWithMixer(1);

  expect(screen.getByText('MXG750')).toBeVisible();
  expect(screen.getByText('₹1,23,499.00')).toBeVisible();
});

test('a step is shown before the server answers', async () => {
  const { app } = await renderCaseWithMixer(3);
  app.network.pauseRequests('setCaseProductQuantity');

  await pressControl(decreaseName);

  expect(listProductRows()).toEqual(['Mixer grinder: 2']);
});

test('steps made during a slow request are saved together after it', async () => {
  const { app } = await renderCaseWithMixer(1);
  const resumeRequests = app.network.pauseRequests('setCaseProductQuantity');
  await pressControl(increaseName);
  await pressRepeatedly(increaseName, 5);

  resumeRequests();
  await advanceTime();

  const requests = app.network.listRequests('setCaseProductQuantity');
  expect(requests.map(([, , quantity]) => quantity)).toEqual([2, 7]);
  expect(listProductRows()).toEqual(['Mixer grinder: 7']);
});

test('steps are saved after the user leaves the case', async () => {
  const { app, getSavedCase } = await renderCaseWithMixer(1);
  const resumeRequests = app.network.pauseRequests('setCaseProductQuantity');
  await pressRepeatedly(increaseName, 3);
  await pressControl(decreaseName);
  await pressControl('Back');

  resumeRequests();
  await advanceTime();

  expect((await getSavedCase()).products).toMatchObject([{ quantity: 3 }]);
});

test('a scan after unsaved steps adds to their total', async () => {
  const { app } = await renderCaseWithMixer(1);
  const resumeRequests = app.network.pauseRequests('setCaseProductQuantity');
  await pressRepeatedly(increaseName, 2);
  await scanBarcode(mixer.ean);

  resumeRequests();
  await advanceTime();

  expect(listProductRows()).toEqual(['Mixer grinder: 4']);
});

test('a step after a scan counts from the merged quantity', async () => {
  await renderCaseWithMixer(1);
  await pressControl(increaseName);
  await scanBarcode(mixer.ean);

  await pressControl(increaseName);

  expect(listProductRows()).toEqual(['Mixer grinder: 4']);
});

test('the stepper is disabled while a scan is being sent', async () => {
  const { app } = await renderCaseWithMixer(1);
  app.network.pauseRequests('addCaseProduct');

  await scanBarcode(mixer.ean);

  expect(screen.getByRole('button', { name: increaseName })).toBeDisabled();
});

test('the stepper stops at 99 and states the limit', async () => {
  await renderCaseWithMixer(98);

  await pressRepeatedly(increaseName, 3);

  expect(listProductRows()).toEqual(['Mixer grinder: 99']);
  expect(screen.getByText('You can add up to 99 of one product')).toBeVisible();
});

test('a failed change shows the saved quantity and names the requested one', async () => {
  const { app } = await renderCaseWithMixer(1);
  app.network.failRequests('setCaseProductQuantity', 'timeout');

  await pressRepeatedly(increaseName, 4);

  expect(listProductRows()).toEqual(['Mixer grinder: 1']);
  expect(screen.getByText('Couldn’t change the quantity to 5')).toBeVisible();
});

test('Retry saves every step of a failed change', async () => {
  const { app } = await renderCaseWithMixer(1);
  const restoreRequests = app.network.failRequests('setCaseProductQuantity', 'timeout');
  await pressRepeatedly(increaseName, 4);
  restoreRequests();

  await pressControl('Retry');

  expect(listProductRows()).toEqual(['Mixer grinder: 5']);
});

test('a scan after a failed step raises the requested quantity', async () => {
  const { app } = await renderCaseWithMixer(1);
  app.network.failRequests('setCaseProductQuantity', 'timeout');
  await pressControl(increaseName);

  await scanBarcode(mixer.ean);

  expect(screen.getByText('Couldn’t change the quantity to 3')).toBeVisible();
});

test('Retry of a failed step keeps later scans', async () => {
  const { app } = await renderCaseWithMixer(2);
  const restoreRequests = app.network.failRequests('setCaseProductQuantity', 'timeout');
  await pressControl(decreaseName);
  restoreRequests();
  await scanBarcode(mixer.ean);
  await scanBarcode(mixer.ean);

  await pressControl('Retry');

  expect(listProductRows()).toEqual(['Mixer grinder: 3']);
});

test('a lost response shows no error once a live update confirms the quantity', async () => {
  const { app } = await renderCaseWithMixer(1);
  app.network.dropResponses('setCaseProductQuantity');
  await pressControl(increaseName);

  await scanBarcode(mixer.ean);

  expect(listProductRows()).toEqual(['Mixer grinder: 3']);
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['Remove', []],
  ['Cancel', ['Mixer grinder: 1']],
])('answering the removal question with "%s" leaves %j', async (answer, expectedRows) => {
  await renderCaseWithMixer(1);
  await pressControl('Remove Mixer grinder');

  await pressControl(answer);

  expect(listProductRows()).toEqual(expectedRows);
});

test('retrying a removal after a lost response shows no error', async () => {
  const { app } = await renderCaseWithMixer(1);
  const restoreResponses = app.network.dropResponses('removeCaseProduct');
  await pressControl('Remove Mixer grinder');
  await pressControl('Remove');
  restoreResponses();

  await pressControl('Retry');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(listProductRows()).toEqual([]);
});

test('a closed case lists its products without a stepper', async () => {
  const { app, caseId } = await renderCaseWithMixer(2);

  await applyLiveChange(() => moveTestCase(app.manager.api, caseId, 'closed'));

  expect(screen.getByText('× 2')).toBeVisible();
  expect(screen.queryByRole('button', { name: increaseName })).toBeNull();
});
