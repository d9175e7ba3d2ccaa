import { z } from 'zod/v3';

import type { KeyValueStorage } from '../services/device/keyValueStorage';
import { openRecordStore, type RecordStore } from '../services/storage/recordStore';

export const appearanceOptions = ['system', 'light', 'dark'] as const;
export const languageOptions = ['system', 'en', 'hi'] as const;

const preferencesSchema = z.object({
  appearance: z.enum(appearanceOptions),
  language: z.enum(languageOptions),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const defaultPreferences: Preferences = { appearance: 'system', language: 'system' };

/** Preferences belong to the phone, because Sign-in needs them before there is a user. */
export const preferencesKey = 'device';

export function openPreferenceStore(storage: KeyValueStorage): Promise<RecordStore<Preferences>> {
  return openRecordStore(storage, 'preferences', { schema: preferencesSchema, migrations: [] });
}
