import { openNewCase } from './support/caseDetailActions';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

test.beforeEach(({ phone, agent }) => openNewCase(phone, agent));

test('scanning', async ({ page, checkScreenState }) => {
  await getButton(page, 'Scan').click();
  await expect(page.getByText('Hold the barcode inside the frame')).toBeVisible();
  await checkScreenState('scanner/scanning');
});

test('viewfinder with the torch on', async ({ page, checkScreenState }) => {
  await getButton(page, 'Camera').click();
  await getButton(page, 'Turn torch on').click();
  await expect(getButton(page, 'Turn torch off')).toBeVisible();
  await checkScreenState('photo-capture/viewfinder');
});

test('review', async ({ page, checkScreenState }) => {
  await getButton(page, 'Camera').click();
  await getButton(page, 'Take photo').click();
  await expect(page.getByRole('img', { name: 'The photo you took' })).toHaveJSProperty(
    'complete',
    true,
  );
  await checkScreenState('photo-capture/review');
});

/** Runs in the page. The stand-ins for the camera and the compressor both encode with this method. */
function disableImageEncoding() {
  OffscreenCanvas.prototype.convertToBlob = () => Promise.reject(new Error('simulated failure'));
}

test('failed capture', async ({ page, checkScreenState }) => {
  await getButton(page, 'Camera').click();
  await page.evaluate(disableImageEncoding);
  await getButton(page, 'Take photo').click();
  await expect(page.getByText('Couldn’t take the photo')).toBeVisible();
  await checkScreenState('photo-capture/capture-failed');
});

test('failed save', async ({ page, checkScreenState }) => {
  await getButton(page, 'Camera').click();
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Use photo')).toBeVisible();
  await page.evaluate(disableImageEncoding);
  await getButton(page, 'Use photo').click();
  await expect(page.getByText('Couldn’t add the photo')).toBeVisible();
  await checkScreenState('photo-capture/save-failed');
});

for (const { screenName, buttonName } of [
  { screenName: 'scanner', buttonName: 'Scan' },
  { screenName: 'photo-capture', buttonName: 'Camera' },
]) {
  test(`${screenName}: permission prompt and denial`, async ({ page, phone, checkScreenState }) => {
    await phone.setCameraPermission('requestable');
    await getButton(page, buttonName).click();
    await expect(page.getByText('Allow the camera', { exact: true })).toBeVisible();
    await checkScreenState(`${screenName}/requesting`);

    await phone.pressSystemButton('Deny');
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await checkScreenState(`${screenName}/denied`);
  });

  test(`${screenName}: camera failure`, async ({ page, phone, checkScreenState }) => {
    await phone.setCameraFailure(true);
    await getButton(page, buttonName).click();
    await expect(page.getByText('The camera didn’t start')).toBeVisible();
    await checkScreenState(`${screenName}/camera-failed`);
  });
}
