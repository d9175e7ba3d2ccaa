import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { buildCaseQueryOptions } from './useCase';
import { useCaseList } from './useCaseList';
import { useIsOnline } from './useIsOnline';
import { useCategories, useNoteTemplates } from './useReferenceData';
import { useSession } from './useSession';
import type { CaseDetail, CaseList, CaseSummary, LiveEvent } from '../domain/models';
import type { CrmApi } from '../services/api/CrmApi';
import { queryKeys } from '../services/cache/queryKeys';

const firstPageSize = 30;

/** Each reconnection invalidates every case. An unchanged one is refetched only at this age. */
const maxDetailAgeMs = 10 * 60_000;

function hasRecentDetail(queryClient: QueryClient, summary: CaseSummary): boolean {
  const state = queryClient.getQueryState<CaseDetail>(queryKeys.case(summary.id));
  return (
    state?.data?.updated_at === summary.updated_at &&
    (!state.isInvalidated || Math.abs(Date.now() - state.dataUpdatedAt) < maxDetailAgeMs)
  );
}

/** Refetches those of the user's own cases whose notes or products `events` report as changed. */
export function prefetchChangedCases(
  api: CrmApi,
  queryClient: QueryClient,
  events: LiveEvent[],
): void {
  const myCases = queryClient.getQueryData<InfiniteData<CaseList>>(
    queryKeys.caseList({ scope: 'mine' }),
  );
  for (const { id } of myCases?.pages[0]?.items ?? []) {
    const isChanged = events.some(
      (event) => event.type === 'case_activity' && event.case_id === id,
    );
    if (isChanged) void queryClient.prefetchQuery(buildCaseQueryOptions(api, id));
  }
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
