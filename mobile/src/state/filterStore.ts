import { z } from 'zod/v3';

import { caseTypes, openCaseStatuses } from '../domain/models';
import type { KeyValueStorage } from '../services/device/keyValueStorage';
import { openRecordStore, type RecordStore } from '../services/storage/recordStore';

const caseFiltersSchema = z.object({
  types: z.array(z.enum(caseTypes)),
  statuses: z.array(z.enum(openCaseStatuses)),
});

/** The last filters of each list, keyed by its scope. */
export type FilterStore = RecordStore<z.infer<typeof caseFiltersSchema>>;

export function openFilterStore(storage: KeyValueStorage, userId: string): Promise<FilterStore> {
  return openRecordStore(storage, `users/${userId}/filters`, {
    schema: caseFiltersSchema,
    migrations: [],
  });
}
