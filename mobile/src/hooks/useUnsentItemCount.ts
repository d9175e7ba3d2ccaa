import { useDrafts } from './useDrafts';
import { useProductAdditions } from './useProductAdditions';
import { useQueuedNotes } from './useQueuedNotes';

/** Counts the user's notes, products and drafts that exist only on this phone. */
export function useUnsentItemCount(): number {
  return useQueuedNotes().length + useProductAdditions().length + useDrafts().length;
}
