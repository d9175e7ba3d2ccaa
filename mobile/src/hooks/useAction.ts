import { useRef, useState } from 'react';

import { useApp } from './useApp';
import { getErrorCode, isConnectionError } from '../services/api/CrmError';

interface Action<Input> {
  /** Ignored while a run is in progress, so a double tap saves once. */
  startAction: (input: Input) => void;
  /** Repeats the run that failed. */
  retryAction: () => void;
  clearError: () => void;
  isRunning: boolean;
  /** The error of the last run, or undefined. */
  error: unknown;
}

/**
 * Tracks a write that the user starts, such as saving a form. `onError` is called even after the
 * component has unmounted, but not for a request that sign-out cancelled.
 */
export function useAction<Input = void>(
  performAction: (input: Input) => Promise<unknown>,
  onError?: () => void,
): Action<Input> {
  const { device } = useApp();
  // State changes only at the next render, which two taps in one frame both precede.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown; input: Input }>();

  async function runAction(input: Input) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setFailure(undefined);
    try {
      await performAction(input);
    } catch (error) {
      setFailure({ error, input });
      if (isConnectionError(error)) device.networkMonitor.checkReachability();
      if (getErrorCode(error) !== 'cancelled') onError?.();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {
    startAction: (input) => void runAction(input),
    retryAction() {
      if (failure) void runAction(failure.input);
    },
    clearError: () => setFailure(undefined),
    isRunning,
    error: failure?.error,
  };
}
