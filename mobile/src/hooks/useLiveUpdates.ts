import { useEffect, useEffectEvent } from 'react';

import { useIsInForeground } from './useIsInForeground';
import { useIsOnline } from './useIsOnline';
import { prefetchChangedCases } from './useOfflinePrefetch';
import { useSession } from './useSession';
import type { LiveEvent } from '../domain/models';
import { createBatcher } from '../services/cache/batcher';
import { invalidateForEvents } from '../services/cache/liveInvalidation';

/** Refetches what colleagues change, while the app is online and in the foreground. */
export function useLiveUpdates(onCasesAssigned: (caseIds: string[]) => void): void {
  const { api, queryClient } = useSession();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const reportAssignedCases = useEffectEvent(onCasesAssigned);

  useEffect(() => {
    if (!isOnline || !isInForeground) return;
    const batcher = createBatcher<LiveEvent>((events) => {
      const assignedCaseIds = events
        .filter(({ type }) => type === 'case_assigned')
        .flatMap((event) => event.case_id ?? []);
      if (assignedCaseIds.length > 0) reportAssignedCases([...new Set(assignedCaseIds)]);
      const invalidation = invalidateForEvents(queryClient, events);
      prefetchChangedCases(api, queryClient, events);
      return invalidation;
    });
    const unsubscribe = api.subscribeToEvents(batcher.addItem);
    return () => {
      unsubscribe();
      batcher.discardItems();
    };
  }, [api, queryClient, isOnline, isInForeground]);
}
