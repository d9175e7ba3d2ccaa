import type { QueryClient } from '@tanstack/react-query';

import { listCachedCaseSummaries } from './cacheUpdates';
import { queryKeys } from './queryKeys';
import type { CaseDetail, CaseSummary, Customer, CustomerContact } from '../../domain/models';

/** Returns the data of every query whose key is `[resourceName, id]`. */
function listCachedResources<Resource>(
  queryClient: QueryClient,
  resourceName: 'case' | 'customer',
) {
  return queryClient
    .getQueriesData<Resource>({ queryKey: [resourceName] })
    .flatMap(([queryKey, resource]) => (queryKey.length === 2 && resource ? [resource] : []));
}

/** Returns each case that is cached as a detail or as a list row, once and newest first. */
export function listCachedCases(queryClient: QueryClient): CaseSummary[] {
  const cachedCases = [
    ...listCachedCaseSummaries(queryClient),
    ...listCachedResources<CaseDetail>(queryClient, 'case'),
  ];
  const casesById = new Map(cachedCases.map((cachedCase) => [cachedCase.id, cachedCase]));
  return [...casesById.values()].sort(
    (first, second) => Date.parse(second.created_at) - Date.parse(first.created_at),
  );
}

/** Returns the cached customers, followed by the customer of each cached case. */
export function listCachedContacts(queryClient: QueryClient): CustomerContact[] {
  return [
    ...listCachedResources<Customer>(queryClient, 'customer'),
    ...listCachedCases(queryClient).map(({ customer }) => customer),
  ];
}

export function findCustomerInCachedCase(queryClient: QueryClient, customerId: string) {
  const cachedCase = listCachedResources<CaseDetail>(queryClient, 'case').find(
    ({ customer }) => customer.id === customerId,
  );
  return (
    cachedCase && {
      customer: cachedCase.customer,
      fetchedAt: queryClient.getQueryState(queryKeys.case(cachedCase.id))?.dataUpdatedAt,
    }
  );
}
