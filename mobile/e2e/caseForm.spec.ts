import { expect, test } from './support/fixtures';
import { openEditCaseForm, openNewCaseForm } from './support/formActions';
import { getButton, getField, getVisibleText } from './support/locators';
import { createTestCase, createTestCustomer } from '../../dev/testing/testData';

test('from Store Cases, a complaint for a known customer takes three taps', async ({
  page,
  phone,
  agent,
}) => {
  const customer = await createTestCustomer(agent.api);
  await phone.signIn(agent);

  await getButton(page, 'New case').click();
  await expect(getField(page, 'Customer’s mobile number')).toBeFocused();
  await page.keyboard.type(customer.mobile);
  await getButton(page, 'Select Asha Rao').click();
  await expect(getField(page, 'Title')).toBeFocused();
  await page.keyboard.type('Kettle does not heat');
  await getButton(page, 'Save case').click();

  await expect(page.getByRole('heading', { name: 'Kettle does not heat' })).toBeVisible();
});

test('visiting the customer’s open case loses no typed text', async ({ page, phone, agent }) => {
  const openCase = await createTestCase(agent.api);
  await phone.signIn(agent);
  await openNewCaseForm(page, openCase.customer);
  await getField(page, 'Title').fill('Kettle does not heat');

  await getButton(page, 'View').click();
  await expect(page.getByRole('heading', { name: openCase.case_number })).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getField(page, 'Title')).toHaveValue('Kettle does not heat');
});

test('when two phones edit one case, a reload keeps both changes', async ({
  page,
  phone,
  secondPhone,
  agent,
  manager,
}) => {
  const savedCase = await createTestCase(agent.api);
  await Promise.all([phone.signIn(agent), secondPhone.signIn(manager)]);
  await openEditCaseForm(page, savedCase);
  await getField(page, 'Title').fill('Mixer lid cracked');
  await openEditCaseForm(secondPhone.page, savedCase);
  await secondPhone.page.getByRole('radio', { name: 'High' }).click();
  await getButton(secondPhone.page, 'Save case').click();
  await expect(getButton(secondPhone.page, 'Edit')).toBeVisible();

  await getButton(page, 'Save case').click();
  await expect(page.getByRole('alert')).toContainText(
    'This case was changed by someone else — reload.',
  );
  await getButton(page, 'Reload').click();
  await expect(page.getByRole('radio', { name: 'High' })).toBeChecked();
  await getButton(page, 'Save case').click();

  await expect(page.getByRole('heading', { name: 'Mixer lid cracked' })).toBeVisible();
  expect(await agent.api.getCase(savedCase.id)).toMatchObject({ priority: 'high' });
});

test('a lost response, a restart and more typing leave one case with all the text', async ({
  page,
  phone,
  server,
  agent,
}) => {
  const customer = await createTestCustomer(agent.api);
  const countCases = async () => (await agent.api.countCases('store')).total;
  await phone.signIn(agent);
  await openNewCaseForm(page, customer);
  await getField(page, 'Title').fill('Kettle does not heat');
  await page.route(
    `${server.url}/cases`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, 'Save case').click();
  await expect.poll(countCases).toBe(1);

  await phone.restartApp();
  await openNewCaseForm(page, customer);
  await getField(page, 'Description').fill('Bought last week.');
  await getButton(page, 'Save case').click();
  await expect(page.getByRole('heading', { name: 'Edit case' })).toBeVisible();
  await getButton(page, 'Save case').click();

  await expect(page.getByRole('heading', { name: 'Kettle does not heat' })).toBeVisible();
  await expect(getVisibleText(page, 'Bought last week.')).toBeVisible();
  expect(await countCases()).toBe(1);
});
