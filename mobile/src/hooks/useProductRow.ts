import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useAction } from './useAction';
import { useProductMutationOptions } from './useProductMutationOptions';
import { useSession } from './useSession';
import { maxProductQuantity } from '../domain/caseProducts';
import type { CaseProduct } from '../domain/models';
import { getErrorCode } from '../services/api/CrmError';
import { updateCachedCase } from '../services/cache/cacheUpdates';

/** Shows each step at once. Steps made during a request are sent together after it. */
export function useProductQuantity(row: CaseProduct, onFailure: () => void) {
  const { api } = useSession();
  // Several taps can precede the next render, and each must count from the one before.
  const unsavedQuantity = useRef<number>(undefined);
  const mutation = useMutation({
    ...useProductMutationOptions(row.case_id, onFailure),
    mutationFn: async (requestedQuantity: number) => {
      const isSuperseded = requestedQuantity !== unsavedQuantity.current;
      if (isSuperseded) return null;
      return api.setCaseProductQuantity(row.case_id, row.id, requestedQuantity);
    },
  });
  const quantity = mutation.isPending ? mutation.variables : row.quantity;

  // After a lost response, a refetch can show that the quantity was saved.
  const isErrorObsolete = mutation.isError && mutation.variables === row.quantity;
  const resetMutation = mutation.reset;
  useEffect(() => {
    if (isErrorObsolete) resetMutation();
  }, [isErrorObsolete, resetMutation]);

  function saveQuantity(requestedQuantity: number) {
    unsavedQuantity.current = requestedQuantity;
    mutation.mutate(requestedQuantity, {
      onSettled() {
        unsavedQuantity.current = undefined;
      },
    });
  }

  function stepQuantity(step: 1 | -1) {
    const nextQuantity = (unsavedQuantity.current ?? quantity) + step;
    if (nextQuantity >= 1 && nextQuantity <= maxProductQuantity) saveQuantity(nextQuantity);
  }

  return {
    quantity,
    stepQuantity,
    failure: mutation.isError
      ? {
          error: mutation.error,
          requestedQuantity: mutation.variables,
          retry: () => saveQuantity(mutation.variables),
        }
      : undefined,
  };
}

export function useProductRemoval(onRemoved: () => void) {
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
  });
}
