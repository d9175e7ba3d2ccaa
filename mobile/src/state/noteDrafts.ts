import { z } from 'zod/v3';

import { storedFileSchema } from '../domain/localFile';
import type { KeyValueStorage } from '../services/device/keyValueStorage';
import { openRecordStore, type RecordStore } from '../services/storage/recordStore';
import type { UploadQueue } from '../services/uploads/uploadQueue';

const noteDraftSchema = z.object({
  idempotencyKey: z.string(),
  caseNumber: z.string(),
  body: z.string(),
  files: z.array(storedFileSchema),
});

const resolutionDraftSchema = z.object({ caseNumber: z.string(), text: z.string() });

export type ResolutionDraft = z.infer<typeof resolutionDraftSchema>;
export type NoteDraft = z.infer<typeof noteDraftSchema>;

/** The contents of the note input, keyed by case id. */
export function openNoteDraftStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<RecordStore<NoteDraft>> {
  return openRecordStore(storage, `users/${userId}/noteDrafts`, {
    schema: noteDraftSchema,
    migrations: [],
  });
}

/** The text of the resolve sheet, keyed by case id. */
export function openResolutionDraftStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<RecordStore<ResolutionDraft>> {
  return openRecordStore(storage, `users/${userId}/resolutionDrafts`, {
    schema: resolutionDraftSchema,
    migrations: [],
  });
}

/** Sending queues the note and then removes its draft. A kill between the two leaves both. */
export async function removeQueuedDrafts(
  noteDrafts: RecordStore<NoteDraft>,
  uploadQueue: UploadQueue,
): Promise<void> {
  for (const [caseId, draft] of Object.entries(noteDrafts.getState())) {
    if (uploadQueue.notes.getState()[draft.idempotencyKey]) await noteDrafts.removeRecord(caseId);
  }
}
