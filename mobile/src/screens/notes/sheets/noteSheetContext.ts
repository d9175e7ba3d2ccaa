import { createContext, useContext } from 'react';

import type { BottomSheetProps } from '../../../components/BottomSheet';
import type { Attachment, Note } from '../../../domain/models';
import type { QueuedNote } from '../../../services/uploads/queuedNote';

export type NoteSheetRequest =
  | { type: 'share' | 'discard'; queuedNote: QueuedNote }
  | { type: 'unavailableFile'; note: Note; attachment: Attachment };

export type NoteSheetProps = Pick<BottomSheetProps, 'isVisible' | 'onClose'>;

type OpenNoteSheet = (request: NoteSheetRequest) => void;

export const NoteSheetContext = createContext<OpenNoteSheet | null>(null);

export function useOpenNoteSheet(): OpenNoteSheet {
  const openSheet = useContext(NoteSheetContext);
  if (!openSheet) throw new Error('useOpenNoteSheet was called outside NoteSheetProvider');
  return openSheet;
}
