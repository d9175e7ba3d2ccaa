import { z } from 'zod/v3';

import { storedFileSchema } from '../../domain/localFile';
import { callOutcomes, type ServerErrorCode } from '../../domain/models';
import { isServerErrorCode } from '../api/CrmError';
import type { StorageFormat } from '../storage/storageFormat';

/** Why sending stopped. Only the user's retry resumes it. */
export type RefusalCode = ServerErrorCode | 'file_missing';

const refusalCodeSchema = z.custom<RefusalCode>(
  (code) => code === 'file_missing' || isServerErrorCode(code),
);

const queuedFileSchema = storedFileSchema.extend({
  /** A `discarding` file still has to be deleted on the server. */
  state: z.enum(['pending', 'uploaded', 'discarding', 'discarded']),
  /** Set once the server has the note. */
  attachmentId: z.string().optional(),
  refusalCode: refusalCodeSchema.optional(),
});

const queuedNoteSchema = z.object({
  idempotencyKey: z.string(),
  /** Orders the queue. The phone's clock does not, because it can be set back. */
  sequenceNumber: z.number(),
  queuedAt: z.string(),
  caseId: z.string(),
  caseNumber: z.string(),
  body: z.string(),
  callOutcome: z.enum(callOutcomes).optional(),
  files: z.array(queuedFileSchema),
  /** Set once the server has the note. It stays queued until its files are sent. */
  noteId: z.string().optional(),
  refusalCode: refusalCodeSchema.optional(),
});

export type QueuedFile = z.infer<typeof queuedFileSchema>;
export type QueuedNote = z.infer<typeof queuedNoteSchema>;

export const queuedNoteFormat: StorageFormat<QueuedNote> = {
  schema: queuedNoteSchema,
  migrations: [],
};

/** Returns the notes oldest first. */
export function sortQueuedNotes(notesByKey: Record<string, QueuedNote>): QueuedNote[] {
  return Object.values(notesByKey).sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

export function isNoteComplete({ noteId, files }: QueuedNote): boolean {
  return (
    noteId !== undefined &&
    files.every(({ state }) => state === 'uploaded' || state === 'discarded')
  );
}

/** Returns the oldest unsent note of each case. A refused note does not block later ones. */
export function selectNotesToSend(sortedNotes: QueuedNote[]): QueuedNote[] {
  const notesByCaseId = new Map<string, QueuedNote>();
  for (const note of sortedNotes) {
    const isUnsent = note.noteId === undefined && note.refusalCode === undefined;
    if (isUnsent && !notesByCaseId.has(note.caseId)) notesByCaseId.set(note.caseId, note);
  }
  return [...notesByCaseId.values()];
}
