import { sendPhoto, waitForViewerImage } from './support/cameraActions';
import { openNewCase } from './support/caseDetailActions';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

test.beforeEach(({ phone, agent }) => openNewCase(phone, agent));

test('a permission that is denied and then allowed in the settings starts the Scanner', async ({
  page,
  phone,
}) => {
  await phone.setCameraPermission('requestable');
  await getButton(page, 'Scan').click();
  await phone.pressSystemButton('Deny');

  await getButton(page, 'Open settings').click();
  await phone.pressSystemButton('Allow');

  await expect(page.getByText('Hold the barcode inside the frame')).toBeVisible();
});

test('a photo of 1800 × 2400 reaches the server at 1500 × 2000', async ({ page }) => {
  const tile = await sendPhoto(page);

  await tile.click();

  const image = await waitForViewerImage(page);
  await expect(image).toHaveJSProperty('naturalWidth', 1500);
  await expect(image).toHaveJSProperty('naturalHeight', 2000);
});

test('typed text stays while a photo is retaken, and one photo is attached', async ({ page }) => {
  await page.getByLabel('Add a note').fill('Crack at the base');

  for (const name of ['Camera', 'Take photo', 'Retake', 'Take photo', 'Use photo']) {
    await getButton(page, name).click();
  }

  await expect(getButton(page, /^Remove Photo-/)).toHaveCount(1);
  await expect(page.getByLabel('Add a note')).toHaveValue('Crack at the base');
});
