import {
  addEventListener,
  configure,
  refresh,
  type NetInfoState,
} from '@react-native-community/netinfo';

import { createNativeNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

const apiUrl = 'https://example.com';

test('reachability is probed at the API server only', () => {
  createNativeNetworkMonitor(apiUrl);

  expect(jest.mocked(configure).mock.lastCall?.[0]).toMatchObject({
    reachabilityUrl: 'https://example.com/healthz',
    useNativeReachability: false,
  });
});

test.each([
  { sender: 'the server', status: 204, expectedReachable: true },
  { sender: 'a captive portal', status: 200, expectedReachable: false },
])(
  'status $status from $sender means reachable: $expectedReachable',
  async ({ status, expectedReachable }) => {
    createNativeNetworkMonitor(apiUrl);
    const reachabilityTest = jest.mocked(configure).mock.lastCall?.[0].reachabilityTest;

    expect(await reachabilityTest?.(new Response(null, { status }))).toBe(expectedReachable);
  },
);

test.each([
  { state: { isConnected: true, isInternetReachable: true }, expectedCalls: [[true]] },
  { state: { isConnected: true, isInternetReachable: false }, expectedCalls: [[false]] },
  { state: { isConnected: false, isInternetReachable: null }, expectedCalls: [[false]] },
  { state: { isConnected: true, isInternetReachable: null }, expectedCalls: [] },
])('$state calls the listener with $expectedCalls', ({ state, expectedCalls }) => {
  const listener = jest.fn();
  createNativeNetworkMonitor(apiUrl).addListener(listener);

  jest.mocked(addEventListener).mock.lastCall?.[0](state as NetInfoState);

  expect(listener.mock.calls).toEqual(expectedCalls);
});

test('checkReachability starts a probe', () => {
  createNativeNetworkMonitor(apiUrl).checkReachability();

  expect(refresh).toHaveBeenCalledTimes(1);
});
