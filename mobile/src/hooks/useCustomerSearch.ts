import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';
import { listCachedContacts } from '../services/cache/cacheLookups';
import { transientGcTimeMs } from '../services/cache/queryClient';
import { queryKeys } from '../services/cache/queryKeys';

/** `match` is null when no customer has `mobile`, and undefined while that is unknown. */
export function useCustomerSearch(mobile: string) {
  const { api, queryClient } = useSession();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: queryKeys.customerSearch(mobile),
    async queryFn() {
      const customer = await api.findCustomerByMobile(mobile);
      if (customer) queryClient.setQueryData(queryKeys.customer(customer.id), customer);
      return customer;
    },
    gcTime: transientGcTimeMs,
  });
  const cachedMatch = isOnline
    ? undefined
    : listCachedContacts(queryClient).find((contact) => contact.mobile === mobile);
  return { query, match: cachedMatch ?? query.data };
}
