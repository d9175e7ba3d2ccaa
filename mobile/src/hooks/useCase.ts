import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAction } from './useAction';
import { useSession } from './useSession';
import type { CaseSummary } from '../domain/models';
import type { CrmApi } from '../services/api/CrmApi';
import { listCachedCaseSummaries } from '../services/cache/cacheUpdates';
import { queryKeys } from '../services/cache/queryKeys';

export function buildCaseQueryOptions(api: CrmApi, caseId: string) {
  return queryOptions({ queryKey: queryKeys.case(caseId), queryFn: () => api.getCase(caseId) });
}

export function useCase(caseId: string) {
  return useQuery(buildCaseQueryOptions(useSession().api, caseId));
}

/** Returns the case's row from a cached list, which a screen can show until the detail loads. */
export function useCachedCaseSummary(caseId: string): CaseSummary | undefined {
  const { queryClient } = useSession();
  return useMemo(
    () => listCachedCaseSummaries(queryClient).find(({ id }) => id === caseId),
    [queryClient, caseId],
  );
}

/** The action that fetches a case again after a conflict. */
export function useCaseReload(caseId: string, onReloaded: () => void) {
  const { api, queryClient } = useSession();
  return useAction(async () => {
    await queryClient.fetchQuery(buildCaseQueryOptions(api, caseId));
    onReloaded();
  });
}
