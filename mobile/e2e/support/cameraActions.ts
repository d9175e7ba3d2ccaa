import { expect, type Locator, type Page } from '@playwright/test';

import type { Phone } from './Phone';
import { createTestCase } from '../../../dev/testing/testData';
import type { TestStaff } from '../../../dev/testing/testServer';

export const getButton = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

export async function openNewCase(phone: Phone, staff: TestStaff): Promise<void> {
  const { title } = await createTestCase(staff.api);
  await phone.signIn(staff);
  await phone.page.getByRole('button', { name: title }).click();
}

/** Takes a photo and sends it as a note. Returns its tile in the timeline. */
export async function sendPhoto(page: Page, expectedState = 'Uploaded'): Promise<Locator> {
  for (const name of ['Camera', 'Take photo', 'Use photo', 'Send note']) {
    await getButton(page, name).click();
  }
  const tile = getButton(page, new RegExp(`^Photo-.*, ${expectedState}$`));
  await expect(tile).toBeVisible();
  return tile;
}

export async function waitForViewerImage(page: Page): Promise<Locator> {
  const image = page.getByRole('img', { name: /\.(jpg|png)$/ });
  await expect(image).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
  return image;
}
