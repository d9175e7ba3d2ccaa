import { useTranslation } from 'react-i18next';

import { IconLabel } from '../../components/IconLabel';
import { useTaskStatus } from '../../hooks/useQueuedNotes';
import type { QueuedNote } from '../../services/uploads/queuedNote';

const stateAppearances = {
  pending: { icon: 'schedule', color: 'warning' },
  sending: { icon: 'cloud-upload', color: 'info' },
  refused: { icon: 'error', color: 'error' },
  sent: { icon: 'done', color: 'secondary' },
} as const;

function getNoteState({ noteId, refusalCode }: QueuedNote, isRunning: boolean) {
  if (noteId !== undefined) return 'sent';
  if (refusalCode !== undefined) return 'refused';
  return isRunning ? 'sending' : 'pending';
}

export function QueuedNoteState({ queuedNote }: { queuedNote: QueuedNote }) {
  const { t } = useTranslation();
  const taskStatus = useTaskStatus(queuedNote.idempotencyKey);
  const state = getNoteState(queuedNote, taskStatus?.state === 'running');
  return <IconLabel {...stateAppearances[state]} label={t(`uploads.noteState.${state}`)} />;
}
