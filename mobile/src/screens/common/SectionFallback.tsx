import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { RequestErrorNotice } from './RequestErrorNotice';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { useIsOnline } from '../../hooks/useIsOnline';

export interface SectionFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'>;
  offlineMessage: string;
  errorTitle?: string;
}

/** The compact form of `QueryFallback`, for one section of a screen. */
export function SectionFallback({ query, offlineMessage, errorTitle }: SectionFallbackProps) {
  const { t } = useTranslation();
  if (!useIsOnline()) return <Notice tone="neutral" icon="cloud-off" title={offlineMessage} />;
  if (!query.error || query.isFetching) return <Skeleton cardCount={1} />;
  return (
    <RequestErrorNotice
      title={errorTitle ?? t('common.loadFailed')}
      error={query.error}
      onRetry={() => void query.refetch()}
    />
  );
}
