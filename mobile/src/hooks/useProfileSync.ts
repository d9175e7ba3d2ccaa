import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useProfile, useSession } from './useSession';
import { transientGcTimeMs } from '../services/cache/queryClient';
import { queryKeys } from '../services/cache/queryKeys';

/** Keeps the session's profile current, so that a new role or store applies without sign-in. */
export function useProfileSync(): void {
  const session = useSession();
  const profile = useProfile();
  const { data: fetchedProfile } = useQuery({
    queryKey: queryKeys.profile,
    queryFn: () => session.api.getProfile(),
    initialData: profile,
    gcTime: transientGcTimeMs,
  });

  useEffect(() => {
    // Structural sharing keeps the reference while the contents are equal.
    if (fetchedProfile !== profile) void session.updateProfile(fetchedProfile);
  }, [session, profile, fetchedProfile]);
}
