import { createAuthorizer } from './authorizer';
import { CrmError } from './CrmError';
import type { Tokens } from '../../domain/models';

function createExpiredSession() {
  const credentials = {
    accessToken: 'expired',
    refreshToken: 'first',
    signal: new AbortController().signal,
    saveRefreshToken: jest.fn(() => Promise.resolve()),
    onSessionRejected: jest.fn(),
  };
  const requestTokens = jest
    .fn<Promise<Tokens>, [string]>()
    .mockResolvedValue({ access_token: 'valid', refresh_token: 'second', expires_in: 900 });
  return { credentials, requestTokens, authorizer: createAuthorizer(credentials, requestTokens) };
}

const refuseToken = () => Promise.reject(new CrmError('invalid_token', 'token is expired'));
const sendRequest = (accessToken: string) =>
  accessToken === 'valid' ? Promise.resolve('response') : refuseToken();

test('concurrent 401 replies share one refresh', async () => {
  const { authorizer, requestTokens } = createExpiredSession();

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => authorizer.sendAuthorized(sendRequest)),
  );

  expect(responses).toEqual(Array(20).fill('response'));
  expect(requestTokens).toHaveBeenCalledTimes(1);
});

test('a 401 that arrives after the refresh reuses the new token', async () => {
  const { authorizer, requestTokens } = createExpiredSession();

  await authorizer.sendAuthorized(async (accessToken) => {
    await authorizer.sendAuthorized(sendRequest);
    return sendRequest(accessToken);
  });

  expect(requestTokens).toHaveBeenCalledTimes(1);
});

test.each(['network', 'timeout', 'unavailable', 'unexpected'] as const)(
  'after a refresh fails with %s, the next request succeeds',
  async (code) => {
    const { authorizer, credentials, requestTokens } = createExpiredSession();
    requestTokens.mockRejectedValueOnce(new CrmError(code, 'refresh failed'));
    await expect(authorizer.sendAuthorized(sendRequest)).rejects.toMatchObject({ code });

    await expect(authorizer.sendAuthorized(sendRequest)).resolves.toBe('response');
    expect(credentials.onSessionRejected).not.toHaveBeenCalled();
  },
);

test.each(['invalid_token', 'no_store'] as const)(
  'a refresh refused with %s ends the session',
  async (code) => {
    const { authorizer, credentials, requestTokens } = createExpiredSession();
    requestTokens.mockRejectedValue(new CrmError(code, 'refresh refused'));

    await expect(authorizer.sendAuthorized(sendRequest)).rejects.toMatchObject({ code });

    expect(credentials.onSessionRejected).toHaveBeenCalledWith(code);
  },
);

test('a refresh token that could not be stored is not used', async () => {
  const { authorizer, credentials, requestTokens } = createExpiredSession();
  credentials.saveRefreshToken.mockRejectedValue(new Error('keystore is busy'));
  await authorizer.sendAuthorized(sendRequest);

  await expect(authorizer.sendAuthorized(refuseToken)).rejects.toThrow();

  expect(requestTokens.mock.calls).toEqual([['first'], ['first']]);
});
