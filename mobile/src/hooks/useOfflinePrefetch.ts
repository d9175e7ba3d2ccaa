import { useEffect } from 'react';

import { buildCaseQueryOptions } from './useCase';
import { useCaseList } from './useCaseList';
import { useIsOnline } from './useIsOnline';
import { useCategories, useNoteTemplates } from './useReferenceData';
import { useSession } from './useSession';

const firstPageSize = 30;

/** Caches what the user needs offline: both lists, their own cases' details and reference data. */
export function useOfflinePrefetch(): void {
  const { api, queryClient } = useSession();
  const isOnline = useIsOnline();
  const { data: myCases, dataUpdatedAt } = useCaseList({ scope: 'mine' });
  useCaseList({ scope: 'store' });
  useCategories();
  useNoteTemplates('note');

  useEffect(() => {
    let isCancelled = !isOnline;
    // One request at a time leaves a weak connection free for the screen in use.
    async function prefetchDetails() {
      for (const { id } of myCases?.slice(0, firstPageSize) ?? []) {
        if (isCancelled) return;
        // With an infinite staleTime, only an absent or invalidated case is fetched.
        await queryClient.prefetchQuery({ ...buildCaseQueryOptions(api, id), staleTime: Infinity });
      }
    }
    void prefetchDetails();
    return () => {
      isCancelled = true;
    };
  }, [api, queryClient, isOnline, myCases, dataUpdatedAt]);
}
