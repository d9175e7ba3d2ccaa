import { useRef, useState } from 'react';

import { isConnectionError } from '../services/api/CrmError';
import { useApp } from './useApp';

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

/** Tracks a write that the user starts, such as saving a form. */
export function useAction<Input = void>(
  performAction: (input: Input) => Promise<unknown>,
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
