import { useEffect } from 'react';

import { useIsInForeground } from './useIsInForeground';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

/** Sends queued notes and products at sign-in, on reconnection and on return to the foreground. */
export function useUploadQueueSync(): void {
  const { uploadQueue, productQueue } = useSession();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  useEffect(() => {
    uploadQueue.setOnline(isOnline);
    productQueue.setOnline(isOnline);
  }, [uploadQueue, productQueue, isOnline, isInForeground]);
}
