import { createStore } from 'zustand/vanilla';

import { computeBackoffDelayMs } from '../../domain/backoff';
import { getErrorCode, type CrmErrorCode } from '../api/CrmError';
import type { ReadonlyStore } from '../storage/recordStore';

export type TaskStatus =
  { state: 'running'; progress: number } | { state: 'backoff'; errorCode: CrmErrorCode };

type Task = (reportProgress: (fraction: number) => void) => Promise<void>;

interface TaskRunner {
  /** A task that is neither running nor in backoff has no status. */
  statuses: ReadonlyStore<Record<string, TaskStatus>>;
  /** Does nothing while the task with `taskId` is running or in backoff. */
  startTask(taskId: string, task: Task): void;
  /** Ends every backoff, and resets the delays. */
  clearBackoffs(): void;
}

/** `onTaskIdle` is called whenever a task ends or leaves backoff, to start the next tasks. */
export function createTaskRunner(signal: AbortSignal, onTaskIdle: () => void): TaskRunner {
  const statuses = createStore<Record<string, TaskStatus>>(() => ({}));
  const failureCounts = new Map<string, number>();
  const backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();

  function clearStatus(taskId: string) {
    clearTimeout(backoffTimers.get(taskId));
    backoffTimers.delete(taskId);
    const { [taskId]: _removed, ...otherStatuses } = statuses.getState();
    statuses.setState(otherStatuses, true);
  }

  function startBackoff(taskId: string, error: unknown) {
    const failureCount = (failureCounts.get(taskId) ?? 0) + 1;
    failureCounts.set(taskId, failureCount);
    statuses.setState({ [taskId]: { state: 'backoff', errorCode: getErrorCode(error) } });
    const timer = setTimeout(() => {
      clearStatus(taskId);
      onTaskIdle();
    }, computeBackoffDelayMs(failureCount));
    backoffTimers.set(taskId, timer);
  }

  function clearBackoffs() {
    failureCounts.clear();
    for (const taskId of [...backoffTimers.keys()]) clearStatus(taskId);
  }

  async function runTask(taskId: string, task: Task) {
    statuses.setState({ [taskId]: { state: 'running', progress: 0 } });
    try {
      await task((progress) => {
        // A native progress event can arrive after its transfer has failed.
        if (statuses.getState()[taskId]?.state !== 'running') return;
        statuses.setState({ [taskId]: { state: 'running', progress } });
      });
      failureCounts.delete(taskId);
      clearStatus(taskId);
    } catch (error) {
      if (!signal.aborted) startBackoff(taskId, error);
    }
    onTaskIdle();
  }

  signal.addEventListener('abort', clearBackoffs);
  return {
    statuses,
    startTask(taskId, task) {
      if (!statuses.getState()[taskId]) void runTask(taskId, task);
    },
    clearBackoffs,
  };
}
