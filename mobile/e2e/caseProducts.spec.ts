import {
  openNewCase,
  enterProductCode,
  getQuantities,
  pressSheetButton,
} from './support/caseDetailActions';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const jar = { sku: 'JAR150', ean: '012345678905', name: 'Steel jar', mrp: '1649.00' };

test.beforeEach(async ({ phone, agent, server }) => {
  await server.createProduct(jar);
  await openNewCase(phone, agent);
});

test('acceptance 8: every code of one product increases the quantity of one row', async ({
  page,
  phone,
}) => {
  await getButton(page, 'Scan').click();
  await phone.scanBarcode('012345678905');
  await expect(getQuantities(page)).toHaveText(['1']);

  await getButton(page, 'Scan').click();
  await phone.scanBarcode('0012345678905');
  await expect(getQuantities(page)).toHaveText(['2']);

  await enterProductCode(page, 'jar150');
  await expect(getQuantities(page)).toHaveText(['3']);
  await expect(getQuantities(page)).toHaveAccessibleName(/Steel jar/);
});

test('acceptance 9: with the camera denied, "Enter manually" opens the code field', async ({
  page,
  phone,
}) => {
  await phone.setCameraPermission('denied');
  await getButton(page, 'Scan').click();
  await expect(page.getByText('Camera access is off')).toBeVisible();

  await getButton(page, 'Enter manually').click();

  await expect(page.getByLabel('Barcode or SKU')).toBeFocused();
});

test('a wrong check digit shows "Invalid barcode"', async ({ page }) => {
  await enterProductCode(page, '012345678906');

  await expect(page.getByRole('alert')).toContainText('Invalid barcode');
});

test('a scanned code that is not in the catalog is added after confirmation', async ({
  page,
  phone,
}) => {
  await getButton(page, 'Scan').click();
  await phone.scanBarcode('4006381333931');

  await getButton(page, 'Add anyway').click();

  await expect(getQuantities(page)).toHaveAccessibleName(/Unknown product 4006381333931: 1/);
});

test('taps during a slow request all reach the server', async ({ page, phone, agent }) => {
  await enterProductCode(page, jar.sku);
  const resumeRequests = await phone.suspendRequests(/^PATCH .*\/products\//);

  await getButton(page, 'Increase quantity of Steel jar').click({ clickCount: 6 });
  await resumeRequests();

  await expect
    .poll(() => agent.api.getCaseByNumber('C-000001'))
    .toMatchObject({ products: [{ quantity: 7 }] });
});

test('a wrong product is removed after confirmation', async ({ page }) => {
  await enterProductCode(page, jar.sku);

  await getButton(page, 'Remove Steel jar').click();
  await pressSheetButton(page, 'Remove');

  await expect(page.getByText(/^No products yet/)).toBeVisible();
});

test('the result of a scan is scrolled into view on a short screen', async ({ page, phone }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await getButton(page, 'Scan').evaluate((button) => button.scrollIntoView({ block: 'end' }));
  await getButton(page, 'Scan').click();

  await phone.scanBarcode('4006381333931');

  await expect(page.getByText('Add as unknown product?')).toBeInViewport({ ratio: 1 });
});
