import type { QueryClient } from '@tanstack/react-query';

import { updateCachedCase } from './cacheUpdates';
import { queryKeys } from './queryKeys';
import { upsertProductRow } from '../../domain/caseProducts';
import type { CaseDetail, CaseProduct } from '../../domain/models';

export function cacheSavedProduct(queryClient: QueryClient, savedRow: CaseProduct): void {
  updateCachedCase(queryClient, savedRow.case_id, (cachedCase) => ({
    ...cachedCase,
    products: upsertProductRow(cachedCase.products, savedRow),
  }));
}

export function getCachedQuantity(queryClient: QueryClient, row: CaseProduct): number | undefined {
  const cachedCase = queryClient.getQueryData<CaseDetail>(queryKeys.case(row.case_id));
  return cachedCase?.products.find(({ id }) => id === row.id)?.quantity;
}
