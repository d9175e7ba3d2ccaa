import axios from 'axios';

import { buildAuthorizationHeader } from './authorizer';
import { decodeResponse } from './httpResponse';
import { runWithTimeout } from './runWithTimeout';

export type HttpMethod = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export interface RequestOptions {
  query?: Record<string, string | boolean | undefined>;
  body?: object;
  idempotencyKey?: string;
  accessToken?: string;
  sessionSignal?: AbortSignal;
}

export type SendRequest = <Result>(
  method: HttpMethod,
  path: string,
  options?: RequestOptions,
) => Promise<Result>;

export function createJsonClient(baseUrl: string): SendRequest {
  return async function sendRequest(method, path, options = {}) {
    const response = await runWithTimeout(options.sessionSignal, (signal) =>
      axios.request<string>({
        baseURL: baseUrl,
        method,
        url: path,
        params: options.query,
        data: options.body,
        headers: {
          ...buildAuthorizationHeader(options.accessToken),
          'Idempotency-Key': options.idempotencyKey,
        },
        signal,
        responseType: 'text',
        validateStatus: null,
      }),
    );
    return decodeResponse({ status: response.status, body: response.data });
  };
}
