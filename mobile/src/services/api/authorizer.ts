import type { SessionCredentials } from './CrmApi';
import { getErrorCode } from './CrmError';
import type { Tokens } from '../../domain/models';

export interface Authorizer {
  getAccessToken(): string | undefined;
  /** Calls `send` with the access token, and once more with a new token if that is refused. */
  sendAuthorized<Result>(send: (accessToken: string) => Promise<Result>): Promise<Result>;
}

export function buildAuthorizationHeader(accessToken: string | undefined): Record<string, string> {
  return accessToken === undefined ? {} : { Authorization: `Bearer ${accessToken}` };
}

/** Holds one session's tokens. Any number of concurrent 401 replies share one refresh. */
export function createAuthorizer(
  credentials: SessionCredentials,
  requestTokens: (refreshToken: string) => Promise<Tokens>,
): Authorizer {
  let { accessToken, refreshToken } = credentials;
  let pendingRefresh: Promise<string> | undefined;

  async function rotateTokens(): Promise<string> {
    const tokens = await requestTokens(refreshToken).catch((error: unknown) => {
      const code = getErrorCode(error);
      if (code === 'invalid_token' || code === 'no_store') credentials.onSessionRejected(code);
      throw error;
    });
    try {
      await credentials.saveRefreshToken(tokens.refresh_token);
      refreshToken = tokens.refresh_token;
    } catch {
      // Using a successor that is not stored would invalidate the stored token.
    }
    accessToken = tokens.access_token;
    return accessToken;
  }

  async function acquireAccessToken(): Promise<string> {
    if (accessToken !== undefined) return accessToken;
    pendingRefresh ??= rotateTokens().finally(() => {
      pendingRefresh = undefined;
    });
    return pendingRefresh;
  }

  return {
    getAccessToken: () => accessToken,
    async sendAuthorized(send) {
      const sentToken = await acquireAccessToken();
      try {
        return await send(sentToken);
      } catch (error) {
        const code = getErrorCode(error);
        if (code !== 'invalid_token' && code !== 'no_store') throw error;
        if (accessToken === sentToken) accessToken = undefined;
        return send(await acquireAccessToken());
      }
    },
  };
}
