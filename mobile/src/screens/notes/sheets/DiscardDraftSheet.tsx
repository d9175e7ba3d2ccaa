import { useTranslation } from 'react-i18next';

import type { NoteSheetProps } from './noteSheetContext';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { useDiscardDraft, type Draft } from '../../../hooks/useDrafts';
import { reportStorageFailure } from '../../common/reportStorageFailure';

interface DiscardDraftSheetProps extends NoteSheetProps {
  draft: Draft;
  draftName: string;
}

export function DiscardDraftSheet({ draft, draftName, ...sheetProps }: DiscardDraftSheetProps) {
  const { t } = useTranslation();
  const discardDraft = useDiscardDraft();
  return (
    <ConfirmationSheet
      {...sheetProps}
      icon="delete"
      tone="error"
      title={t('uploads.drafts.discardTitle')}
      subtitle={draftName}
      message={t('uploads.drafts.discardMessage')}
      confirmLabel={t('uploads.discard.action')}
      cancelLabel={t('uploads.discard.keep')}
      onConfirm={() => {
        sheetProps.onClose();
        discardDraft(draft).catch(reportStorageFailure);
      }}
    />
  );
}
