import { expect, type Page } from '@playwright/test';

import { getButton, getField } from './locators';
import type { CaseDetail, CustomerContact, NewCustomer } from '../../src/domain/models';

export const longestCustomerFields: Partial<NewCustomer> = {
  name: ''.padEnd(80, 'Venkata Narasimha Lakshmi Subramaniam '),
  email: `${''.padEnd(60, 'venkata.narasimha.')}@mail.example.com`,
  city: ''.padEnd(80, 'Thiruvananthapuram '),
  loyalty_id: 'LY'.padEnd(40, '2048719'),
};

export const longestCaseTitle = ''.padEnd(
  120,
  'Mixer grinder jar cracked at the base on first use ',
);

export async function searchMobileNumber(page: Page, text: string): Promise<void> {
  await page.getByRole('tab', { name: 'Search' }).click();
  await getField(page, 'Mobile number').fill(text);
}

export async function searchCaseNumber(page: Page, text: string): Promise<void> {
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('radio', { name: 'Case' }).click();
  await getField(page, 'Case number').fill(text);
  await getButton(page, 'Find case').click();
}

export async function openCustomerProfile(page: Page, customer: CustomerContact): Promise<void> {
  await searchMobileNumber(page, customer.mobile);
  await getButton(page, 'View profile').click();
  await expect(page.getByRole('heading', { name: customer.name })).toBeVisible();
}

export async function openNewCaseForm(page: Page, customer: CustomerContact): Promise<void> {
  await searchMobileNumber(page, customer.mobile);
  await getButton(page, 'New Case').click();
  await expect(getButton(page, 'Change customer')).toBeVisible();
}

export async function openEditCaseForm(page: Page, savedCase: CaseDetail): Promise<void> {
  await searchCaseNumber(page, savedCase.case_number);
  await getButton(page, 'Edit').click();
  await expect(getButton(page, 'Save case')).toBeVisible();
}
