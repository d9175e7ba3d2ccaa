import { isNoteComplete, queuedNoteFormat, type QueuedFile, type QueuedNote } from './queuedNote';
import type { DeviceServices } from '../device/deviceServices';
import { openRecordStore, type RecordStore } from '../storage/recordStore';

/** One user's queued notes by idempotency key. Updating a removed note does nothing. */
export interface QueueRecords {
  store: RecordStore<QueuedNote>;
  /** A note with nothing left to send is removed, with its files. */
  updateNote(noteKey: string, getChanges: (note: QueuedNote) => Partial<QueuedNote>): Promise<void>;
  updateFile(noteKey: string, relativePath: string, changes: Partial<QueuedFile>): Promise<void>;
  removeNote(note: QueuedNote): Promise<void>;
}

export type QueueDevice = Pick<DeviceServices, 'keyValueStorage' | 'fileStorage'>;

export async function openQueueRecords(
  { keyValueStorage, fileStorage }: QueueDevice,
  userId: string,
): Promise<QueueRecords> {
  const store = await openRecordStore(
    keyValueStorage,
    `users/${userId}/queuedNotes`,
    queuedNoteFormat,
  );

  async function removeNote(note: QueuedNote) {
    await store.removeRecord(note.idempotencyKey);
    for (const file of note.files) fileStorage.deleteFile(file.relativePath);
  }

  const updateNote: QueueRecords['updateNote'] = async (noteKey, getChanges) => {
    const note = store.getState()[noteKey];
    if (!note) return;
    const updatedNote = { ...note, ...getChanges(note) };
    await (isNoteComplete(updatedNote)
      ? removeNote(updatedNote)
      : store.saveRecord(noteKey, updatedNote));
  };

  return {
    store,
    updateNote,
    updateFile: (noteKey, relativePath, changes) =>
      updateNote(noteKey, ({ files }) => ({
        files: files.map((file) =>
          file.relativePath === relativePath ? { ...file, ...changes } : file,
        ),
      })),
    removeNote,
  };
}
