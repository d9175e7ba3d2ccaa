import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { convertToZonedTime } from '../../domain/calendarDate';
import type { CaseDetail } from '../../domain/models';
import { useStoreCalendar } from '../../hooks/useStoreCalendar';
import { formatShortDate } from '../../i18n/dateFormat';

interface ReadOnlyNoticeProps {
  caseDetail: CaseDetail;
  hasNoteDraft: boolean;
}

/** Says why the user cannot edit a case: it is closed, or it belongs to colleagues. */
export function ReadOnlyNotice({ caseDetail, hasNoteDraft }: ReadOnlyNoticeProps) {
  const { t } = useTranslation();
  const { timeZone, today } = useStoreCalendar();

  if (caseDetail.closed_at === null) {
    const editorNames = [caseDetail.assignee_name];
    if (caseDetail.created_by !== caseDetail.assignee_id) {
      editorNames.push(caseDetail.created_by_name);
    }
    return (
      <Notice
        tone="neutral"
        icon="edit-off"
        title={t('caseDetail.notPermitted.title', { names: editorNames.join(', ') })}
        message={t('caseDetail.notPermitted.message')}
      />
    );
  }

  const date = formatShortDate(t, convertToZonedTime(caseDetail.closed_at, timeZone).date, today);
  const sentences: string[] = [t('caseDetail.closed.message', { date })];
  if (hasNoteDraft) sentences.push(t('caseDetail.closed.unsentDraft'));
  return (
    <Notice
      tone="neutral"
      icon="lock"
      title={t('caseDetail.closed.title')}
      message={sentences.join(' ')}
    />
  );
}
