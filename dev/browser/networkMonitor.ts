import type { NetworkMonitor } from '../../mobile/src/services/device/networkMonitor';

// These three match the probe on a phone.
const probeTimeoutMs = 15_000;
const onlineProbeIntervalMs = 60_000;
const offlineProbeIntervalMs = 3000;

async function probeServer(apiUrl: string): Promise<boolean> {
  if (!navigator.onLine) return false;
  try {
    const signal = AbortSignal.timeout(probeTimeoutMs);
    return (await fetch(`${apiUrl}/healthz`, { method: 'HEAD', signal })).status === 204;
  } catch {
    return false;
  }
}

export function createBrowserNetworkMonitor(apiUrl: string): NetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let latestProbe: Promise<boolean> | undefined;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function checkReachability() {
    clearTimeout(probeTimer);
    const probe = probeServer(apiUrl);
    latestProbe = probe;
    void probe.then((isOnline) => {
      if (probe !== latestProbe) return;
      const intervalMs = isOnline ? onlineProbeIntervalMs : offlineProbeIntervalMs;
      probeTimer = setTimeout(checkReachability, intervalMs);
      listeners.forEach((listener) => listener(isOnline));
    });
  }

  window.addEventListener('online', checkReachability);
  window.addEventListener('offline', checkReachability);

  return {
    checkReachability,
    addListener(listener) {
      listeners.add(listener);
      checkReachability();
      return () => listeners.delete(listener);
    },
  };
}
