import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { RequestErrorNotice } from './RequestErrorNotice';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { useIsOnline } from '../../hooks/useIsOnline';

interface PagingFooterProps {
  query: Pick<
    UseInfiniteQueryResult,
    'error' | 'hasNextPage' | 'isFetching' | 'isFetchNextPageError' | 'fetchNextPage'
  >;
}

/** The end of a list that has more pages: loading, offline or failed. */
export function PagingFooter({ query }: PagingFooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.hasNextPage) return null;
  if (!isOnline)
    return <Notice tone="neutral" icon="cloud-off" title={t('common.offline.morePages')} />;
  if (!query.isFetchNextPageError || query.isFetching) return <Skeleton cardCount={1} />;
  return (
    <RequestErrorNotice
      title={t('common.loadMoreFailed')}
      error={query.error}
      onRetry={() => void query.fetchNextPage()}
    />
  );
}
