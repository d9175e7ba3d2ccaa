import { useRef } from 'react';

import { useApp } from './useApp';

/**
 * Supplies keys for a write that has no draft. Sending the same request again after a failure
 * reuses its key. After a success, the same request is a new action with a new key.
 */
export function useIdempotencyKey() {
  const { device } = useApp();
  const keysByRequest = useRef(new Map<string, string>());

  return async function sendWithKey<Result>(
    request: object,
    send: (idempotencyKey: string) => Promise<Result>,
  ): Promise<Result> {
    const serializedRequest = JSON.stringify(request);
    const idempotencyKey = keysByRequest.current.get(serializedRequest) ?? device.generateUuid();
    keysByRequest.current.set(serializedRequest, idempotencyKey);
    const result = await send(idempotencyKey);
    keysByRequest.current.delete(serializedRequest);
    return result;
  };
}
