import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useColors } from '../../theme';

/** Returns a list's `refreshControl`. It spins for a pull only, never for a background refetch. */
export function useRefreshControl(refetch: () => Promise<unknown>) {
  const { device } = useApp();
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    if (!isOnline) {
      device.networkMonitor.checkReachability();
      return;
    }
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={startRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
    />
  );
}
