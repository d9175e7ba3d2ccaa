import { z } from 'zod/v3';

import type { KeyValueStorage } from '../services/device/keyValueStorage';
import { openRecordStore, type RecordStore } from '../services/storage/recordStore';

const startedCallSchema = z.object({
  idempotencyKey: z.string(),
  caseId: z.string(),
  caseNumber: z.string(),
});

/** A call that awaits its outcome. It is stored, because the system may kill the app meanwhile. */
export type StartedCall = z.infer<typeof startedCallSchema>;

export const startedCallKey = 'latest';

export function openStartedCallStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<RecordStore<StartedCall>> {
  return openRecordStore(storage, `users/${userId}/startedCalls`, {
    schema: startedCallSchema,
    migrations: [],
  });
}
