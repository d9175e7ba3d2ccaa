import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';
import type { CrmErrorCode } from '../services/api/CrmError';
import { sortQueuedNotes, type QueuedNote } from '../services/uploads/queuedNote';
import type { TaskStatus } from '../services/uploads/taskRunner';

/** Returns the queued notes of one case, or of every case, newest first. */
export function useQueuedNotes(caseId?: string): QueuedNote[] {
  return useStore(
    useSession().uploadQueue.notes,
    useShallow((notesByKey) =>
      sortQueuedNotes(notesByKey)
        .filter((note) => caseId === undefined || note.caseId === caseId)
        .reverse(),
    ),
  );
}

/** `taskId` is a queued note's `idempotencyKey` or a queued file's `relativePath`. */
export function useTaskStatus(taskId: string | undefined): TaskStatus | undefined {
  return useStore(useSession().uploadQueue.taskStatuses, (statuses) =>
    taskId === undefined ? undefined : statuses[taskId],
  );
}

/** Returns the error after which `note` or one of its files is in backoff, while online. */
export function useBackoffErrorCode(note: QueuedNote): CrmErrorCode | undefined {
  const taskIds = [note.idempotencyKey, ...note.files.map((file) => file.relativePath)];
  const backoff = useStore(useSession().uploadQueue.taskStatuses, (statuses) =>
    taskIds.map((taskId) => statuses[taskId]).find((status) => status?.state === 'backoff'),
  );
  return useIsOnline() ? backoff?.errorCode : undefined;
}
