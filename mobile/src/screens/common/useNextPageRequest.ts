import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';

type PagedQuery = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetching' | 'isFetchNextPageError' | 'fetchNextPage'
>;

/** Returns an `onEndReached` handler. It waits for a running refetch, which paging would cancel. */
export function useNextPageRequest(query: PagedQuery, rowCount: number): () => void {
  const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const isOnline = useIsOnline();
  const [rowCountAtRequest, setRowCountAtRequest] = useState<number>();
  const isRequested = hasNextPage && rowCountAtRequest === rowCount;
  const shouldFetch = isRequested && isOnline && !isFetching && !isFetchNextPageError;
  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, rowCountAtRequest, fetchNextPage]);
  return () => setRowCountAtRequest(rowCount);
}
