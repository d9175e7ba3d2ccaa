import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { focusManager, onlineManager } from '@tanstack/react-query';

// Hermes lacks these, so code that depends on them must fail here too.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'Segmenter']) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(globalThis, 'crypto');

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual<typeof import('../fakes/FakeModal')>('../fakes/FakeModal').FakeModal,
}));

// The `jestSetup` of FlashList 2.0.2 replaces the list with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const { listLayout } = jest.requireActual<typeof import('./listLayout')>('./listLayout');
  const measureViewport = () => ({ x: 0, y: 0, ...listLayout.viewport });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ ...measureViewport(), height: listLayout.rowHeight }),
  };
});

/** react-native-modal 13 causes this warning whenever a sheet first opens. */
const knownWarning = 'InteractionManager has been deprecated';

let consoleMessages: string[] = [];

function recordConsoleMessage(...values: unknown[]) {
  const message = format(...values);
  if (!message.startsWith(knownWarning)) consoleMessages.push(message);
}

beforeEach(() => {
  // 11:40 on 8 January 2027 in Asia/Kolkata.
  jest.useFakeTimers({ now: new Date('2027-01-08T06:10:00Z') });
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  consoleMessages = [];
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
});

afterEach(() => expect(consoleMessages).toEqual([]));
