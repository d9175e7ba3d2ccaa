import { createContext, useContext } from 'react';

import type { ShareItem } from './unsentContent';
import type { BottomSheetProps } from '../../../components/BottomSheet';
import type { Attachment, Note } from '../../../domain/models';
import type { Draft } from '../../../hooks/useDrafts';
import type { QueuedNote } from '../../../services/uploads/queuedNote';

export type NoteSheetRequest =
  | { type: 'share'; items: ShareItem[] }
  | { type: 'discard'; queuedNote: QueuedNote }
  | { type: 'discardDraft'; draft: Draft; draftName: string }
  | { type: 'unavailableFile'; note: Note; attachment: Attachment };

export type NoteSheetProps = Pick<BottomSheetProps, 'isVisible' | 'onClose'>;

type OpenNoteSheet = (request: NoteSheetRequest) => void;

export const NoteSheetContext = createContext<OpenNoteSheet | null>(null);

export function useOpenNoteSheet(): OpenNoteSheet {
  const openSheet = useContext(NoteSheetContext);
  if (!openSheet) throw new Error('useOpenNoteSheet was called outside NoteSheetProvider');
  return openSheet;
}
