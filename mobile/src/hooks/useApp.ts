import { createContext, useContext } from 'react';

import type { DeviceServices } from '../services/device/deviceServices';
import type { RecordStore } from '../services/storage/recordStore';
import type { Preferences } from '../state/preferences';
import type { SessionStore } from '../state/sessionStore';

/** What exists from launch onwards, whether or not a user is signed in. */
export interface AppRuntime {
  device: DeviceServices;
  sessionStore: SessionStore;
  preferenceStore: RecordStore<Preferences>;
  canPlaceCalls: boolean;
}

export const AppContext = createContext<AppRuntime | null>(null);

export function useApp(): AppRuntime {
  const runtime = useContext(AppContext);
  if (!runtime) throw new Error('useApp was called outside AppContext');
  return runtime;
}
