import { useStore } from 'zustand';

import { useApp } from './useApp';
import { useProfile, useSession } from './useSession';
import { createNoteDraftEditor, type NoteDraftEditor } from '../state/noteDraftEditor';
import type { NoteDraft } from '../state/noteDrafts';

/** Returns the contents of a case's note input, and the functions that change them. */
export function useNoteDraft(
  caseId: string,
  caseNumber: string,
): Pick<NoteDraft, 'body' | 'files'> & NoteDraftEditor {
  const { device } = useApp();
  const { noteDrafts, uploadQueue } = useSession();
  const userId = useProfile().id;
  const storedDraft = useStore(noteDrafts, (drafts) => drafts[caseId]);
  const draft = useStore(uploadQueue.notes, (queuedNotes) =>
    storedDraft && queuedNotes[storedDraft.idempotencyKey] ? undefined : storedDraft,
  );
  return {
    body: draft?.body ?? '',
    files: draft?.files ?? [],
    ...createNoteDraftEditor({ noteDrafts, uploadQueue, device, userId, caseId, caseNumber }),
  };
}
