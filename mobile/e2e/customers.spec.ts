import { expect, test } from './support/fixtures';
import { openCustomerProfile, searchMobileNumber } from './support/formActions';
import { getButton, getField } from './support/locators';
import { createTestCase, createTestCustomer, moveTestCase } from '../../dev/testing/testData';

test('a new customer’s complaint is in both lists after a restart', async ({
  page,
  phone,
  agent,
}) => {
  await phone.signIn(agent);

  await searchMobileNumber(page, '9876543210');
  await getButton(page, 'Create customer with this number').click();
  await getField(page, 'Name').fill('Asha Rao');
  await getButton(page, 'Save customer').click();
  await expect(page.getByRole('heading', { name: 'Asha Rao' })).toBeVisible();
  await getButton(page, 'New Case').click();
  await getField(page, 'Title').fill('Mixer jar cracked');
  await getButton(page, 'Save case').click();
  await expect(page.getByRole('heading', { name: /^C-\d{6}$/ })).toBeVisible();
  await phone.restartApp();

  for (const name of ['Store Cases', 'My Cases']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('button', { name: /Complaint.*Mixer jar cracked/ })).toBeVisible();
  }
});

test('a duplicate mobile number links to its customer', async ({ page, phone, agent }) => {
  await createTestCustomer(agent.api, { name: 'Imran Sheikh', mobile: '9876543210' });
  await phone.signIn(agent);
  await searchMobileNumber(page, '9876543211');
  await getButton(page, 'Create customer with this number').click();
  await getField(page, 'Name').fill('Asha Rao');
  await getField(page, 'Mobile number').fill('+91 98765 43210');

  await getButton(page, 'Save customer').click();
  await getButton(page, 'View customer').click();

  await expect(page.getByRole('heading', { name: 'Imran Sheikh' })).toBeVisible();
});

test('an email that only the server refuses gets an inline error', async ({
  page,
  phone,
  agent,
}) => {
  await phone.signIn(agent);
  await openCustomerProfile(page, await createTestCustomer(agent.api));
  await getButton(page, 'Edit').click();
  await getField(page, 'Email').fill('asha,rao@example.com');

  await getButton(page, 'Save customer').click();

  await expect(page.getByRole('alert')).toContainText('Enter a valid email address');
  await expect(getField(page, 'Email')).toBeFocused();
});

test('the profile counts and lists only this store’s cases', async ({
  page,
  phone,
  server,
  agent,
}) => {
  const customer = await createTestCustomer(agent.api);
  const otherAgent = await server.createStaff(
    await server.createStore({ code: 'PUN01' }),
    'Neha Joshi',
  );
  for (const [{ api }, title] of [
    [agent, 'Gift wrap'],
    [otherAgent, 'Wrong price'],
  ] as const) {
    await createTestCase(api, { customer_id: customer.id });
    const pastCase = await createTestCase(api, { customer_id: customer.id, title });
    await moveTestCase(api, pastCase.id, 'closed');
  }
  await phone.signIn(agent);

  await openCustomerProfile(page, customer);

  await expect(page.getByRole('group', { name: 'Open here: 1' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Past cases: 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Gift wrap' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Wrong price' })).toBeHidden();
});

test('scrolling the profile passes every open case and reaches the oldest past case', async ({
  page,
  phone,
  agent,
}) => {
  const customer = await createTestCustomer(agent.api);
  for (let index = 0; index <= 30; index += 1) {
    await createTestCase(agent.api, { customer_id: customer.id });
    const pastCase = await createTestCase(agent.api, {
      customer_id: customer.id,
      title: `Past case ${index}`,
    });
    await moveTestCase(agent.api, pastCase.id, 'closed');
  }
  await phone.signIn(agent);
  await openCustomerProfile(page, customer);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await page.getByRole('button', { name: 'Past case 0' }).isVisible()).toBe(true);
  }).toPass({ timeout: 60_000 });
});
