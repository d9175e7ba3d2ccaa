import type { ErrorBody, ServerErrorCode } from '../../domain/models';

/** `unexpected` covers a reply that did not come from the API, such as a proxy's error page. */
export type CrmErrorCode = ServerErrorCode | 'network' | 'timeout' | 'cancelled' | 'unexpected';

type ErrorDetails = Pick<ErrorBody, 'fields' | 'customer_id' | 'resource_id'>;

export class CrmError extends Error {
  override readonly name = 'CrmError';

  constructor(
    readonly code: CrmErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): CrmErrorCode {
  return error instanceof CrmError ? error.code : 'unexpected';
}

/** True where the server rejected the request itself, so that repeating it gives the same result. */
const isRefusalByCode: Record<ServerErrorCode, boolean> = {
  malformed_request: false,
  invalid_credentials: true,
  invalid_token: false,
  no_store: false,
  forbidden: true,
  not_found: true,
  method_not_allowed: true,
  stale_update: true,
  duplicate_mobile: true,
  case_closed: true,
  idempotency_key_reused: true,
  payload_too_large: true,
  validation_failed: true,
  invalid_transition: true,
  note_required: true,
  invalid_barcode: true,
  rate_limited: false,
  internal_error: false,
  unavailable: false,
};

export function isServerErrorCode(code: unknown): code is ServerErrorCode {
  return typeof code === 'string' && Object.hasOwn(isRefusalByCode, code);
}

/**
 * Returns the code of a refusal, or undefined when a later attempt may succeed. That includes
 * `malformed_request`, which a connection that drops in the middle of a body causes.
 */
export function getRefusalCode(error: unknown): ServerErrorCode | undefined {
  const code = getErrorCode(error);
  return isServerErrorCode(code) && isRefusalByCode[code] ? code : undefined;
}

export function isConnectionError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'network' || code === 'timeout';
}

/** True for a failure after which the server may or may not have committed the request. */
export function isUnconfirmedFailure(error: unknown): boolean {
  return error !== undefined && getRefusalCode(error) === undefined;
}
