import { useMutation, useMutationState, type MutationState } from '@tanstack/react-query';

import { useApp } from './useApp';
import { useProductMutationOptions } from './useProductMutationOptions';
import { useSession } from './useSession';
import type { CaseProduct, NewCaseProduct } from '../domain/models';

interface ProductAddition {
  idempotencyKey: string;
  product: Required<NewCaseProduct>;
}

export interface UnsavedAddition extends ProductAddition {
  /** Null while the addition is waiting or being sent. */
  error: Error | null;
}

/**
 * Adds products to a case. The mutation cache holds each unsaved addition, so a failed one is
 * still listed when the user returns to the case.
 */
export function useProductAdditions(caseId: string, onFailure: () => void) {
  const { device } = useApp();
  const { api, queryClient } = useSession();
  const mutationKey = ['addCaseProduct', caseId];
  const { mutate } = useMutation({
    ...useProductMutationOptions(caseId, onFailure),
    mutationKey,
    gcTime: Infinity,
    mutationFn: ({ product, idempotencyKey }: ProductAddition) =>
      api.addCaseProduct(caseId, product, idempotencyKey),
  });
  const unsavedAdditions = useMutationState<MutationState<CaseProduct, Error, ProductAddition>>({
    filters: { mutationKey, predicate: ({ state }) => state.status !== 'success' },
  }).flatMap(({ variables, error }): UnsavedAddition[] =>
    variables ? [{ ...variables, error }] : [],
  );

  function findFailedMutation({ idempotencyKey }: ProductAddition) {
    return queryClient.getMutationCache().find({
      mutationKey,
      status: 'error',
      predicate: ({ state }) =>
        (state.variables as ProductAddition).idempotencyKey === idempotencyKey,
    });
  }

  function discardAddition(addition: ProductAddition) {
    const mutation = findFailedMutation(addition);
    if (mutation) queryClient.getMutationCache().remove(mutation);
  }

  /** Ignored unless the addition is still failed, so a double tap retries once. */
  function retryAddition(addition: ProductAddition) {
    if (!findFailedMutation(addition)) return;
    discardAddition(addition);
    mutate({ idempotencyKey: addition.idempotencyKey, product: addition.product });
  }

  return {
    unsavedAdditions,
    addProduct: (product: ProductAddition['product']) =>
      mutate({ idempotencyKey: device.generateUuid(), product }),
    acceptUnknownProduct: ({ idempotencyKey, product }: ProductAddition) =>
      retryAddition({ idempotencyKey, product: { ...product, allow_unknown_product: true } }),
    retryAddition,
    discardAddition,
  };
}
