import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { RequestErrorNotice } from '../common/RequestErrorNotice';

interface EditConflictNoticeProps {
  title: string;
  reload: { startAction: () => void; isRunning: boolean; error: unknown };
}

export function EditConflictNotice({ title, reload }: EditConflictNoticeProps) {
  const { t } = useTranslation();
  const startReload = () => reload.startAction();
  if (reload.isRunning) return <Notice tone="info" icon="refresh" title={t('drafts.reloading')} />;
  if (reload.error !== undefined) {
    return (
      <RequestErrorNotice
        title={t('drafts.reloadFailed')}
        error={reload.error}
        onRetry={startReload}
      />
    );
  }
  return (
    <Notice
      tone="error"
      title={title}
      message={t('drafts.reloadHint')}
      action={{ label: t('drafts.reload'), onPress: startReload }}
    />
  );
}
