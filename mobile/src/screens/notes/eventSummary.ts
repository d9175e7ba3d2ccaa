import type { TFunction } from 'i18next';

import type { IconName } from '../../components/Icon';
import type { CallOutcome, Note } from '../../domain/models';
import type { Tone } from '../../theme';
import { statusAppearances } from '../common/caseAppearance';

export interface EventSummary {
  icon: IconName;
  tone: Tone;
  title: string;
}

export function summarizeCall(t: TFunction, outcome: CallOutcome): EventSummary {
  const title = t('notes.call', { outcome: t(`cases.callOutcome.${outcome}`) });
  return { icon: 'call', tone: 'secondary', title };
}

/** Returns undefined for a note that is shown by its body, such as a comment. */
export function summarizeNote(t: TFunction, note: Note, userId: string): EventSummary | undefined {
  if (note.call_outcome) return summarizeCall(t, note.call_outcome);
  if (note.from_status && note.to_status) {
    const title = t('notes.statusChanged', {
      from: t(`cases.status.${note.from_status}`),
      to: t(`cases.status.${note.to_status}`),
    });
    return { ...statusAppearances[note.to_status], title };
  }
  if (note.assignee_name) {
    const title =
      note.assignee_id === userId
        ? t('notes.assignedToYou')
        : t('notes.assignedTo', { name: note.assignee_name });
    return { icon: 'person', tone: 'info', title };
  }
  return undefined;
}
