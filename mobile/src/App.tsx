import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContext } from './hooks/useApp';
import { useAppRuntime } from './hooks/useAppRuntime';
import { useDeviceSignals } from './hooks/useDeviceSignals';
import { SessionRouter } from './navigation/SessionRouter';
import { PreferenceProvider } from './PreferenceProvider';
import { ErrorBoundary } from './screens/failure/ErrorBoundary';
import type { AppServices } from './services/AppServices';
import { fontAssets } from './theme/fonts';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary onError={SplashScreen.hide}>
            <AppContent services={services} />
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen until fonts and storage are read. It never waits for the network. */
function AppContent({ services }: { services: AppServices }) {
  useDeviceSignals(services.device.networkMonitor);
  const runtime = useAppRuntime(services);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = runtime !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppContext value={runtime}>
      <PreferenceProvider>
        <SessionRouter />
      </PreferenceProvider>
    </AppContext>
  );
}
