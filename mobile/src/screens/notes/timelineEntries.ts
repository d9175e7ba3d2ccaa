import type { CaseDetail, Note } from '../../domain/models';
import type { QueuedNote } from '../../services/uploads/queuedNote';

/** A note that the server has keeps its `queuedNote` until its files are sent. */
export type TimelineEntry = { key: string } & (
  | { type: 'heading'; hasNoNotes: boolean }
  | { type: 'note'; note: Note; queuedNote?: QueuedNote }
  | { type: 'note'; note?: undefined; queuedNote: QueuedNote }
  | { type: 'caseCreated'; caseDetail: CaseDetail }
);

interface TimelineSources {
  caseDetail: CaseDetail | undefined;
  notes: Note[];
  queuedNotes: QueuedNote[];
  hasOlderNotes: boolean;
}

function isSameNote(note: Note, queuedNote: QueuedNote): boolean {
  return note.id === queuedNote.noteId || note.idempotency_key === queuedNote.idempotencyKey;
}

/** A note has the same key before and after it is sent, so its row stays mounted. */
function mergeNotes(notes: Note[], queuedNotes: QueuedNote[]): TimelineEntry[] {
  const queuedEntries = queuedNotes
    .filter((queuedNote) => !notes.some((note) => isSameNote(note, queuedNote)))
    .map<TimelineEntry>((queuedNote) => ({
      key: queuedNote.idempotencyKey,
      type: 'note',
      queuedNote,
    }));
  const serverEntries = notes.map<TimelineEntry>((note) => ({
    key: note.idempotency_key ?? note.id,
    type: 'note',
    note,
    queuedNote: queuedNotes.find((queuedNote) => isSameNote(note, queuedNote)),
  }));
  return [...queuedEntries, ...serverEntries];
}

/** Without `caseDetail`, only the queued notes are listed. */
export function buildTimelineEntries({
  caseDetail,
  notes,
  queuedNotes,
  hasOlderNotes,
}: TimelineSources): TimelineEntry[] {
  if (!caseDetail && queuedNotes.length === 0) return [];
  const noteEntries = mergeNotes(caseDetail ? notes : [], queuedNotes);
  // FlashList holds its first visible item still. Were that a note, each newer note would scroll
  // the list's header away, so the heading is an item.
  const entries: TimelineEntry[] = [
    { key: 'heading', type: 'heading', hasNoNotes: noteEntries.length === 0 },
    ...noteEntries,
  ];
  if (caseDetail && !hasOlderNotes) {
    entries.push({ key: 'caseCreated', type: 'caseCreated', caseDetail });
  }
  return entries;
}
