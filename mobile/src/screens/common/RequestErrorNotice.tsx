import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { describeError } from './describeError';
import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getRefusalCode } from '../../services/api/CrmError';

interface RequestErrorNoticeProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Shows a failed request inline. It offers Retry unless the server refused the request. */
export function RequestErrorNotice({ title, error, onRetry }: RequestErrorNoticeProps) {
  const { t } = useTranslation();
  const action = getRefusalCode(error) ? undefined : { label: t('common.retry'), onPress: onRetry };
  return <Notice tone="error" title={title} message={describeError(t, error)} action={action} />;
}

interface RefreshErrorNoticeProps {
  query: Pick<UseQueryResult, 'error' | 'isRefetchError' | 'isFetching' | 'refetch'>;
  /** Replaces `query.refetch`, when the content has several queries. */
  onRetry?: () => Promise<unknown>;
}

/** Goes above loaded content, and renders only after a refresh of it failed while online. */
export function RefreshErrorNotice({ query, onRetry = query.refetch }: RefreshErrorNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline || !query.isRefetchError || query.isFetching) return null;
  return (
    <RequestErrorNotice
      title={t('common.refreshFailed')}
      error={query.error}
      onRetry={() => void onRetry()}
    />
  );
}
