import { screen } from '@testing-library/react-native';
import * as Localization from 'expo-localization';

import { createTestApp, pressControl } from '../../../../dev/testing/testApp';
import { palettes } from '../../theme';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

function setPhoneLanguages(...languageCodes: string[]) {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));
  jest
    .mocked(Localization.useLocales)
    .mockReturnValue(locales as ReturnType<typeof Localization.useLocales>);
}

async function openSettings() {
  const app = createTestApp();
  await app.launchSignedIn(app.manager);
  await pressControl('Settings', 'tab');
  return app;
}

beforeEach(() => setPhoneLanguages('en'));

test('shows my name, role and store', async () => {
  await openSettings();

  expect(screen.getByText('Meera Nair')).toBeVisible();
  expect(screen.getByText('Manager · Indiranagar, Bengaluru')).toBeVisible();
});

test('acceptance 2: after signing out, a restart still shows Sign-in', async () => {
  const app = await openSettings();
  await app.signOut();

  await app.restartApp();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('cancelling the confirmation keeps the user signed in', async () => {
  await openSettings();
  await pressControl('Sign out');

  await pressControl('Cancel');

  expect(screen.getByText('Meera Nair')).toBeVisible();
});

test('the chosen appearance survives a restart', async () => {
  const app = await openSettings();
  await pressControl('Appearance, System');
  await pressControl('Dark', 'radio');

  await app.restartApp();

  expect(screen.getByRole('heading', { name: 'Store Cases' })).toHaveStyle({
    color: palettes.dark.text,
  });
});

test('choosing Hindi translates the screen at once', async () => {
  await openSettings();
  await pressControl('Language, System');

  await pressControl('हिन्दी', 'radio');

  expect(screen.getByRole('heading', { name: 'सेटिंग' })).toBeVisible();
});

test('the app follows the first of the phone’s languages that it has', async () => {
  setPhoneLanguages('mr', 'hi', 'en');

  await createTestApp().launchApp();

  expect(screen.getByLabelText('ईमेल')).toBeVisible();
});
