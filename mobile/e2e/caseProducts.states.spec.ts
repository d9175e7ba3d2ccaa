import {
  openNewCase,
  enterProductCode,
  getQuantities,
  pressSheetButton,
  waitForSheetToClose,
} from './support/caseDetailActions';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const refrigerator = {
  sku: 'FRIDGE653LSIDEBYSIDE',
  ean: '8901234567890',
  name: 'Frost-free side-by-side refrigerator with water dispenser, 653 L',
  mrp: '123499.00',
};

test.beforeEach(async ({ phone, agent, server }) => {
  await server.createProduct(refrigerator);
  await openNewCase(phone, agent);
});

test('entering a code', async ({ page, checkScreenState }) => {
  await enterProductCode(page, '8901234567891', '99');
  await expect(page.getByText('Invalid barcode')).toBeVisible();
  await checkScreenState('case-products/code-invalid');

  await page.getByLabel('Barcode or SKU').fill('LID20');
  await pressSheetButton(page, 'Add product');
  await expect(page.getByText('Add as unknown product?')).toBeVisible();
  await checkScreenState('case-products/code-unknown');

  await page.getByLabel('Barcode or SKU').fill(refrigerator.sku);
  await expect(page.getByText('₹1,23,499.00')).toBeVisible();
  await checkScreenState('case-products/code-preview');

  await pressSheetButton(page, 'Add product');
  await waitForSheetToClose(page);
  await expect(getQuantities(page)).toHaveText(['99']);
  await checkScreenState('case-products/longest-values');
});

test('scanning, changing and removing', async ({ page, phone, checkScreenState }) => {
  const restoreRequests = await phone.failRequests(/^POST .*\/products$/);
  const resumeRequests = await phone.suspendRequests(/^POST .*\/products$/);
  await getButton(page, 'Scan').click();
  await phone.scanBarcode('4006381333931');
  await expect(page.getByText('Adding 4006381333931')).toBeInViewport();
  await checkScreenState('case-products/adding');

  await resumeRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await checkScreenState('case-products/add-failed');

  // Reconnecting ends the backoff. A click on Retry would race with the automatic retry.
  await phone.setOnline(false);
  await expect(page.getByText('It will be added when you reconnect.')).toBeVisible();
  await checkScreenState('case-products/add-offline');

  restoreRequests();
  await phone.setOnline(true);
  await expect(page.getByText('Add as unknown product?')).toBeInViewport();
  await checkScreenState('case-products/scan-unknown');

  await getButton(page, 'Add anyway').click();
  await phone.failRequests(/^PATCH .*\/products\//);
  await getButton(page, /^Increase quantity/).click();
  await page.getByText('Couldn’t change the quantity to 2').scrollIntoViewIfNeeded();
  await checkScreenState('case-products/quantity-failed');

  await getButton(page, /^Remove Unknown product/).click();
  await expect(getButton(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  await checkScreenState('case-products/remove-confirmation');
});

test('an unsaved scan in Waiting to send', async ({ page, phone, checkScreenState }) => {
  await getButton(page, 'Scan').click();
  await phone.scanBarcode('4006381333931');
  await expect(getButton(page, 'Add anyway')).toBeVisible();

  await phone.restartApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /Waiting to send/).click();

  await expect(getButton(page, 'Add anyway')).toBeVisible();
  await checkScreenState('case-products/waiting-to-send');
});
