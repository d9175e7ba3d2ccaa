import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { describeError } from './describeError';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorCode } from '../../services/api/CrmError';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'>;
  skeletonCardCount: number;
  notFoundTitle?: string;
}

/** The state of a query that has no data: offline, loading, not found or failed. */
export function QueryFallback({ query, skeletonCardCount, notFoundTitle }: QueryFallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="neutral"
        title={t('common.offline.noCacheTitle')}
        message={t('common.offline.noCacheMessage')}
      />
    );
  }
  if (!query.error || query.isFetching) {
    return <Skeleton cardCount={skeletonCardCount} />;
  }
  const message = describeError(t, query.error);
  if (getErrorCode(query.error) === 'not_found') {
    return (
      <EmptyState
        icon="search-off"
        tone="info"
        title={notFoundTitle ?? t('common.notFound')}
        message={message}
      >
        <Button variant="outline" label={t('common.goBack')} onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="error" tone="error" title={t('common.loadFailed')} message={message}>
      <Button
        variant="outline"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => void query.refetch()}
      />
    </EmptyState>
  );
}
