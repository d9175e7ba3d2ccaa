import { expect, test } from './support/fixtures';

test('empty form', async ({ page, checkScreenState }) => {
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await checkScreenState('sign-in/empty');
});

test('missing fields', async ({ page, checkScreenState }) => {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Enter your email')).toBeVisible();
  await checkScreenState('sign-in/missing-fields');
});

test('request in progress', async ({ page, phone, agent, checkScreenState }) => {
  await phone.suspendRequests(/^POST \/auth\/login/);
  await phone.submitLogin(agent);
  await expect(page.getByRole('button', { name: 'Sign in' })).toHaveAttribute('aria-busy', 'true');
  await checkScreenState('sign-in/in-progress');
});

test('wrong password', async ({ page, phone, agent, checkScreenState }) => {
  await phone.submitLogin({ email: agent.email, password: `not ${agent.password}` });
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await checkScreenState('sign-in/wrong-password');
});

test('account without a store', async ({ page, phone, server, checkScreenState }) => {
  await phone.submitLogin(await server.createAccountWithoutStore());
  await expect(page.getByText('Account not linked to a store')).toBeVisible();
  await checkScreenState('sign-in/no-store');
});

test('offline', async ({ page, phone, agent, checkScreenState }) => {
  await phone.setOnline(false);
  await phone.submitLogin(agent);
  await expect(page.getByText('No connection')).toBeVisible();
  await checkScreenState('sign-in/offline');
});

test('revoked session', async ({ page, phone, server, agent, checkScreenState }) => {
  await phone.signIn(agent);
  await server.runSql('DELETE FROM sessions');
  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await checkScreenState('sign-in/revoked-session');
});
