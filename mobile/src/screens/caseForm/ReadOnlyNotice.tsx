import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { CaseDetail } from '../../domain/models';

interface ReadOnlyNoticeProps {
  savedCase: CaseDetail;
  onDiscard: () => void;
}

/** Explains why the case cannot be saved: it is closed, or the user may not edit it. */
export function ReadOnlyNotice({ savedCase, onDiscard }: ReadOnlyNoticeProps) {
  const { t } = useTranslation();
  const isClosed = savedCase.status === 'closed';
  const title = t(isClosed ? 'errors.case_closed' : 'caseForm.notPermitted');
  const reason = t('caseForm.notPermittedReason', { name: savedCase.assignee_name });
  useAnnouncement(title);
  return (
    <Notice
      tone="warning"
      icon="lock"
      title={title}
      message={isClosed ? undefined : reason}
      action={{ label: t('drafts.discard'), onPress: onDiscard }}
    />
  );
}
