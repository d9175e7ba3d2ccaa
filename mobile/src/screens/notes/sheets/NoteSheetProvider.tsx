import { useCallback, useState, type ReactNode } from 'react';

import { DiscardDraftSheet } from './DiscardDraftSheet';
import { DiscardSheet } from './DiscardSheet';
import { NoteSheetContext, type NoteSheetRequest } from './noteSheetContext';
import { ShareSheet } from './ShareSheet';
import { UnavailableFileSheet } from './UnavailableFileSheet';

/** Hosts the sheets of a list of notes, because a row can be recycled while its sheet is open. */
export function NoteSheetProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<NoteSheetRequest>();
  const [isVisible, setIsVisible] = useState(false);
  const openSheet = useCallback((nextRequest: NoteSheetRequest) => {
    setRequest(nextRequest);
    setIsVisible(true);
  }, []);
  const sheetProps = { isVisible, onClose: () => setIsVisible(false) };
  return (
    <NoteSheetContext value={openSheet}>
      {children}
      {request?.type === 'share' && <ShareSheet {...sheetProps} items={request.items} />}
      {request?.type === 'discard' && (
        <DiscardSheet {...sheetProps} queuedNote={request.queuedNote} />
      )}
      {request?.type === 'discardDraft' && (
        <DiscardDraftSheet {...sheetProps} draft={request.draft} draftName={request.draftName} />
      )}
      {request?.type === 'unavailableFile' && (
        <UnavailableFileSheet {...sheetProps} note={request.note} attachment={request.attachment} />
      )}
    </NoteSheetContext>
  );
}
