import { useEffect, useState } from 'react';

import type { AppRuntime } from './useApp';
import type { AppServices } from '../services/AppServices';
import { openPreferenceStore } from '../state/preferences';
import { createSessionStore } from '../state/sessionStore';

async function startRuntime(services: AppServices): Promise<AppRuntime> {
  const { device } = services;
  const [preferenceStore, canPlaceCalls] = await Promise.all([
    openPreferenceStore(device.keyValueStorage),
    device.dialer.canPlaceCalls().catch(() => false),
  ]);
  const sessionStore = createSessionStore(services);
  await sessionStore.restoreSession();
  return { device, sessionStore, preferenceStore, canPlaceCalls };
}

/** Reads the phone's storage at launch. A failure is thrown to the error boundary. */
export function useAppRuntime(services: AppServices): AppRuntime | undefined {
  const [result, setResult] = useState<{ runtime?: AppRuntime; error?: Error }>({});

  useEffect(() => {
    const startup = startRuntime(services).then(
      (runtime) => ({ runtime }),
      (cause: unknown) => ({
        runtime: undefined,
        error: new Error('app startup failed', { cause }),
      }),
    );
    void startup.then(setResult);
    return () => void startup.then(({ runtime }) => runtime?.sessionStore.closeSession());
  }, [services]);

  if (result.error) throw result.error;
  return result.runtime;
}
