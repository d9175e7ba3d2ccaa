import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApp } from './useApp';

/** `requesting` lasts while the system shows its permission prompt. */
export type UnavailableCameraStatus = 'requesting' | 'denied' | 'failed';

type CameraStatus = 'checking' | 'available' | UnavailableCameraStatus;

/** Requests the camera permission once, and reads it again on each return to the foreground. */
export function useCameraStatus() {
  const { camera } = useApp().device;
  const [status, setStatus] = useState<CameraStatus>('checking');

  useEffect(() => {
    async function obtainPermission() {
      const permission = await camera.getPermission();
      if (permission !== 'requestable') return permission;
      setStatus('requesting');
      return camera.requestPermission();
    }

    if (status !== 'checking') return;
    obtainPermission().then(
      (permission) => setStatus(permission === 'granted' ? 'available' : 'denied'),
      () => setStatus('failed'),
    );
  }, [camera, status]);

  // This never prompts: Android's prompt itself causes a return to the foreground. A revoked
  // permission needs no handling, because both systems restart the app for it.
  useEffect(() => {
    async function rereadPermission() {
      if ((await camera.getPermission()) === 'granted') setStatus('available');
    }

    if (status !== 'denied') return;
    return focusManager.subscribe((isInForeground) => {
      if (isInForeground) rereadPermission().catch(() => setStatus('failed'));
    });
  }, [camera, status]);

  return {
    status,
    reportFailure: () => setStatus('failed'),
    restartCamera: () => setStatus('checking'),
  };
}
