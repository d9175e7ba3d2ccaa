import { onlineManager } from '@tanstack/react-query';

import type { CrmServer } from './CrmApi';

/** Revokes a session now or, failing that, at each reconnection. The token stays in memory only. */
export function revokeSessionWhenOnline(server: CrmServer, refreshToken: string): void {
  server.revokeSession(refreshToken).catch(() => {
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      if (!isOnline) return;
      unsubscribe();
      revokeSessionWhenOnline(server, refreshToken);
    });
  });
}
