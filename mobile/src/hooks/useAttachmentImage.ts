import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useSession } from './useSession';
import type { CrmApi } from '../services/api/CrmApi';

export type ImageVariant = Parameters<CrmApi['getImageSource']>[1];

/**
 * Supplies expo-image with an authorized source. expo-image bypasses the API client, so a failed
 * load is repeated once with a renewed token, and again on reconnection.
 *
 * The state belongs to one image: key the calling component by `attachmentId` and `variant`.
 */
export function useAttachmentImage(attachmentId: string, variant: ImageVariant) {
  const { api, keepSignedIn } = useSession();
  const [hasFailed, setHasFailed] = useState(false);
  const [attempt, setAttempt] = useState(() => ({
    index: 0,
    isTokenVerified: false,
    source: api.getImageSource(attachmentId, variant),
  }));

  function startAttempt({ isTokenVerified }: { isTokenVerified: boolean }) {
    const source = api.getImageSource(attachmentId, variant);
    setAttempt(({ index }) => ({ index: index + 1, isTokenVerified, source }));
    setHasFailed(false);
  }

  function handleError() {
    if (attempt.isTokenVerified || !onlineManager.isOnline()) {
      setHasFailed(true);
      return;
    }
    api.getProfile().then(
      () => startAttempt({ isTokenVerified: true }),
      () => setHasFailed(true),
    );
  }

  const reloadImage = () => startAttempt({ isTokenVerified: false });

  const handleOnlineChange = useEffectEvent((isOnline: boolean) => {
    if (isOnline && hasFailed) reloadImage();
  });
  useEffect(() => onlineManager.subscribe((isOnline) => handleOnlineChange(isOnline)), []);

  return {
    /** The `key` of the image, which does not load an equal source twice. */
    imageKey: attempt.index,
    imageProps: {
      source: attempt.source,
      cachePolicy: keepSignedIn ? 'memory-disk' : 'memory',
      onError: handleError,
    } as const,
    hasFailed,
    reloadImage,
  };
}
