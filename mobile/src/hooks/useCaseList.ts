import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';

import { cursorPaging } from './cursorPaging';
import { useSession } from './useSession';
import type { CaseList, CaseSummary } from '../domain/models';
import type { CaseQuery } from '../services/api/CrmApi';
import { transientGcTimeMs } from '../services/cache/queryClient';
import { queryKeys } from '../services/cache/queryKeys';

function flattenPages({ pages }: InfiniteData<CaseList>): CaseSummary[] {
  return pages.flatMap((page) => page.items);
}

/** Omit the unused fields of `query`, so that equal lists share one cache entry. */
export function useCaseList(query: CaseQuery) {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: queryKeys.caseList(query),
    queryFn: ({ pageParam }) => api.listCases(query, pageParam),
    ...cursorPaging,
    select: flattenPages,
    gcTime: query.searchText ? transientGcTimeMs : Infinity,
  });
}

export function useCaseCounts(scope: 'store' | 'mine') {
  const { api } = useSession();
  return useQuery({ queryKey: queryKeys.caseCounts(scope), queryFn: () => api.countCases(scope) });
}
