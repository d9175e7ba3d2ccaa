import { randomUUID } from 'node:crypto';

import type { FakeBackend } from './FakeBackend';
import type { Account } from './fakeDatabase';
import type { FakeNetwork } from './FakeNetwork';
import { requireFound } from './requestRules';
import type { CrmServer, SessionCredentials } from '../../../mobile/src/services/api/CrmApi';
import { CrmError } from '../../../mobile/src/services/api/CrmError';

/** Connects a phone to `backend` through `network`. A token is "<account id> <random id>". */
export function createFakeCrmServer(backend: FakeBackend, network: FakeNetwork): CrmServer {
  const { accounts } = backend.database;

  async function sendRequest<Result>(handleRequest: () => Result): Promise<Result> {
    await Promise.resolve();
    network.requireOnline();
    return handleRequest();
  }

  function findAccount(token: string): Account {
    return requireFound(
      accounts.find(({ profile }) => token.startsWith(profile.id)),
      'account',
    );
  }

  function requireValidSession({ refreshToken, onSessionRejected }: SessionCredentials): void {
    if (backend.validTokens.has(refreshToken) && findAccount(refreshToken).profile.active) return;
    onSessionRejected('invalid_token');
    throw new CrmError('invalid_token', 'the session is revoked');
  }

  function requireOpenSession({ signal }: SessionCredentials): void {
    if (signal.aborted) throw new CrmError('cancelled', 'the session has ended');
  }

  return {
    createSession: ({ email, password }) =>
      sendRequest(() => {
        const account = accounts.find(
          ({ profile }) => profile.email === email.trim().toLowerCase(),
        );
        if (account?.password !== password)
          throw new CrmError('invalid_credentials', 'email or password is wrong');
        if (!account.profile.active)
          throw new CrmError('no_store', 'account has no active staff profile');
        const token = `${account.profile.id} ${randomUUID()}`;
        backend.validTokens.add(token);
        return { access_token: token, refresh_token: token, expires_in: 900 };
      }),

    getProfile: (accessToken) => sendRequest(() => ({ ...findAccount(accessToken).profile })),

    revokeSession: (refreshToken) =>
      sendRequest(() => void backend.validTokens.delete(refreshToken)),

    createApi: (credentials) =>
      backend.createApi(
        findAccount(credentials.refreshToken).profile,
        async (name, parameters, handleRequest) => {
          requireOpenSession(credentials);
          const response = await network.sendRequest(name, parameters, () => {
            requireOpenSession(credentials);
            requireValidSession(credentials);
            return handleRequest();
          });
          requireOpenSession(credentials);
          return response;
        },
      ),
  };
}
