import { z } from 'zod/v3';

import type { CaseFilters } from '../domain/caseFilters';
import { datePresets } from '../domain/dateRange';
import { caseTypes, openCaseStatuses } from '../domain/models';
import type { KeyValueStorage } from '../services/device/keyValueStorage';
import { openRecordStore, type RecordStore } from '../services/storage/recordStore';

const dateRangeSchema = z.object({ from: z.string().date(), to: z.string().date() });

const caseFiltersSchema = z.object({
  types: z.array(z.enum(caseTypes)),
  statuses: z.array(z.enum(openCaseStatuses)),
  createdPeriod: z.union([z.enum(datePresets), dateRangeSchema]).nullable(),
  isFollowUpDue: z.boolean(),
});

/** The last filters of each list, keyed by its scope. */
export function openFilterStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<RecordStore<CaseFilters>> {
  return openRecordStore(storage, `users/${userId}/filters`, {
    schema: caseFiltersSchema,
    migrations: [],
  });
}
