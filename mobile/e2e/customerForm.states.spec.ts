import { expect, test } from './support/fixtures';
import {
  longestCustomerFields,
  openCustomerProfile,
  searchMobileNumber,
} from './support/formActions';
import { getButton, getField } from './support/locators';
import { createTestCustomer } from '../../dev/testing/testData';

test.beforeEach(({ phone, agent }) => phone.signIn(agent));

test.describe('new customer', () => {
  test.beforeEach(async ({ page }) => {
    await searchMobileNumber(page, '9876543210');
    await getButton(page, 'Create customer with this number').click();
  });

  test('empty', async ({ page, checkScreenState }) => {
    await expect(getField(page, 'Name')).toBeFocused();
    await checkScreenState('customer-form/empty');
  });

  test('invalid fields', async ({ page, checkScreenState }) => {
    await getField(page, 'Name').fill('Asha Rao');
    await getField(page, 'Mobile number').fill('12345');
    await getField(page, 'Loyalty ID').fill('2'.repeat(41));
    await getButton(page, 'Save customer').click();
    await expect(page.getByRole('alert')).toHaveCount(2);
    await checkScreenState('customer-form/invalid');
  });

  test('duplicate', async ({ page, colleague, checkScreenState }) => {
    await createTestCustomer(colleague.api, { mobile: '9876543210' });
    await getField(page, 'Name').fill('Asha Rao');
    await getButton(page, 'Save customer').click();
    await expect(page.getByText('Customer already exists')).toBeVisible();
    await checkScreenState('customer-form/duplicate');
  });

  test('offline', async ({ page, phone, checkScreenState }) => {
    await phone.setOnline(false);
    await expect(getButton(page, 'Save customer')).toBeDisabled();
    await checkScreenState('customer-form/offline');
  });
});

test('conflict with the longest values', async ({ page, agent, colleague, checkScreenState }) => {
  const customer = await createTestCustomer(agent.api, longestCustomerFields);
  await openCustomerProfile(page, customer);
  await getButton(page, 'Edit').click();
  await getField(page, 'City').fill('Mysuru');
  await colleague.api.updateCustomer(customer.id, {
    city: 'Pune',
    updated_at: customer.updated_at,
  });
  await getButton(page, 'Save customer').click();
  await expect(getButton(page, 'Reload')).toBeVisible();
  await checkScreenState('customer-form/conflict');
});
