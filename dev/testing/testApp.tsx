import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { listLayout } from './listLayout';
import { App } from '../../mobile/src/App';
import type { Role } from '../../mobile/src/domain/models';
import { createFakeDevice } from '../fakes/fakeDevice';
import { buildStore, FakeBackend } from '../fakes/server/FakeBackend';
import { createFakeCrmServer } from '../fakes/server/fakeCrmServer';
import { FakeNetwork } from '../fakes/server/FakeNetwork';

/** Runs Jest's fake timers. One second completes animations, debounces and cache writes. */
export async function advanceTime(durationMs = 1000): Promise<void> {
  // React commits at the end of each `act`, and a commit can start the next timer.
  const stepCount = 10;
  for (let step = 0; step < stepCount; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

/** Presses the last match, which is the one in a sheet when a sheet is open. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const controls = screen.getAllByRole(role, { name });
  controls.slice(-1).forEach((control) => fireEvent.press(control));
  await advanceTime();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function scrollList(list: typeof screen.root, rowIndex: number): Promise<void> {
  const { viewport, rowHeight } = listLayout;
  const y = rowIndex * rowHeight;
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { ...viewport, height: y + viewport.height },
      layoutMeasurement: viewport,
    },
  });
  await advanceTime();
}

export type TestApp = ReturnType<typeof createTestApp>;

/**
 * Creates one store with three staff members and a phone. Each member's `api` acts from another
 * phone, so it is unaffected by `network`.
 */
export function createTestApp() {
  const backend = new FakeBackend();
  const network = new FakeNetwork();
  const device = createFakeDevice(network);
  const services = { server: createFakeCrmServer(backend, network), device };
  const store = buildStore('Indiranagar');

  const appStateListeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  function createStaff(displayName: string, role?: Role) {
    const account = backend.createAccount(store, displayName, role);
    return { ...account, api: backend.createApi(account.profile) };
  }

  const agent = createStaff('Kavya Iyer');

  async function launchApp() {
    render(<App services={services} />);
    await advanceTime();
  }

  async function signIn({ profile, password } = agent) {
    fireEvent.changeText(screen.getByLabelText('Email'), profile.email);
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    await pressControl('Sign in');
  }

  return {
    backend,
    network,
    device,
    agent,
    colleague: createStaff('Rohit Verma'),
    manager: createStaff('Meera Nair', 'manager'),
    launchApp,
    signIn,

    async launchSignedIn(staff = agent) {
      await launchApp();
      await signIn(staff);
    },

    /** Discards everything in memory, as when the system kills the app, and launches it again. */
    async restartApp() {
      screen.unmount();
      await launchApp();
    },

    async signOut() {
      await pressControl('Settings', 'tab');
      await pressControl('Sign out');
      await pressControl('Sign out');
    },

    async setOnline(isOnline: boolean) {
      act(() => network.setOnline(isOnline));
      await advanceTime();
    },

    async setAppState(state: AppStateStatus) {
      act(() => appStateListeners.forEach((listener) => listener(state)));
      await advanceTime();
    },
  };
}
