import { createStore } from 'zustand/vanilla';

import { createSessionStorage } from './sessionStorage';
import {
  openUserSession,
  removeServerData,
  type UserSession,
  type UserSessionOptions,
} from './userSession';
import type { LoginRequest } from '../domain/models';
import { revokeSessionWhenOnline } from '../services/api/revokeSession';
import type { SessionServices } from '../services/AppServices';
import type { ReadonlyStore } from '../services/storage/recordStore';

export type RejectionCode = 'invalid_token' | 'no_store';

type SessionState =
  | { status: 'restoring' | 'unreadable' }
  | { status: 'signedOut'; rejectionCode?: RejectionCode }
  | { status: 'signedIn'; session: UserSession };

export interface SessionStore extends ReadonlyStore<SessionState> {
  /** Opens the stored session without using the network. */
  restoreSession(): Promise<void>;
  signIn(login: Required<LoginRequest>): Promise<void>;
  /** Works offline. Drafts and queued notes stay in storage for their author. */
  signOut(): Promise<void>;
  /** Stops the running session and leaves storage as it is. */
  closeSession(): void;
}

export function createSessionStore(services: SessionServices): SessionStore {
  const { server, device } = services;
  const sessionStorage = createSessionStorage(device);
  const { setState, ...store } = createStore<SessionState>(() => ({ status: 'restoring' }));

  function getSession(): UserSession | undefined {
    const state = store.getState();
    return state.status === 'signedIn' ? state.session : undefined;
  }

  async function startSession(options: Omit<UserSessionOptions, 'onSessionRejected'>) {
    const session = await openUserSession(services, sessionStorage, {
      ...options,
      onSessionRejected: (code) => void endSession(code),
    });
    setState({ status: 'signedIn', session }, true);
  }

  async function endSession(rejectionCode?: RejectionCode) {
    getSession()?.closeSession();
    setState({ status: 'signedOut', rejectionCode }, true);
    await Promise.all([sessionStorage.removeSession(), removeServerData(device)]);
  }

  return {
    ...store,

    async restoreSession() {
      setState({ status: 'restoring' }, true);
      try {
        const storedSession = await sessionStorage.loadSession();
        // Ending a session that is absent removes what a killed or uninstalled app left behind.
        await (storedSession
          ? startSession({ ...storedSession, keepSignedIn: true })
          : endSession());
      } catch {
        setState({ status: 'unreadable' }, true);
      }
    },

    async signIn(login) {
      const tokens = await server.createSession(login);
      const storedSession = {
        refreshToken: tokens.refresh_token,
        profile: await server.getProfile(tokens.access_token),
      };
      const keepSignedIn = login.keep_signed_in;
      try {
        if (keepSignedIn) await sessionStorage.saveSession(storedSession);
        await startSession({ ...storedSession, accessToken: tokens.access_token, keepSignedIn });
      } catch (error) {
        // The stored session would otherwise open for whoever launches the app next.
        await sessionStorage.removeSession();
        throw error;
      }
    },

    async signOut() {
      const refreshToken = getSession()?.getRefreshToken();
      await endSession();
      if (refreshToken !== undefined) revokeSessionWhenOnline(server, refreshToken);
    },

    closeSession: () => getSession()?.closeSession(),
  };
}
