import { useStore } from 'zustand';

import { useApp } from './useApp';
import { useSession } from './useSession';
import type { CaseSummary } from '../domain/models';
import { normalizeText } from '../domain/text';

/** The stored text of a case's resolve sheet. A promise rejects when the phone's storage fails. */
export function useResolutionDraft({ id: caseId, case_number: caseNumber }: CaseSummary) {
  const { device } = useApp();
  const { resolutionDrafts, uploadQueue } = useSession();
  const text = useStore(resolutionDrafts, (drafts) => drafts[caseId]?.text ?? '');

  function setText(newText: string): Promise<void> {
    return newText === ''
      ? resolutionDrafts.removeRecord(caseId)
      : resolutionDrafts.saveRecord(caseId, { caseNumber, text: newText });
  }

  async function sendAsNote(): Promise<void> {
    const idempotencyKey = device.generateUuid();
    const body = normalizeText(text);
    await uploadQueue.enqueueNote({ idempotencyKey, caseId, caseNumber, body, files: [] });
    await setText('');
  }

  return { text, setText, sendAsNote };
}
