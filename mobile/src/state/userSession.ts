import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { SessionStorage, StoredSession } from './sessionStorage';
import { openUserData, type UserData } from './userData';
import type { Profile } from '../domain/models';
import type { CrmApi, SessionCredentials } from '../services/api/CrmApi';
import type { SessionDevice, SessionServices } from '../services/AppServices';
import {
  persistQueryCache,
  removeQueryCache,
  restoreQueryCache,
} from '../services/cache/cachePersistence';
import { createQueryClient } from '../services/cache/queryClient';
import type { ReadonlyStore } from '../services/storage/recordStore';

/** Everything that belongs to one sign-in. The next sign-in shares no object with it. */
export interface UserSession extends UserData {
  api: CrmApi;
  queryClient: QueryClient;
  profileStore: ReadonlyStore<Profile>;
  /** When false, no token or server data may be written to disk. */
  keepSignedIn: boolean;
  /** Adopts a profile that was fetched again. A different store clears the cache. */
  updateProfile(profile: Profile): Promise<void>;
  getRefreshToken(): string;
  /** Cancels requests, the queue and cache writes. Storage is left as it is. */
  closeSession(): void;
}

export interface UserSessionOptions extends StoredSession {
  accessToken?: string;
  keepSignedIn: boolean;
  onSessionRejected: SessionCredentials['onSessionRejected'];
}

/** Removes everything that came from the server, as far as the phone allows. */
export async function removeServerData(device: SessionDevice): Promise<void> {
  await Promise.allSettled([
    removeQueryCache(device.keyValueStorage),
    device.fileStorage.clearCaches(),
  ]);
}

export async function openUserSession(
  { server, device }: SessionServices,
  sessionStorage: SessionStorage,
  options: UserSessionOptions,
): Promise<UserSession> {
  const { accessToken, keepSignedIn, onSessionRejected } = options;
  const userId = options.profile.id;
  const controller = new AbortController();
  const { signal } = controller;
  const profileStore = createStore(() => options.profile);
  const queryClient = createQueryClient(device.networkMonitor);
  let { refreshToken } = options;

  async function saveSession() {
    if (!keepSignedIn || signal.aborted) return;
    await sessionStorage.saveSession({ refreshToken, profile: profileStore.getState() });
  }

  async function saveRefreshToken(rotatedToken: string) {
    const previousToken = refreshToken;
    refreshToken = rotatedToken;
    try {
      await saveSession();
    } catch (error) {
      refreshToken = previousToken;
      throw error;
    }
  }

  const api = server.createApi({
    accessToken,
    refreshToken,
    signal,
    saveRefreshToken,
    onSessionRejected,
  });
  const cacheOwner = { storage: device.keyValueStorage, queryClient, userId };
  const [userData] = await Promise.all([
    openUserData({ api, device, queryClient, userId, signal }),
    restoreQueryCache(cacheOwner),
  ]);
  if (keepSignedIn) persistQueryCache(cacheOwner, signal);

  return {
    ...userData,
    api,
    queryClient,
    profileStore,
    keepSignedIn,

    async updateProfile(profile) {
      const isTransferred = profile.store_id !== profileStore.getState().store_id;
      if (isTransferred) queryClient.clear();
      profileStore.setState(profile, true);
      if (isTransferred) await removeServerData(device);
      await saveSession();
    },

    getRefreshToken: () => refreshToken,

    closeSession() {
      controller.abort();
      queryClient.clear();
    },
  };
}
