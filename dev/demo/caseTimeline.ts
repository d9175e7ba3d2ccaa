import type { CaseTemplate } from './CaseTemplate';
import type { CaseStatus } from '../../mobile/src/domain/models';

/** The columns of case_notes that depend on the note's kind. */
type NoteColumns = Record<string, string>;

function buildStatusNote(fromStatus: CaseStatus, toStatus: CaseStatus): NoteColumns {
  return {
    kind: 'status_change',
    body: `Status: ${fromStatus} → ${toStatus}`,
    from_status: fromStatus,
    to_status: toStatus,
  };
}

/** Returns the notes that lead from `new` to the template's status, oldest first. */
export function buildTimeline(template: CaseTemplate): NoteColumns[] {
  const { status, progressNote, resolutionNote, followUpInDays } = template;
  if (status === 'new') return [];

  const notes = [buildStatusNote('new', 'in_progress')];
  if (progressNote) notes.push({ body: progressNote });
  if (followUpInDays !== undefined) {
    notes.push({ kind: 'call', call_outcome: followUpInDays > 0 ? 'reached' : 'no_answer' });
  }
  if (resolutionNote) notes.push({ body: resolutionNote });
  if (status === 'closed') {
    notes.push(buildStatusNote('in_progress', 'resolved'), buildStatusNote('resolved', 'closed'));
  } else if (status !== 'in_progress') {
    notes.push(buildStatusNote('in_progress', status));
  }
  return notes;
}
