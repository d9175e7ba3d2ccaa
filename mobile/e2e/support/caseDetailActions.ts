import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './locators';
import type { Phone } from './Phone';
import { createTestCase } from '../../../dev/testing/testData';
import type { TestStaff } from '../../../dev/testing/testServer';

export async function openNewCase(phone: Phone, staff: TestStaff): Promise<void> {
  const { title } = await createTestCase(staff.api);
  await phone.signIn(staff);
  await phone.page.getByRole('button', { name: title }).click();
}

export function pressSheetButton(page: Page, name: string): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name }).click();
}

export function waitForSheetToClose(page: Page): Promise<void> {
  return expect(page.getByRole('dialog')).toBeHidden();
}

export async function enterProductCode(page: Page, code: string, quantity = '1'): Promise<void> {
  await getButton(page, 'Enter code').click();
  await expect(page.getByLabel('Barcode or SKU')).toBeFocused();
  await page.getByLabel('Barcode or SKU').fill(code);
  await page.getByRole('textbox', { name: 'Quantity' }).fill(quantity);
  await pressSheetButton(page, 'Add product');
}

/** Locates the quantity of each product row. */
export function getQuantities(page: Page): Locator {
  return page.getByRole('status', { name: /^Quantity of / });
}
