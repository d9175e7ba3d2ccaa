import { expect, test } from './support/fixtures';
import {
  longestCaseTitle,
  longestCustomerFields,
  openCustomerProfile,
} from './support/formActions';
import { getButton } from './support/locators';
import { createTestCase, createTestCustomer, moveTestCase } from '../../dev/testing/testData';

test.beforeEach(({ phone, agent }) => phone.signIn(agent));

test('open and past cases', async ({ page, phone, agent, checkScreenState }) => {
  const customer = await createTestCustomer(agent.api, {
    mobile: '9876543210',
    email: 'asha.rao@example.com',
    city: 'Bengaluru',
    loyalty_id: 'LY-204871',
  });
  for (const title of ['Wrong price on shelf', 'Gift wrap for bulk order']) {
    const { id } = await createTestCase(agent.api, { customer_id: customer.id, title });
    await moveTestCase(agent.api, id, 'closed');
  }
  await createTestCase(agent.api, { customer_id: customer.id, priority: 'high' });
  await openCustomerProfile(page, customer);
  await expect(page.getByRole('button', { name: /Gift wrap|Mixer jar/ })).toHaveCount(2);
  await checkScreenState('customer-profile/content');

  await phone.setOnline(false);
  await expect(getButton(page, 'New Case')).toBeDisabled();
  await checkScreenState('customer-profile/offline');
});

test('no details and no cases', async ({ page, agent, checkScreenState }) => {
  await openCustomerProfile(page, await createTestCustomer(agent.api));
  await expect(page.getByText(/No (open|past) cases at this store/)).toHaveCount(2);
  await checkScreenState('customer-profile/empty');
});

test('longest values', async ({ page, agent, checkScreenState }) => {
  const customer = await createTestCustomer(agent.api, longestCustomerFields);
  const { id } = await createTestCase(agent.api, {
    customer_id: customer.id,
    title: longestCaseTitle,
  });
  await moveTestCase(agent.api, id, 'closed');
  await openCustomerProfile(page, customer);
  await expect(page.getByRole('group', { name: 'Past cases: 1' })).toBeVisible();
  await checkScreenState('customer-profile/longest');

  await page.getByRole('button', { name: 'Mixer grinder' }).scrollIntoViewIfNeeded();
  await checkScreenState('customer-profile/longest-past-case');
});

test('cases loading', async ({ page, phone, agent, checkScreenState }) => {
  await phone.suspendRequests(/^GET \/(cases|customers\/)/);
  await openCustomerProfile(page, await createTestCustomer(agent.api));
  await expect(page.getByRole('progressbar')).toHaveCount(2);
  await checkScreenState('customer-profile/loading');
});

test('requests failed', async ({ page, phone, agent, checkScreenState }) => {
  await phone.failRequests(/^GET \/(cases|customers\/)/);
  await openCustomerProfile(page, await createTestCustomer(agent.api));
  await expect(page.getByRole('alert').filter({ hasText: 'Couldn’t load this' })).toHaveCount(2);
  await checkScreenState('customer-profile/failed');
});

test('offline with only a list row cached', async ({
  page,
  phone,
  colleague,
  checkScreenState,
}) => {
  const { customer, title } = await createTestCase(colleague.api);
  await expect(page.getByRole('button', { name: title })).toBeVisible();
  await phone.setOnline(false);
  await openCustomerProfile(page, customer);
  await expect(page.getByText('Their other details will load')).toBeVisible();
  await checkScreenState('customer-profile/offline-contact-only');
});
