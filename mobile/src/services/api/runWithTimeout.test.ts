import { getErrorCode } from './CrmError';
import { runWithTimeout } from './runWithTimeout';

function waitUnlessAborted(signal: AbortSignal, durationMs: number): Promise<string> {
  return new Promise((resolve, reject) => {
    setTimeout(() => resolve('completed'), durationMs);
    signal.addEventListener('abort', () => reject(new Error('aborted')));
  });
}

async function getOutcome(transfer: Promise<string>): Promise<string> {
  const outcome = transfer.catch(getErrorCode);
  await jest.runAllTimersAsync();
  return outcome;
}

test.each([
  [14_999, 'completed'],
  [15_001, 'timeout'],
])('a request of %i ms ends as %s', async (durationMs, expectedOutcome) => {
  const transfer = runWithTimeout(undefined, (signal) => waitUnlessAborted(signal, durationMs));

  expect(await getOutcome(transfer)).toBe(expectedOutcome);
});

test('a transfer that keeps making progress outlasts the timeout', async () => {
  const transfer = runWithTimeout(undefined, async (signal, restartTimeout) => {
    await waitUnlessAborted(signal, 14_000);
    restartTimeout(15_000);
    return waitUnlessAborted(signal, 14_000);
  });

  expect(await getOutcome(transfer)).toBe('completed');
});

test('a response that arrives after the session has ended is discarded', async () => {
  const session = new AbortController();

  const transfer = runWithTimeout(session.signal, () => {
    session.abort();
    return Promise.resolve('completed');
  });

  expect(await getOutcome(transfer)).toBe('cancelled');
});
