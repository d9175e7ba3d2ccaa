import { expect, test } from './support/fixtures';
import { longestCustomerFields, searchCaseNumber, searchMobileNumber } from './support/formActions';
import { getButton } from './support/locators';
import { createTestCustomer } from '../../dev/testing/testData';

test.beforeEach(({ phone, agent }) => phone.signIn(agent));

test('customer search with no result', async ({ page, checkScreenState }) => {
  await searchMobileNumber(page, '');
  await checkScreenState('search/customer-prompt');

  await searchMobileNumber(page, '12345');
  await expect(page.getByRole('alert')).toBeVisible();
  await checkScreenState('search/customer-invalid');

  await searchMobileNumber(page, '98765 43210');
  await expect(getButton(page, 'Create customer with this number')).toBeVisible();
  await checkScreenState('search/customer-no-match');
});

test('search in progress', async ({ page, phone, checkScreenState }) => {
  await phone.suspendRequests(/^GET \/customers/);
  await searchMobileNumber(page, '+91 98765 43210');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await checkScreenState('search/customer-loading');
});

test('customer match', async ({ page, agent, checkScreenState }) => {
  const customer = await createTestCustomer(agent.api, longestCustomerFields);
  await searchMobileNumber(page, customer.mobile);
  await expect(getButton(page, 'View profile')).toBeVisible();
  await checkScreenState('search/customer-match');
});

test('case search with no result', async ({ page, checkScreenState }) => {
  await searchCaseNumber(page, 'C-999999');
  await expect(page.getByText('No case with that ID')).toBeVisible();
  await checkScreenState('search/case-no-match');

  await getButton(page, 'Clear').click();
  await checkScreenState('search/case-prompt');

  await searchCaseNumber(page, 'mixer');
  await expect(page.getByRole('alert')).toBeVisible();
  await checkScreenState('search/case-invalid');
});

test('failed search', async ({ page, phone, checkScreenState }) => {
  await phone.failRequests(/^GET \/customers/);
  await searchMobileNumber(page, '9876543210');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await checkScreenState('search/failed');
});

test('offline search', async ({ page, phone, checkScreenState }) => {
  await phone.setOnline(false);
  await searchMobileNumber(page, '9876543210');
  await expect(page.getByText('Not saved on this phone')).toBeVisible();
  await checkScreenState('search/offline');
});
