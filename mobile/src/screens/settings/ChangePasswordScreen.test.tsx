import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import {
  createTestApp,
  fillField,
  pressControl,
  type TestApp,
} from '../../../../dev/testing/testApp';

let app: TestApp;

beforeEach(async () => {
  app = createTestApp();
  await app.launchSignedIn();
  await pressControl('Settings', 'tab');
  await pressControl('Change password');
});

async function submitPasswords(
  currentPassword: string,
  newPassword: string,
  confirmation = newPassword,
) {
  await fillField('Current password', currentPassword);
  await fillField('New password', newPassword);
  await fillField('Repeat new password', confirmation);
  await pressControl('Save password');
}

test('the new password signs in', async () => {
  const newPassword = randomUUID();
  await submitPasswords(app.agent.password, newPassword);
  await app.signOut();

  await app.signIn({ ...app.agent, password: newPassword });

  expect(screen.getByRole('tab', { name: 'Store Cases' })).toBeVisible();
});

test('a wrong current password is shown at its field', async () => {
  await submitPasswords(randomUUID(), randomUUID());

  expect(screen.getByRole('alert')).toHaveTextContent(/This isn’t your current password/);
});

test.each([
  ['too short', 'a'.repeat(7), /Use at least 8 characters/],
  ['above 72 bytes', 'क'.repeat(25), /This password is too long/],
])('a new password that is %s is refused', async (_description, newPassword, expectedMessage) => {
  await submitPasswords(app.agent.password, newPassword);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a different confirmation sends nothing', async () => {
  await submitPasswords(app.agent.password, randomUUID(), randomUUID());

  expect(screen.getByText('The two passwords don’t match')).toBeVisible();
  expect(app.network.listRequests('changePassword')).toEqual([]);
});

test('a retry after a lost response says that the password may have changed', async () => {
  const stopDropping = app.network.dropResponses('changePassword');
  await submitPasswords(app.agent.password, randomUUID());
  stopDropping();

  await pressControl('Retry');

  expect(screen.getByRole('alert')).toHaveTextContent(/may have set the new password/);
});
