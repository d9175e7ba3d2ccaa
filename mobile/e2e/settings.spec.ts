import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { createTestCase } from '../../dev/testing/testData';

test('a changed password signs in', async ({ page, phone, agent }) => {
  const password = randomUUID();
  await phone.signIn(agent);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(agent.password);
  await page.getByLabel('New password', { exact: true }).fill(password);
  await page.getByLabel('Repeat new password').fill(password);
  await page.getByRole('button', { name: 'Save password' }).click();
  await phone.signOut();

  await phone.submitLogin({ email: agent.email, password });

  await expect(page.getByRole('tab', { name: 'Store Cases' })).toBeVisible();
});

test('Hindi survives a restart and covers the server’s categories', async ({
  page,
  phone,
  agent,
}) => {
  await createTestCase(agent.api);
  await phone.signIn(agent);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();

  await phone.restartApp();
  await page.getByRole('button', { name: 'Mixer jar cracked' }).click();

  await expect(page.getByText('सामान्य', { exact: true })).toBeVisible();
});
