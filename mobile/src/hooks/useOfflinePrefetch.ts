import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { buildCaseQueryOptions } from './useCase';
import { useCaseList } from './useCaseList';
import { useIsOnline } from './useIsOnline';
import { useCategories, useNoteTemplates } from './useReferenceData';
import { useSession } from './useSession';
import type { CaseDetail, CaseSummary } from '../domain/models';
import { queryKeys } from '../services/cache/queryKeys';

const firstPageSize = 30;

/** Each reconnection invalidates every case. An unchanged one is refetched only at this age. */
const maxDetailAgeMs = 10 * 60_000;

function hasRecentDetail(queryClient: QueryClient, summary: CaseSummary): boolean {
  const state = queryClient.getQueryState<CaseDetail>(queryKeys.case(summary.id));
  return (
    state?.data?.updated_at === summary.updated_at &&
    (!state.isInvalidated || Date.now() - state.dataUpdatedAt < maxDetailAgeMs)
  );
}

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
      for (const summary of myCases?.slice(0, firstPageSize) ?? []) {
        if (isCancelled) return;
        if (hasRecentDetail(queryClient, summary)) continue;
        await queryClient.prefetchQuery(buildCaseQueryOptions(api, summary.id));
      }
    }
    void prefetchDetails();
    return () => {
      isCancelled = true;
    };
  }, [api, queryClient, isOnline, myCases, dataUpdatedAt]);
}
