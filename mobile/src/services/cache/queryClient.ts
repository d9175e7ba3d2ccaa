import { QueryCache, QueryClient } from '@tanstack/react-query';

import { getErrorCode, isConnectionError } from '../api/CrmError';
import type { NetworkMonitor } from '../device/networkMonitor';

/** The `gcTime` of searches and lookups. A query with a finite `gcTime` is never stored. */
export const transientGcTimeMs = 60_000;

export function createQueryClient(networkMonitor: NetworkMonitor): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        if (isConnectionError(error)) networkMonitor.checkReachability();
      },
    }),
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        // A dropped connection fails at once, so one silent retry is cheap. A timeout is not.
        retry: (failureCount, error) => failureCount === 0 && getErrorCode(error) === 'network',
        retryDelay: 300,
      },
    },
  });
}
