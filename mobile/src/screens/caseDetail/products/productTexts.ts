import type { TFunction } from 'i18next';

import type { CaseProduct } from '../../../domain/models';
import { CrmError } from '../../../services/api/CrmError';
import { describeError } from '../../common/describeError';

export function getProductName(t: TFunction, row: CaseProduct): string {
  return row.product_id === null ? t('products.unknownName') : row.name;
}

/** Returns a name that tells the rows apart, for which an unknown product needs its code. */
export function getDistinctProductName(t: TFunction, row: CaseProduct): string {
  return row.product_id === null ? `${t('products.unknownName')} ${row.code}` : row.name;
}

export function describeAdditionError(t: TFunction, error: unknown): string {
  if (error instanceof CrmError && error.code === 'validation_failed') {
    return t(error.details.fields?.code ? 'products.invalidCode' : 'products.quantityLimit');
  }
  return describeError(t, error);
}
