import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import type { RequestName } from '../../../../dev/fakes/server/fakeDatabase';
import { mixer, renderCaseDetail } from '../../../../dev/testing/caseDetailActions';
import { advanceTime, pressControl } from '../../../../dev/testing/testApp';
import { CrmError } from '../../services/api/CrmError';

/** Opens a case whose `requestName` request is suspended until `timeOutRequest` is called. */
async function renderCaseWithSuspendedRequest(requestName: RequestName) {
  const { app } = await renderCaseDetail(({ agent }, caseId) =>
    agent.api.addCaseProduct(caseId, { code: mixer.sku }, randomUUID()),
  );
  let rejectRequest: ((error: CrmError) => void) | undefined;
  app.network.interceptRequests(
    requestName,
    () =>
      new Promise((_resolve, reject) => {
        rejectRequest = reject;
      }),
  );

  async function timeOutRequest() {
    rejectRequest?.(new CrmError('timeout', `injected timeout of ${requestName}`));
    await advanceTime();
  }
  return { timeOutRequest };
}

test.each([
  ['a status change', 'changeCaseStatus', ['Start work'], 'The status change'],
  [
    'a resolution',
    'changeCaseStatus',
    ['Resolve', 'Replacement given', 'Resolve', 'Cancel'],
    'The status change',
  ],
  ['a follow-up', 'updateCase', [/^Follow-up/, /^Tomorrow/, 'Close'], 'The follow-up'],
  ['a removal', 'removeCaseProduct', [/^Remove Mixer/, 'Remove', 'Cancel'], 'A product change'],
  ['a quantity step', 'setCaseProductQuantity', [/^Increase quantity/], 'A product change'],
] as const)(
  '%s that fails after leaving the case is reported',
  async (_name, requestName, controlNames, expectedSubject) => {
    const { timeOutRequest } = await renderCaseWithSuspendedRequest(requestName);
    for (const controlName of controlNames) await pressControl(controlName);
    await pressControl('Back');

    await timeOutRequest();

    expect(screen.getByText(`${expectedSubject} on C-000001 wasn’t saved`)).toBeOnTheScreen();
  },
);

test('a failure on the open case is shown inline only', async () => {
  const { timeOutRequest } = await renderCaseWithSuspendedRequest('changeCaseStatus');
  await pressControl('Start work');

  await timeOutRequest();

  expect(screen.getByText('Couldn’t change the status')).toBeVisible();
  expect(screen.queryByText(/wasn’t saved/)).toBeNull();
});
