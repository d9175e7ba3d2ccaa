import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { ShareChip } from './ShareChip';
import { Chip, ChipGroup } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { formatFileName } from '../../domain/fileFormat';
import { useBackoffErrorCode, useTaskStatus } from '../../hooks/useQueuedNotes';
import { useSession } from '../../hooks/useSession';
import type { CrmErrorCode } from '../../services/api/CrmError';
import type { QueuedNote } from '../../services/uploads/queuedNote';
import { reportStorageFailure } from '../common/reportStorageFailure';
import { useOpenNoteSheet } from './sheets/noteSheetContext';
import { listShareItems, selectUnsentFiles } from './sheets/unsentContent';

function describeFailures(t: TFunction, note: QueuedNote, backoffErrorCode?: CrmErrorCode) {
  const candidates = [
    { title: t('uploads.noteRefused'), code: note.refusalCode },
    ...note.files.map(({ name, refusalCode }) => ({
      title: t('uploads.fileRefused', { fileName: formatFileName(name) }),
      code: refusalCode,
    })),
    { title: t('uploads.retryScheduled'), code: backoffErrorCode },
  ];
  return candidates.flatMap(({ title, code }) => {
    if (code === undefined) return [];
    return {
      title,
      message: t(code === 'file_missing' ? 'uploads.fileMissing' : `errors.${code}`),
    };
  });
}

interface QueuedNoteActionsProps {
  queuedNote: QueuedNote;
  visibility: 'always' | 'afterFailure';
}

/** Why a queued note or its files were not sent, with Retry, Share and Discard. */
export function QueuedNoteActions({ queuedNote, visibility }: QueuedNoteActionsProps) {
  const { idempotencyKey, noteId } = queuedNote;
  const { t } = useTranslation();
  const { uploadQueue } = useSession();
  const openSheet = useOpenNoteSheet();
  const isSending = useTaskStatus(idempotencyKey)?.state === 'running';
  const failures = describeFailures(t, queuedNote, useBackoffErrorCode(queuedNote));
  const hasUnsentContent = noteId === undefined || selectUnsentFiles(queuedNote).length > 0;
  if (!hasUnsentContent || (visibility === 'afterFailure' && failures.length === 0)) return null;

  return (
    <>
      {failures.map((failure, index) => (
        <Notice key={index} tone="error" {...failure} />
      ))}
      <ChipGroup>
        {failures.length > 0 && (
          <Chip
            label={t('common.retry')}
            icon="refresh"
            onPress={() => void uploadQueue.retryNote(idempotencyKey).catch(reportStorageFailure)}
          />
        )}
        <ShareChip items={listShareItems(queuedNote)} />
        <Chip
          label={t('uploads.discard.action')}
          disabled={isSending}
          onPress={() => openSheet({ type: 'discard', queuedNote })}
        />
      </ChipGroup>
    </>
  );
}
