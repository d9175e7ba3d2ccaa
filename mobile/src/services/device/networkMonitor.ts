import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Reports whether the API server is reachable. Returns a function that unsubscribes. */
  addListener(listener: (isOnline: boolean) => void): () => void;
  /** Probes the server now, ahead of the next scheduled probe. */
  checkReachability(): void;
}

export function createNativeNetworkMonitor(apiUrl: string): NetworkMonitor {
  configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: (response) => Promise.resolve(response.status === 204),
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  });
  return {
    addListener: (listener) =>
      addEventListener(({ isConnected, isInternetReachable }) => {
        // Null means that a probe is running, so the previous state still applies.
        const isOnline = isConnected === false ? false : isInternetReachable;
        if (typeof isOnline === 'boolean') listener(isOnline);
      }),
    checkReachability: () => void refresh(),
  };
}
