import { CrmError, isServerErrorCode, type CrmErrorCode } from './CrmError';
import type { ErrorBody } from '../../domain/models';
import { parseJson } from '../../domain/parseJson';

export interface HttpResponse {
  status: number;
  body: string;
}

/** A reverse proxy sends these statuses without the API's error body. */
const proxyErrorCodes: Record<number, CrmErrorCode> = {
  413: 'payload_too_large',
  502: 'unavailable',
  503: 'unavailable',
  504: 'unavailable',
};

function isErrorBody(value: unknown): value is ErrorBody {
  return (
    typeof value === 'object' && value !== null && 'code' in value && isServerErrorCode(value.code)
  );
}

/** Returns the JSON body of a success, typed by the OpenAPI contract. Throws a `CrmError`. */
export function decodeResponse<Result>({ status, body }: HttpResponse): Result {
  const value = parseJson(body);
  if (status === 204 || (status < 300 && value !== undefined)) {
    return value as Result;
  }
  if (isErrorBody(value)) {
    const { code, message, ...details } = value;
    throw new CrmError(code, message, details);
  }
  throw new CrmError(
    proxyErrorCodes[status] ?? 'unexpected',
    `response with status ${status} has no API body`,
  );
}
