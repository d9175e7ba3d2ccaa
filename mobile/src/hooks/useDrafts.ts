import { useStore } from 'zustand';

import { useApp } from './useApp';
import { useSession } from './useSession';
import type { CaseFormValues } from '../domain/caseForm';
import type { CustomerFormValues } from '../domain/customerForm';
import type { FormDraft } from '../state/formDrafts';
import type { NoteDraft, ResolutionDraft } from '../state/noteDrafts';

/** A draft of any kind, with its key in the store of that kind. */
export type Draft = { recordKey: string } & (
  | ({ kind: 'case' } & FormDraft<CaseFormValues>)
  | ({ kind: 'customer' } & FormDraft<CustomerFormValues>)
  | ({ kind: 'note' } & NoteDraft)
  | ({ kind: 'resolution' } & ResolutionDraft)
);

function listRecords<Kind extends Draft['kind'], Value>(
  kind: Kind,
  records: Record<string, Value>,
) {
  return Object.entries(records).map(([recordKey, value]) => ({ ...value, kind, recordKey }));
}

/** Returns every draft of the signed-in user. A note draft that the queue has counts as sent. */
export function useDrafts(): Draft[] {
  const { caseDrafts, customerDrafts, noteDrafts, resolutionDrafts, uploadQueue } = useSession();
  const queuedNotes = useStore(uploadQueue.notes);
  const drafts: Draft[] = [
    ...listRecords('note', useStore(noteDrafts)),
    ...listRecords('resolution', useStore(resolutionDrafts)),
    ...listRecords('case', useStore(caseDrafts)),
    ...listRecords('customer', useStore(customerDrafts)),
  ];
  return drafts.filter((draft) => draft.kind !== 'note' || !queuedNotes[draft.idempotencyKey]);
}

/** Returns a function that deletes a draft with its files. It rejects when storage fails. */
export function useDiscardDraft(): (draft: Draft) => Promise<void> {
  const { fileStorage } = useApp().device;
  const { caseDrafts, customerDrafts, noteDrafts, resolutionDrafts } = useSession();
  const storesByKind = {
    case: caseDrafts,
    customer: customerDrafts,
    note: noteDrafts,
    resolution: resolutionDrafts,
  };
  return async function discardDraft(draft) {
    await storesByKind[draft.kind].removeRecord(draft.recordKey);
    if (draft.kind !== 'note') return;
    for (const { relativePath } of draft.files) fileStorage.deleteFile(relativePath);
  };
}
