import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { useAction } from './useAction';
import { useApp } from './useApp';
import { useHasPendingAddition } from './useProductAdditions';
import { useSession } from './useSession';
import { maxProductQuantity } from '../domain/caseProducts';
import type { CaseProduct } from '../domain/models';
import { getErrorCode, isConnectionError } from '../services/api/CrmError';
import { updateCachedCase } from '../services/cache/cacheUpdates';
import { cacheSavedProduct, getCachedQuantity } from '../services/cache/productCache';

interface QuantityChange {
  total: number;
  /** The row's entry in `ProductQueue.addedQuantities` when the user chose `total`. */
  addedQuantity: number;
}

/** Returns the total of `change` plus what has been scanned into its row since. */
function computeRequestedQuantity(change: QuantityChange, addedQuantity: number): number {
  return Math.min(change.total + addedQuantity - change.addedQuantity, maxProductQuantity);
}

/** Shows each step at once. Steps made during a request are sent together after it. */
export function useProductQuantity(row: CaseProduct, onFailure: () => void) {
  const { device } = useApp();
  const { api, queryClient, productQueue } = useSession();
  const hasPendingAddition = useHasPendingAddition(row.case_id);
  const addedQuantity = useStore(
    productQueue.addedQuantities,
    (quantities) => quantities[row.id] ?? 0,
  );
  // Several taps can precede the next render, and each must count from the one before.
  const unsavedQuantity = useRef<number>(undefined);
  const mutation = useMutation({
    // A mutation that is paused while offline would be sent after later scans.
    networkMode: 'always',
    mutationFn: ({ total }: QuantityChange) =>
      productQueue.executeInOrder(row.case_id, async () => {
        const isSuperseded = total !== unsavedQuantity.current;
        if (isSuperseded) return;
        const savedRow = await api.setCaseProductQuantity(row.case_id, row.id, total);
        cacheSavedProduct(queryClient, savedRow);
      }),
    onError(error) {
      if (isConnectionError(error)) device.networkMonitor.checkReachability();
      if (getErrorCode(error) !== 'cancelled') onFailure();
    },
  });
  const requestedQuantity = mutation.variables
    ? computeRequestedQuantity(mutation.variables, addedQuantity)
    : row.quantity;
  const quantity = mutation.isPending ? requestedQuantity : row.quantity;
  // While an addition is pending, the total to compare or to retry is unknown.
  const hasFailed = mutation.isError && !hasPendingAddition;

  // After a lost response, a refetch can show that the quantity was saved. The cache is read
  // because `row` can be one render older than `addedQuantity`.
  const resetMutation = mutation.reset;
  useEffect(() => {
    if (hasFailed && getCachedQuantity(queryClient, row) === requestedQuantity) resetMutation();
  }, [hasFailed, queryClient, row, requestedQuantity, resetMutation]);

  function saveQuantity(total: number) {
    unsavedQuantity.current = total;
    mutation.mutate(
      { total, addedQuantity },
      {
        onSettled() {
          unsavedQuantity.current = undefined;
        },
      },
    );
  }

  function stepQuantity(step: 1 | -1) {
    const nextQuantity = (unsavedQuantity.current ?? quantity) + step;
    if (nextQuantity >= 1 && nextQuantity <= maxProductQuantity) saveQuantity(nextQuantity);
  }

  return {
    quantity,
    stepQuantity,
    failure: hasFailed
      ? {
          error: mutation.error,
          requestedQuantity,
          retryChange: () => saveQuantity(requestedQuantity),
        }
      : undefined,
  };
}

export function useProductRemoval(onRemoved: () => void, onFailure: () => void) {
  const { api, queryClient } = useSession();
  return useAction(async (row: CaseProduct) => {
    try {
      await api.removeCaseProduct(row.case_id, row.id);
    } catch (error) {
      // A colleague, or an attempt whose response was lost, has already removed the row.
      if (getErrorCode(error) !== 'not_found') throw error;
    }
    updateCachedCase(queryClient, row.case_id, (cachedCase) => ({
      ...cachedCase,
      products: cachedCase.products.filter(({ id }) => id !== row.id),
    }));
    onRemoved();
  }, onFailure);
}
