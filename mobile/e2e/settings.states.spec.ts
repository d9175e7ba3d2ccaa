import { expect, test } from './support/fixtures';
import { createTestCase } from '../../dev/testing/testData';

test('content and the appearance sheet', async ({ page, phone, manager, checkScreenState }) => {
  await phone.signIn(manager);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('1.0.0')).toBeVisible();
  await checkScreenState('settings/content');

  await page.getByRole('button', { name: 'Appearance' }).click();
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
  await checkScreenState('settings/appearance');
});

test('signing out offline with an unsent note', async ({
  page,
  phone,
  agent,
  checkScreenState,
}) => {
  await createTestCase(agent.api);
  await phone.signIn(agent);
  await page.getByRole('button', { name: 'Call Asha Rao' }).click();
  await phone.setOnline(false);
  await phone.pressSystemButton('End call');
  await page.getByRole('button', { name: 'Reached' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Your unsent notes, scans and drafts are kept')).toBeVisible();
  await checkScreenState('settings/sign-out');
});

test('change password', async ({ page, phone, agent, checkScreenState }) => {
  await phone.signIn(agent);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Change password' }).click();
  await expect(page.getByText('At least 8 characters')).toBeVisible();
  await checkScreenState('settings/password');

  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByText('Enter your current password')).toBeVisible();
  await checkScreenState('settings/password-invalid');
});
