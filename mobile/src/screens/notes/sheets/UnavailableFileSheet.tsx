import { useTranslation } from 'react-i18next';

import type { NoteSheetProps } from './noteSheetContext';
import { BottomSheet } from '../../../components/BottomSheet';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { Text } from '../../../components/Text';
import { formatFileName } from '../../../domain/fileFormat';
import type { Attachment, Note } from '../../../domain/models';
import { useDiscardAttachment } from '../../../hooks/useDiscardAttachment';
import { useProfile } from '../../../hooks/useSession';
import { RequestErrorNotice } from '../../common/RequestErrorNotice';

interface UnavailableFileSheetProps extends NoteSheetProps {
  note: Note;
  attachment: Attachment;
}

/** Explains a file that neither the server nor this phone has. Its author can discard it. */
export function UnavailableFileSheet({
  note,
  attachment,
  isVisible,
  onClose,
}: UnavailableFileSheetProps) {
  const { t } = useTranslation();
  const isAuthor = useProfile().id === note.author_id;
  const discard = useDiscardAttachment(note.case_id, onClose);
  const sheetProps = {
    isVisible,
    onClose,
    icon: 'cloud-off',
    tone: 'warning',
    title: t('uploads.unavailable.title'),
    subtitle: formatFileName(attachment.file_name),
  } as const;

  if (!isAuthor) {
    const state = attachment.upload_state === 'failed' ? 'failed' : 'pending';
    return (
      <BottomSheet {...sheetProps}>
        <Text color="textSecondary">
          {t(`uploads.unavailable.${state}`, { name: note.author_name })}
        </Text>
      </BottomSheet>
    );
  }
  return (
    <ConfirmationSheet
      {...sheetProps}
      message={t('uploads.unavailable.ownFile')}
      confirmLabel={t('uploads.discard.action')}
      cancelLabel={t('uploads.discard.keep')}
      isBusy={discard.isRunning}
      onConfirm={() => discard.startAction(attachment.id)}
      onHidden={discard.clearError}
    >
      {discard.error !== undefined && (
        <RequestErrorNotice
          title={t('uploads.discard.failed')}
          error={discard.error}
          onRetry={discard.retryAction}
        />
      )}
    </ConfirmationSheet>
  );
}
