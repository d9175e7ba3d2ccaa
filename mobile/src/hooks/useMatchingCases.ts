import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { buildCaseListOptions, useCaseList, type CaseListQuery } from './useCaseList';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';
import { useStoreCalendar } from './useStoreCalendar';
import type { CaseCriteria, ListScope } from '../domain/caseFilters';
import { appendOlderCases, matchesCriteria } from '../domain/caseMatching';
import type { CaseSummary } from '../domain/models';

export interface MatchingCases {
  query: CaseListQuery;
  /** Undefined when neither the server nor the cache has supplied rows. */
  cases: CaseSummary[] | undefined;
  hasCriteria: boolean;
  /** True when `cases` was computed from cached rows instead of returned by the server. */
  isLocalResult: boolean;
  /** False when the server may have more matches than `cases`. */
  isComplete: boolean;
  updatedAt: number;
}

/**
 * Lists the open cases that meet `criteria`. While offline or waiting for the server, it filters
 * the cached rows, so a search shows results at once.
 */
export function useMatchingCases(scope: ListScope, criteria: CaseCriteria): MatchingCases {
  const { api } = useSession();
  const calendar = useStoreCalendar();
  const isOnline = useIsOnline();
  const unfilteredQuery = useCaseList({ scope });
  const query = useInfiniteQuery({
    ...buildCaseListOptions(api, { scope, ...criteria }),
    placeholderData: keepPreviousData,
  });
  const hasCriteria = Object.keys(criteria).length > 0;
  const isAwaitingServer = !isOnline || query.isPlaceholderData || query.isPending;

  if (hasCriteria && isAwaitingServer && unfilteredQuery.data) {
    const cachedCases = unfilteredQuery.hasNextPage
      ? appendOlderCases(unfilteredQuery.data, query.data ?? [])
      : unfilteredQuery.data;
    return {
      query,
      cases: cachedCases.filter((summary) => matchesCriteria(summary, criteria, calendar)),
      hasCriteria,
      isLocalResult: true,
      isComplete: !unfilteredQuery.hasNextPage,
      updatedAt: unfilteredQuery.dataUpdatedAt,
    };
  }
  return {
    query,
    cases: query.isPlaceholderData ? undefined : query.data,
    hasCriteria,
    isLocalResult: false,
    isComplete: !query.hasNextPage,
    updatedAt: query.dataUpdatedAt,
  };
}
