import type { StoredFile } from '../../../domain/localFile';
import type { QueuedFile, QueuedNote } from '../../../services/uploads/queuedNote';

/** The system's share sheet takes one of these at a time. */
export type ShareItem = { text: string } | { file: StoredFile };

/** Returns the files that Share and Discard apply to: the refused ones, or else all unsent ones. */
export function selectUnsentFiles({ files }: QueuedNote): QueuedFile[] {
  const pendingFiles = files.filter(({ state }) => state === 'pending');
  const refusedFiles = pendingFiles.filter(({ refusalCode }) => refusalCode !== undefined);
  return refusedFiles.length > 0 ? refusedFiles : pendingFiles;
}

export function listShareItems(note: QueuedNote): ShareItem[] {
  const fileItems = selectUnsentFiles(note)
    .filter(({ refusalCode }) => refusalCode !== 'file_missing')
    .map((file) => ({ file }));
  const hasUnsentText = note.noteId === undefined && note.body !== '';
  return hasUnsentText ? [{ text: note.body }, ...fileItems] : fileItems;
}
