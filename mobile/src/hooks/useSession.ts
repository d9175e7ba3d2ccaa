import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Profile } from '../domain/models';
import type { UserSession } from '../state/userSession';

export const SessionContext = createContext<UserSession | null>(null);

export function useSession(): UserSession {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}

export function useProfile(): Profile {
  return useStore(useSession().profileStore);
}
