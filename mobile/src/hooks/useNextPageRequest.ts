import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useIsOnline } from './useIsOnline';

type PagedQuery = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetching' | 'isFetchNextPageError' | 'fetchNextPage'
>;

/** Returns an `onEndReached` handler. It waits for a running refetch, which paging would cancel. */
export function useNextPageRequest(query: PagedQuery, loadedCount: number): () => void {
  const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const isOnline = useIsOnline();
  const [loadedCountAtRequest, setLoadedCountAtRequest] = useState<number>();
  const isRequested = hasNextPage && loadedCountAtRequest === loadedCount;
  const shouldFetch = isRequested && isOnline && !isFetching && !isFetchNextPageError;
  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, loadedCountAtRequest, fetchNextPage]);
  return () => setLoadedCountAtRequest(loadedCount);
}
