import { useTranslation } from 'react-i18next';

import type { NoteSheetProps } from './noteSheetContext';
import { selectUnsentFiles } from './unsentContent';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { formatFileName } from '../../../domain/fileFormat';
import { useSession } from '../../../hooks/useSession';
import type { QueuedNote } from '../../../services/uploads/queuedNote';
import { reportStorageFailure } from '../../common/reportStorageFailure';

/** Discards an unsent note, or the unsent files of a note that the server has. */
export function DiscardSheet({
  queuedNote,
  ...sheetProps
}: NoteSheetProps & { queuedNote: QueuedNote }) {
  const { t } = useTranslation();
  const { uploadQueue } = useSession();
  const { idempotencyKey, noteId } = queuedNote;
  const files = selectUnsentFiles(queuedNote);
  const fileNames = files.map(({ name }) => formatFileName(name)).join(', ');
  const isWholeNote = noteId === undefined;

  function discardContent() {
    sheetProps.onClose();
    const writes = isWholeNote
      ? [uploadQueue.discardNote(idempotencyKey)]
      : files.map(({ relativePath }) => uploadQueue.discardFile(idempotencyKey, relativePath));
    Promise.all(writes).catch(reportStorageFailure);
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      icon="delete"
      tone="error"
      title={
        isWholeNote
          ? t('uploads.discard.noteTitle')
          : t('uploads.discard.filesTitle', { count: files.length })
      }
      message={
        isWholeNote
          ? t('uploads.discard.noteMessage')
          : t('uploads.discard.filesMessage', { fileNames })
      }
      confirmLabel={t('uploads.discard.action')}
      cancelLabel={t('uploads.discard.keep')}
      onConfirm={discardContent}
    />
  );
}
