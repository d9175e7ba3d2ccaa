import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';

import { cursorPaging } from './cursorPaging';
import { useCaseList } from './useCaseList';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';
import type { CustomerHistory } from '../domain/models';
import {
  findCustomerInCachedCase,
  listCachedCases,
  listCachedContacts,
} from '../services/cache/cacheLookups';
import { queryKeys } from '../services/cache/queryKeys';

/** `contact` is also available when only a list row has the customer's name and number. */
export function useCustomer(customerId: string) {
  const { api, queryClient } = useSession();
  const query = useQuery({
    queryKey: queryKeys.customer(customerId),
    queryFn: () => api.getCustomer(customerId),
    initialData: () => findCustomerInCachedCase(queryClient, customerId)?.customer,
    initialDataUpdatedAt: () => findCustomerInCachedCase(queryClient, customerId)?.fetchedAt,
  });
  const contact = query.data ?? listCachedContacts(queryClient).find(({ id }) => id === customerId);
  return { query, contact };
}

/** Offline, `cases` falls back to the customer's open cases in other cached lists. */
export function useCustomerOpenCases(customerId: string) {
  const { queryClient } = useSession();
  const isOnline = useIsOnline();
  const query = useCaseList({ scope: 'customer', customerId });
  if (query.data || isOnline) return { query, cases: query.data };
  const cachedCases = listCachedCases(queryClient).filter(
    ({ customer, status }) => customer.id === customerId && status !== 'closed',
  );
  return { query, cases: cachedCases.length > 0 ? cachedCases : undefined };
}

function flattenHistory({ pages }: InfiniteData<CustomerHistory>) {
  return {
    cases: pages.flatMap((page) => page.items),
    openCount: pages[0]?.open_count,
    closedCount: pages[0]?.closed_count,
  };
}

/** The customer's closed cases at this store, with the counts of the summary band. */
export function useCustomerHistory(customerId: string) {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: queryKeys.customerHistory(customerId),
    queryFn: ({ pageParam }) => api.getCustomerHistory(customerId, pageParam),
    ...cursorPaging,
    select: flattenHistory,
  });
}
