import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './locators';
import { attachPhoto } from './noteActions';

/** Takes a photo and sends it as a note. Returns its tile in the timeline. */
export async function sendPhoto(page: Page, expectedState = 'Uploaded'): Promise<Locator> {
  await attachPhoto(page);
  await getButton(page, 'Send note').click();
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
