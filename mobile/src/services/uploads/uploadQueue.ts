import { createNoteSender, type DeliveryListeners } from './noteSender';
import { selectNotesToSend, sortQueuedNotes, type QueuedFile, type QueuedNote } from './queuedNote';
import { openQueueRecords, type QueueDevice } from './queueRecords';
import { createTaskRunner, type TaskStatus } from './taskRunner';
import type { StoredFile } from '../../domain/localFile';
import type { CrmApi } from '../api/CrmApi';
import type { ReadonlyStore } from '../storage/recordStore';

/** Applies to notes and to files separately. With two, one stalled request stops no other. */
const maxConcurrentTasks = 2;

type NoteInput = Pick<
  QueuedNote,
  'idempotencyKey' | 'caseId' | 'caseNumber' | 'body' | 'callOutcome'
> & { files: StoredFile[] };

/** The only path by which notes and files reach the server. `noteKey` is an idempotency key. */
export interface UploadQueue {
  notes: ReadonlyStore<Record<string, QueuedNote>>;
  /** Keyed by a note's `idempotencyKey` or a file's `relativePath`. */
  taskStatuses: ReadonlyStore<Record<string, TaskStatus>>;
  /** Resolves when the note is in storage. The queue then owns its files. A repeat is ignored. */
  enqueueNote(note: NoteInput): Promise<void>;
  /** The queue starts offline. Passing true also ends every backoff. */
  setOnline(isOnline: boolean): void;
  /** Sends a refused or failing note, or its files, again at once. */
  retryNote(noteKey: string): Promise<void>;
  /** Drops whatever the server does not have of a note. */
  discardNote(noteKey: string): Promise<void>;
  /** Drops one unsent file of a note that the server has. */
  discardFile(noteKey: string, relativePath: string): Promise<void>;
}

interface UploadQueueOptions {
  api: CrmApi;
  device: QueueDevice;
  userId: string;
  /** Aborting it stops the queue. Its contents stay in storage. */
  signal: AbortSignal;
  listeners: DeliveryListeners;
}

export async function openUploadQueue({
  api,
  device,
  userId,
  signal,
  listeners,
}: UploadQueueOptions): Promise<UploadQueue> {
  const records = await openQueueRecords(device, userId);
  const sender = createNoteSender({ api, fileStorage: device.fileStorage, records, listeners });
  const runner = createTaskRunner(signal, startTasks);
  let isOnline = false;

  function hasCapacity(taskIds: string[]): boolean {
    const statuses = runner.statuses.getState();
    return taskIds.filter((id) => statuses[id]?.state === 'running').length < maxConcurrentTasks;
  }

  function startNoteTasks(notes: QueuedNote[]) {
    const taskIds = notes.map((note) => note.idempotencyKey);
    for (const note of selectNotesToSend(notes)) {
      if (!hasCapacity(taskIds)) return;
      runner.startTask(note.idempotencyKey, () => sender.sendNote(note));
    }
  }

  function startFileTasks(createdNotes: QueuedNote[]) {
    const taskIds = createdNotes.flatMap((note) => note.files.map((file) => file.relativePath));
    for (const note of createdNotes) {
      for (const file of note.files.filter(isFileSendable)) {
        if (!hasCapacity(taskIds)) return;
        runner.startTask(file.relativePath, (reportProgress) =>
          sender.sendFile(note, file, reportProgress),
        );
      }
    }
  }

  function startTasks() {
    if (!isOnline || signal.aborted) return;
    const notes = sortQueuedNotes(records.store.getState());
    startNoteTasks(notes);
    startFileTasks(notes.filter(({ noteId }) => noteId !== undefined));
  }

  async function applyUserChange(
    noteKey: string,
    getChanges: (note: QueuedNote) => Partial<QueuedNote>,
  ) {
    await records.updateNote(noteKey, getChanges);
    runner.clearBackoffs();
    startTasks();
  }

  return {
    notes: records.store,
    taskStatuses: runner.statuses,

    async enqueueNote(input) {
      const notesByKey = records.store.getState();
      if (notesByKey[input.idempotencyKey]) return;
      const note: QueuedNote = {
        ...input,
        sequenceNumber: (sortQueuedNotes(notesByKey).at(-1)?.sequenceNumber ?? 0) + 1,
        queuedAt: new Date().toISOString(),
        files: input.files.map((file) => ({ ...file, state: 'pending' })),
      };
      try {
        await records.store.saveRecord(note.idempotencyKey, note);
      } catch (error) {
        // The caller keeps its draft, so the note must not also stay queued in memory.
        await records.store.removeRecord(note.idempotencyKey);
        throw error;
      }
      startTasks();
    },

    setOnline(value) {
      isOnline = value;
      runner.clearBackoffs();
      startTasks();
    },

    retryNote: (noteKey) =>
      applyUserChange(noteKey, ({ files }) => ({
        refusalCode: undefined,
        files: files.map((file) => ({ ...file, refusalCode: undefined })),
      })),

    async discardNote(noteKey) {
      const note = records.store.getState()[noteKey];
      if (note && note.noteId === undefined) await records.removeNote(note);
      await applyUserChange(noteKey, ({ files }) => ({ files: files.map(markForDiscard) }));
    },

    discardFile: (noteKey, relativePath) =>
      applyUserChange(noteKey, ({ files }) => ({
        files: files.map((file) =>
          file.relativePath === relativePath ? markForDiscard(file) : file,
        ),
      })),
  };
}

function isFileSendable({ state, refusalCode }: QueuedFile): boolean {
  return state === 'discarding' || (state === 'pending' && refusalCode === undefined);
}

function markForDiscard(file: QueuedFile): QueuedFile {
  return file.state === 'pending' ? { ...file, state: 'discarding', refusalCode: undefined } : file;
}
