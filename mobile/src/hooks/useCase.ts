import { queryOptions, useQuery } from '@tanstack/react-query';

import { useSession } from './useSession';
import type { CrmApi } from '../services/api/CrmApi';
import { queryKeys } from '../services/cache/queryKeys';

export function buildCaseQueryOptions(api: CrmApi, caseId: string) {
  return queryOptions({ queryKey: queryKeys.case(caseId), queryFn: () => api.getCase(caseId) });
}

export function useCase(caseId: string) {
  return useQuery(buildCaseQueryOptions(useSession().api, caseId));
}
