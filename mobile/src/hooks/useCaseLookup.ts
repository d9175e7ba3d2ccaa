import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';
import { CrmError } from '../services/api/CrmError';
import { listCachedCases } from '../services/cache/cacheLookups';
import { queryKeys } from '../services/cache/queryKeys';

/** Returns a function that resolves a normalized case number to the id of its case. */
export function useCaseLookup() {
  const { api, queryClient } = useSession();
  const isOnline = useIsOnline();

  return async function findCaseId(caseNumber: string): Promise<string> {
    // A case keeps its number, so a cached match needs no request.
    const cachedCase = listCachedCases(queryClient).find(
      (candidate) => candidate.case_number === caseNumber,
    );
    if (cachedCase) return cachedCase.id;
    if (!isOnline) throw new CrmError('network', `offline, and case ${caseNumber} is not cached`);
    const foundCase = await api.getCaseByNumber(caseNumber);
    queryClient.setQueryData(queryKeys.case(foundCase.id), foundCase);
    return foundCase.id;
  };
}
