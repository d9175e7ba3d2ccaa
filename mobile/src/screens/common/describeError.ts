import type { TFunction } from 'i18next';

import { getErrorCode } from '../../services/api/CrmError';

/** Returns the user's text for any error. */
export function describeError(t: TFunction, error: unknown): string {
  return t(`errors.${getErrorCode(error)}`);
}
