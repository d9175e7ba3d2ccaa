import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useCaseReload } from '../../hooks/useCase';
import { getErrorCode, type CrmErrorCode } from '../../services/api/CrmError';
import { describeError } from '../common/describeError';
import { RequestErrorNotice } from '../common/RequestErrorNotice';

/** Refusals which mean that the case on screen is out of date. */
const conflictCodes: CrmErrorCode[] = [
  'stale_update',
  'case_closed',
  'forbidden',
  'invalid_transition',
];

interface CaseWriteErrorNoticeProps {
  caseId: string;
  title: string;
  action: { error: unknown; retryAction: () => void; clearError: () => void };
}

/** Shows the failure of `action`, if any: a conflict with Reload, and otherwise with Retry. */
export function CaseWriteErrorNotice({ caseId, title, action }: CaseWriteErrorNoticeProps) {
  const { t } = useTranslation();
  const reload = useCaseReload(caseId, action.clearError);
  if (action.error === undefined) return null;
  if (!conflictCodes.includes(getErrorCode(action.error))) {
    return <RequestErrorNotice title={title} error={action.error} onRetry={action.retryAction} />;
  }
  const reloadError = reload.error === undefined ? undefined : describeError(t, reload.error);
  return (
    <Notice
      tone="error"
      title={describeError(t, action.error)}
      message={reload.isRunning ? t('drafts.reloading') : reloadError}
      action={{ label: t('drafts.reload'), onPress: () => reload.startAction() }}
    />
  );
}
