import { useAction } from './useAction';
import { useSession } from './useSession';
import { replaceCachedAttachment } from '../services/cache/cacheUpdates';

/** Removes an attachment that was never uploaded, and that this phone's queue does not have. */
export function useDiscardAttachment(caseId: string, onDiscarded: () => void) {
  const { api, queryClient } = useSession();
  return useAction(async (attachmentId: string) => {
    await api.discardAttachment(attachmentId);
    replaceCachedAttachment(queryClient, caseId, attachmentId);
    onDiscarded();
  });
}
