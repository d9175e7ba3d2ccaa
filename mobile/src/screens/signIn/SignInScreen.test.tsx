import { screen } from '@testing-library/react-native';

import { createTestApp, pressControl } from '../../../../dev/testing/testApp';

test('acceptance 1: a kept session opens Store Cases after a restart', async () => {
  const app = createTestApp();
  await app.launchSignedIn();

  await app.restartApp();

  expect(screen.getByRole('tab', { name: 'Store Cases' })).toBeSelected();
});

test('a session that is not kept ends at a restart', async () => {
  const app = createTestApp();
  await app.launchApp();
  await pressControl('Keep me signed in', 'switch');
  await app.signIn();

  await app.restartApp();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a wrong password shows its message and keeps the email', async () => {
  const app = createTestApp();

  await app.launchSignedIn({ ...app.agent, password: 'incorrect' });

  expect(screen.getByText('Wrong email or password')).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(app.agent.profile.email);
});

test('an account with no store is told so', async () => {
  const app = createTestApp();
  app.agent.profile.active = false;

  await app.launchSignedIn();

  expect(screen.getByText('Account not linked to a store')).toBeVisible();
});

test('signing in offline shows "No connection"', async () => {
  const app = createTestApp();
  app.network.setOnline(false);

  await app.launchSignedIn();

  expect(screen.getByText('No connection')).toBeVisible();
});

test('each empty field gets its own message', async () => {
  await createTestApp().launchApp();

  await pressControl('Sign in');

  expect(screen.getByText('Enter your email')).toBeVisible();
  expect(screen.getByText('Enter your password')).toBeVisible();
});

test('the password can be revealed', async () => {
  await createTestApp().launchApp();

  await pressControl('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
