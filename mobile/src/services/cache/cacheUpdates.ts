import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import type {
  Attachment,
  CaseDetail,
  CaseList,
  CaseSummary,
  Customer,
  Note,
} from '../../domain/models';

/** Returns every case row of every cached list and customer history. */
export function listCachedCaseSummaries(queryClient: QueryClient): CaseSummary[] {
  return queryClient
    .getQueriesData<InfiniteData<CaseList>>({ queryKey: queryKeys.casePages })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? []);
}

/** Caches the response of a write to a case, and refetches the lists and counts. */
export function cacheSavedCase(queryClient: QueryClient, savedCase: CaseDetail): void {
  const queryKey = queryKeys.case(savedCase.id);
  // A fetch that started before the write would overwrite its result.
  void queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, savedCase);
  void queryClient.invalidateQueries({ queryKey: queryKeys.caseNotes(savedCase.id) });
  void queryClient.invalidateQueries({ queryKey: queryKeys.caseCollections });
}

/** Applies a confirmed change of notes or products at once, then refetches the case. */
export function updateCachedCase(
  queryClient: QueryClient,
  caseId: string,
  applyChange: (cachedCase: CaseDetail) => CaseDetail,
): void {
  const queryKey = queryKeys.case(caseId);
  void queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData<CaseDetail>(
    queryKey,
    (cachedCase) => cachedCase && applyChange(cachedCase),
  );
  void queryClient.invalidateQueries({ queryKey });
}

export function cacheCreatedNote(queryClient: QueryClient, note: Note): void {
  updateCachedCase(queryClient, note.case_id, (cachedCase) =>
    cachedCase.notes.some(({ id }) => id === note.id)
      ? cachedCase
      : { ...cachedCase, notes: [note, ...cachedCase.notes] },
  );
}

/** Replaces the cached attachment with `replacement`, or removes it when that is absent. */
export function replaceCachedAttachment(
  queryClient: QueryClient,
  caseId: string,
  attachmentId: string,
  replacement?: Attachment,
): void {
  updateCachedCase(queryClient, caseId, (cachedCase) => ({
    ...cachedCase,
    notes: cachedCase.notes.map((note) => ({
      ...note,
      attachments: note.attachments.flatMap((attachment) =>
        attachment.id === attachmentId ? (replacement ?? []) : attachment,
      ),
    })),
  }));
}

/** Caches the response of a write to a customer, and refetches what shows that customer. */
export function cacheSavedCustomer(queryClient: QueryClient, customer: Customer): void {
  queryClient.setQueryData(queryKeys.customer(customer.id), customer);
  void queryClient.resetQueries({ queryKey: queryKeys.customerSearches });
  void invalidateCustomer(queryClient, customer.id);
}

/** Customers are shared by the whole chain, so this refetches only what shows `customerId`. */
export async function invalidateCustomer(
  queryClient: QueryClient,
  customerId: string,
): Promise<void> {
  const caseKeys = queryClient
    .getQueriesData<CaseDetail>({ queryKey: queryKeys.cases })
    .filter(([, cachedCase]) => cachedCase?.customer_id === customerId)
    .map(([queryKey]) => queryKey);
  const isListed = listCachedCaseSummaries(queryClient).some(
    (summary) => summary.customer_id === customerId,
  );
  const staleKeys = [
    queryKeys.customer(customerId),
    ...caseKeys,
    ...(isListed ? [queryKeys.casePages] : []),
  ];
  await Promise.all(staleKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
