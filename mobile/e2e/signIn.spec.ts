import { expect, test } from './support/fixtures';

test('acceptance 1: a restart opens Store Cases without Sign-in', async ({
  page,
  phone,
  agent,
}) => {
  await expect(page.getByRole('switch', { name: 'Keep me signed in' })).toBeChecked();
  await phone.signIn(agent);

  await phone.restartApp();

  await expect(page.getByRole('tab', { name: 'Store Cases', selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeHidden();
});

test('acceptance 2: a restart after sign-out shows Sign-in', async ({ page, phone, agent }) => {
  await phone.signIn(agent);
  await phone.signOut();

  await phone.restartApp();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('a restart ends the session when "Keep me signed in" is off', async ({
  page,
  phone,
  agent,
}) => {
  await page.getByRole('switch', { name: 'Keep me signed in' }).click();
  await phone.signIn(agent);

  await phone.restartApp();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('an offline start keeps the session until the network returns', async ({
  page,
  phone,
  agent,
}) => {
  const offlineBanner = page.getByText(/^Offline/).first();
  await phone.signIn(agent);
  await phone.setOnline(false);

  await phone.restartApp();
  await expect(offlineBanner).toBeVisible();
  await phone.setOnline(true);

  await expect(offlineBanner).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Store Cases', selected: true })).toBeVisible();
});
