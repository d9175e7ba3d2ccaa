import { CrmError } from './CrmError';

export const requestTimeoutMs = 15_000;

type Transfer<Result> = (
  signal: AbortSignal,
  restartTimeout: (timeoutMs: number) => void,
) => Promise<Result>;

/**
 * Runs `transfer`, and aborts it after `requestTimeoutMs` or when `sessionSignal` aborts. It
 * uses its own timer, because Android reports a timeout of the HTTP client as a network error.
 */
export async function runWithTimeout<Result>(
  sessionSignal: AbortSignal | undefined,
  transfer: Transfer<Result>,
): Promise<Result> {
  assertSessionOpen(sessionSignal);
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timer = setTimeout(abortTransfer, requestTimeoutMs);
  const restartTimeout = (timeoutMs: number) => {
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, timeoutMs);
  };
  sessionSignal?.addEventListener('abort', abortTransfer);
  try {
    return await transfer(controller.signal, restartTimeout);
  } catch (error) {
    throw controller.signal.aborted
      ? new CrmError('timeout', `request made no progress for at least ${requestTimeoutMs} ms`)
      : new CrmError('network', `request failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
    sessionSignal?.removeEventListener('abort', abortTransfer);
    // Replaces the result or error of a transfer that outlived its session.
    assertSessionOpen(sessionSignal);
  }
}

function assertSessionOpen(sessionSignal: AbortSignal | undefined): void {
  if (sessionSignal?.aborted) throw new CrmError('cancelled', 'the session has ended');
}
