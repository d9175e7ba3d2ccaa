import { screen } from '@testing-library/react-native';

import { buildStore } from '../../../dev/fakes/server/FakeBackend';
import {
  advanceTime,
  createTestApp,
  pressControl,
  type TestApp,
} from '../../../dev/testing/testApp';
import { createTestCase } from '../../../dev/testing/testData';

const caseTitle = 'Kettle leaks';

let app: TestApp;

beforeEach(async () => {
  app = createTestApp();
  await createTestCase(app.agent.api, { title: caseTitle });
});

function readAllStorage(): string {
  const { keyValueStorage, secureStorage } = app.device;
  return [...keyValueStorage.items.values(), ...secureStorage.items.values()].join();
}

describe('signing out', () => {
  beforeEach(() => app.launchSignedIn());

  test('leaves no token or server data in storage', async () => {
    await app.signOut();

    expect(readAllStorage()).toBe('');
  });

  test('clears cached images and downloads', async () => {
    app.device.fileStorage.clearCaches.mockClear();

    await app.signOut();

    expect(app.device.fileStorage.clearCaches).toHaveBeenCalledTimes(1);
  });

  test('works offline', async () => {
    await app.setOnline(false);

    await app.signOut();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  test('offline revokes the session on reconnection', async () => {
    await app.setOnline(false);
    await app.signOut();

    await app.setOnline(true);

    expect(app.backend.validTokens.size).toBe(0);
  });

  test('discards a response that arrives afterwards', async () => {
    const resumeRequests = app.network.pauseRequests('listCases');
    await app.restartApp();
    await app.signOut();

    resumeRequests();
    await advanceTime();

    expect(readAllStorage()).toBe('');
  });
});

test('a session that is not kept writes no token or server data to storage', async () => {
  await app.launchApp();
  await pressControl('Keep me signed in', 'switch');

  await app.signIn();

  expect(screen.getByText(caseTitle)).toBeOnTheScreen();
  expect(readAllStorage()).toBe('');
});

test('a call in a session that is not kept writes no customer name to storage', async () => {
  await app.launchApp();
  await pressControl('Keep me signed in', 'switch');
  await app.signIn();

  await pressControl('Call Asha Rao');

  expect(readAllStorage()).not.toContain('Asha');
});

test('a start shows cached content without waiting for the network', async () => {
  await app.launchSignedIn();
  app.network.pauseRequests('getProfile');
  app.network.pauseRequests('listCases');

  await app.restartApp();

  expect(screen.getByText(caseTitle)).toBeOnTheScreen();
});

test('an offline start a year later by the phone’s clock keeps the session and cache', async () => {
  await app.launchSignedIn();
  await app.setOnline(false);
  jest.setSystemTime(new Date('2028-02-01T00:00:00Z'));

  await app.restartApp();

  expect(screen.getByText(caseTitle)).toBeOnTheScreen();
});

test('a revoked session returns to Sign-in with the reason', async () => {
  await app.launchSignedIn();
  app.backend.validTokens.clear();

  await app.restartApp();

  expect(screen.getByText('You’ve been signed out. Please sign in again.')).toBeVisible();
});

test('a token left by an uninstalled app is deleted', async () => {
  await app.launchSignedIn();
  app.device.keyValueStorage.items.clear();

  await app.restartApp();

  expect(app.device.secureStorage.items.size).toBe(0);
});

test('an error reading secure storage is not a sign-out', async () => {
  await app.launchSignedIn();
  jest
    .spyOn(app.device.secureStorage, 'getItem')
    .mockRejectedValueOnce(new Error('keystore is busy'));
  await app.restartApp();

  await pressControl('Retry');

  expect(screen.getByText(caseTitle)).toBeOnTheScreen();
});

test('a sign-in that fails on a storage error leaves no stored session', async () => {
  await app.launchApp();
  jest
    .spyOn(app.device.keyValueStorage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('database is locked'));

  await app.signIn();

  expect(readAllStorage()).toBe('');
});

test('a session stored in format version 1 opens', async () => {
  app.network.setOnline(false);
  app.device.keyValueStorage.items.set('hasSession', 'true');
  app.device.secureStorage.items.set(
    'session',
    `{"version":1,"value":{"refreshToken":"${app.agent.profile.id}","profile":{"id":"user",
      "email":"a@example.com","display_name":"Kavya Iyer","role":"agent","active":true,
      "store_id":"store","store":{"id":"store","code":"AND","name":"Andheri","city":"Mumbai",
      "time_zone":"Asia/Kolkata"}}}}`,
  );

  await app.launchApp();

  expect(screen.getByText('Andheri')).toBeVisible();
});

test('a damaged cache does not end the session', async () => {
  await app.launchSignedIn();
  app.device.keyValueStorage.items.set('queryCache', '{"version":1,"val');

  await app.restartApp();

  expect(screen.getByText(caseTitle)).toBeOnTheScreen();
});

describe('a store transfer', () => {
  beforeEach(async () => {
    await app.launchSignedIn();
    const store = buildStore('Andheri');
    Object.assign(app.agent.profile, { store, store_id: store.id });
    await app.setAppState('background');
    await app.setAppState('active');
  });

  test('removes the previous store’s cases from storage', () => {
    expect(readAllStorage()).not.toContain(caseTitle);
  });

  test('shows the new store', () => {
    expect(screen.getByText(/Andheri/)).toBeVisible();
  });
});
