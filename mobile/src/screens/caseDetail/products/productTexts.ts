import type { TFunction } from 'i18next';

import type { CaseProduct } from '../../../domain/models';
import type { AdditionRefusal } from '../../../services/uploads/productAddition';

export function getProductName(t: TFunction, row: CaseProduct): string {
  return row.product_id === null ? t('products.unknownName') : row.name;
}

/** Returns a name that tells the rows apart, for which an unknown product needs its code. */
export function getDistinctProductName(t: TFunction, row: CaseProduct): string {
  return row.product_id === null ? `${t('products.unknownName')} ${row.code}` : row.name;
}

export function describeRefusal(t: TFunction, { code, field }: AdditionRefusal): string {
  if (code !== 'validation_failed') return t(`errors.${code}`);
  return t(field === 'code' ? 'products.invalidCode' : 'products.quantityLimit');
}
