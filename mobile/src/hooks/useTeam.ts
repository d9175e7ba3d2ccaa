import { useQuery } from '@tanstack/react-query';

import { useIdempotencyKey } from './useIdempotencyKey';
import { useSession } from './useSession';
import type { Reassignment } from '../domain/models';
import { queryKeys } from '../services/cache/queryKeys';

export function useWorkloads() {
  const { api } = useSession();
  return useQuery({ queryKey: queryKeys.workloads, queryFn: () => api.listWorkloads() });
}

/** Returns a function that reassigns cases and resolves to the number that the server moved. */
export function useCaseReassignment() {
  const { api, queryClient } = useSession();
  const sendWithKey = useIdempotencyKey();

  return async function reassignCases(reassignment: Reassignment): Promise<number> {
    try {
      const result = await sendWithKey(reassignment, (idempotencyKey) =>
        api.reassignCases(reassignment, idempotencyKey),
      );
      return result.reassigned_count;
    } finally {
      // A timeout can follow a commit, and a refusal can mean that the assignee has left.
      void queryClient.invalidateQueries({ queryKey: queryKeys.caseCollections });
      void queryClient.invalidateQueries({ queryKey: queryKeys.cases });
    }
  };
}
