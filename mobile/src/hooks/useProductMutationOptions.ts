import { useApp } from './useApp';
import { useSession } from './useSession';
import { upsertProductRow } from '../domain/caseProducts';
import type { CaseProduct } from '../domain/models';
import { getErrorCode, isConnectionError } from '../services/api/CrmError';
import { updateCachedCase } from '../services/cache/cacheUpdates';

/**
 * Returns the options shared by mutations that save a product row. Their common scope sends them
 * one at a time, in order. They continue after the screen closes, and so does `onFailure`.
 */
export function useProductMutationOptions(caseId: string, onFailure: () => void) {
  const { device } = useApp();
  const { queryClient } = useSession();
  return {
    scope: { id: `products/${caseId}` },

    onSuccess(savedRow: CaseProduct | null) {
      if (!savedRow) return;
      updateCachedCase(queryClient, caseId, (cachedCase) => ({
        ...cachedCase,
        products: upsertProductRow(cachedCase.products, savedRow),
      }));
    },

    onError(error: Error) {
      if (isConnectionError(error)) device.networkMonitor.checkReachability();
      if (getErrorCode(error) !== 'cancelled') onFailure();
    },
  };
}
