import type { QueryClient } from '@tanstack/react-query';

import { invalidateCustomer } from './cacheUpdates';
import { queryKeys } from './queryKeys';
import type { LiveEvent } from '../../domain/models';

/** Refetches, once each, the queries that `events` make stale. */
export async function invalidateForEvents(
  queryClient: QueryClient,
  events: LiveEvent[],
): Promise<void> {
  if (events.some(({ type }) => type === 'ready' || type === 'resync')) {
    await queryClient.invalidateQueries();
    return;
  }
  const caseIds = new Set(events.flatMap((event) => event.case_id ?? []));
  const customerIds = new Set(events.flatMap((event) => event.customer_id ?? []));
  const areListsStale = events.some((event) => event.case_id && event.type !== 'case_activity');
  await Promise.all([
    areListsStale && queryClient.invalidateQueries({ queryKey: queryKeys.caseCollections }),
    ...Array.from(caseIds, (caseId) =>
      queryClient.invalidateQueries({ queryKey: queryKeys.case(caseId) }),
    ),
    ...Array.from(customerIds, (customerId) => invalidateCustomer(queryClient, customerId)),
  ]);
}
