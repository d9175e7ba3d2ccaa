import { queryOptions, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from './useDebouncedValue';
import { useSession } from './useSession';
import type { Product } from '../domain/models';
import type { CrmApi } from '../services/api/CrmApi';
import { getErrorCode } from '../services/api/CrmError';
import { transientGcTimeMs } from '../services/cache/queryClient';
import { queryKeys } from '../services/cache/queryKeys';

type LookupResult = Product | 'not_found' | 'invalid_barcode';

const lookupDelayMs = 300;

async function lookUpProduct(api: CrmApi, code: string): Promise<LookupResult> {
  try {
    return await api.lookUpProduct(code);
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'not_found' || errorCode === 'invalid_barcode') return errorCode;
    throw error;
  }
}

function buildLookupOptions(api: CrmApi, code: string) {
  return queryOptions({
    queryKey: queryKeys.product(code),
    queryFn: () => lookUpProduct(api, code),
    gcTime: transientGcTimeMs,
    staleTime: transientGcTimeMs,
    // A submitted form awaits this query, so offline it must fail and not pause.
    networkMode: 'always',
  });
}

/** Looks `code` up once the user stops typing. */
export function useProductPreview(code: string) {
  const { api } = useSession();
  const isDebounceComplete = useDebouncedValue(code, lookupDelayMs) === code;
  return useQuery({ ...buildLookupOptions(api, code), enabled: isDebounceComplete && code !== '' });
}

/** Returns a function that looks a code up at once, or returns the result of its preview. */
export function useProductLookup(): (code: string) => Promise<LookupResult> {
  const { api, queryClient } = useSession();
  return (code) => queryClient.fetchQuery(buildLookupOptions(api, code));
}
