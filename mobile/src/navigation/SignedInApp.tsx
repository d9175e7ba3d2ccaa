import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { ToastHost } from '../components/Toast';
import { SessionContext } from '../hooks/useSession';
import { StoreCalendarContext, useCurrentCalendar } from '../hooks/useStoreCalendar';
import { CallOutcomeSheet } from '../screens/callOutcome/CallOutcomeSheet';
import type { UserSession } from '../state/userSession';
import { useColors } from '../theme';
import { BackgroundSync } from './BackgroundSync';
import { SignedInNavigator } from './SignedInNavigator';

export function SignedInApp({ session }: { session: UserSession }) {
  const { background } = useColors();
  const { store } = useStore(session.profileStore);
  const calendar = useCurrentCalendar(store.time_zone);
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <StoreCalendarContext value={calendar}>
          {/* The key closes every screen of the previous store after a transfer. */}
          <NavigationContainer
            key={store.id}
            documentTitle={{ enabled: false }}
            theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
          >
            <SignedInNavigator />
            <BackgroundSync />
            <CallOutcomeSheet />
            <ToastHost />
          </NavigationContainer>
        </StoreCalendarContext>
      </QueryClientProvider>
    </SessionContext>
  );
}
