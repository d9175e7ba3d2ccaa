import { z } from 'zod/v3';

import type { KeyValueStorage } from '../services/device/keyValueStorage';
import { openRecordStore, type RecordStore } from '../services/storage/recordStore';

const draftSchema = z.object({ idempotencyKey: z.string() });

export type CaseDraftStore = RecordStore<z.infer<typeof draftSchema>>;
export type CustomerDraftStore = RecordStore<z.infer<typeof draftSchema>>;

export function openCaseDraftStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<CaseDraftStore> {
  return openRecordStore(storage, `users/${userId}/caseDrafts`, {
    schema: draftSchema,
    migrations: [],
  });
}

export function openCustomerDraftStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<CustomerDraftStore> {
  return openRecordStore(storage, `users/${userId}/customerDrafts`, {
    schema: draftSchema,
    migrations: [],
  });
}
