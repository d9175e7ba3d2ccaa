import { z } from 'zod/v3';

import type { Profile } from '../domain/models';
import type { SessionDevice } from '../services/AppServices';
import { createSerialExecutor } from '../services/storage/serialExecutor';
import { decodeValue, encodeValue, type StorageFormat } from '../services/storage/storageFormat';

/** One secure entry holds both, so that a token can never be paired with another profile. */
export interface StoredSession {
  refreshToken: string;
  profile: Profile;
}

export interface SessionStorage {
  /** Rejects when storage cannot be read, which does not mean that the user signed out. */
  loadSession(): Promise<StoredSession | undefined>;
  saveSession(session: StoredSession): Promise<void>;
  removeSession(): Promise<void>;
}

const sessionKey = 'session';

/**
 * The secure entry counts only while this ordinary entry exists. The iOS keychain survives an
 * uninstall, and ordinary storage does not.
 */
const markerKey = 'hasSession';

const sessionFormat: StorageFormat<StoredSession> = {
  schema: z.object({
    refreshToken: z.string(),
    profile: z.object({
      id: z.string(),
      email: z.string(),
      display_name: z.string(),
      role: z.enum(['agent', 'manager']),
      active: z.boolean(),
      store_id: z.string(),
      store: z.object({
        id: z.string(),
        code: z.string(),
        name: z.string(),
        city: z.string(),
        time_zone: z.string(),
      }),
    }),
  }),
  migrations: [],
};

export function createSessionStorage({
  keyValueStorage,
  secureStorage,
}: SessionDevice): SessionStorage {
  const executeWrite = createSerialExecutor();
  return {
    async loadSession() {
      if ((await keyValueStorage.getItem(markerKey)) === null) return undefined;
      return decodeValue(sessionFormat, await secureStorage.getItem(sessionKey));
    },

    saveSession: (session) =>
      executeWrite(async () => {
        await secureStorage.setItem(sessionKey, encodeValue(sessionFormat, session));
        await keyValueStorage.setItem(markerKey, 'true');
      }),

    // Either removal ends the session, so one failure does not prevent the other.
    removeSession: () =>
      executeWrite(async () => {
        await Promise.allSettled([
          keyValueStorage.removeItem(markerKey),
          secureStorage.removeItem(sessionKey),
        ]);
      }),
  };
}
