import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';

import { cursorPaging } from './cursorPaging';
import { useSession } from './useSession';
import type { ListScope } from '../domain/caseFilters';
import type { CaseList, CaseSummary } from '../domain/models';
import type { CaseQuery, CrmApi } from '../services/api/CrmApi';
import { transientGcTimeMs } from '../services/cache/queryClient';
import { queryKeys } from '../services/cache/queryKeys';

export type CaseListQuery = ReturnType<typeof useCaseList>;

function flattenPages({ pages }: InfiniteData<CaseList>): CaseSummary[] {
  return pages.flatMap((page) => page.items);
}

export function buildCaseListOptions(api: CrmApi, query: CaseQuery) {
  return infiniteQueryOptions({
    queryKey: queryKeys.caseList(query),
    queryFn: ({ pageParam }) => api.listCases(query, pageParam),
    ...cursorPaging,
    select: flattenPages,
    gcTime: query.searchText ? transientGcTimeMs : Infinity,
  });
}

/** Omit the unused fields of `query`, so that equal lists share one cache entry. */
export function useCaseList(query: CaseQuery) {
  return useInfiniteQuery(buildCaseListOptions(useSession().api, query));
}

export function useCaseCounts(scope: ListScope) {
  const { api } = useSession();
  return useQuery({ queryKey: queryKeys.caseCounts(scope), queryFn: () => api.countCases(scope) });
}
