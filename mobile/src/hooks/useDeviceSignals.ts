import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '../services/device/networkMonitor';

/** Reports reachability and the foreground state to TanStack Query, where the app reads them. */
export function useDeviceSignals(networkMonitor: NetworkMonitor): void {
  useEffect(
    () => networkMonitor.addListener((isOnline) => onlineManager.setOnline(isOnline)),
    [networkMonitor],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state !== 'background');
      // The system reports no network change to a suspended app.
      if (state === 'active') networkMonitor.checkReachability();
    });
    return () => subscription.remove();
  }, [networkMonitor]);
}
