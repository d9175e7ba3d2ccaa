import { expect, test } from './support/fixtures';
import {
  longestCaseTitle,
  longestCustomerFields,
  openEditCaseForm,
  openNewCaseForm,
  searchMobileNumber,
} from './support/formActions';
import { getButton, getField } from './support/locators';
import { createTestCase, createTestCustomer, moveTestCase } from '../../dev/testing/testData';

test.describe('new case', () => {
  test.beforeEach(({ phone, agent }) => phone.signIn(agent));

  test('no customer yet', async ({ page, checkScreenState }) => {
    await getButton(page, 'New case').click();
    await expect(getButton(page, 'Save case')).toBeVisible();
    await checkScreenState('case-form/empty');

    await getButton(page, 'Save case').click();
    await expect(page.getByRole('alert')).toHaveCount(2);
    await checkScreenState('case-form/invalid');
  });

  test('customer search', async ({ page, agent, checkScreenState }) => {
    const customer = await createTestCustomer(agent.api);
    await getButton(page, 'New case').click();
    await getField(page, 'Customer’s mobile number').fill(customer.mobile);
    await expect(getButton(page, 'Select Asha Rao')).toBeVisible();
    await checkScreenState('case-form/customer-match');

    await getField(page, 'Customer’s mobile number').fill('9876543210');
    await expect(getButton(page, 'Create customer with this number')).toBeVisible();
    await checkScreenState('case-form/customer-no-match');
  });

  test('open case hint with the longest values', async ({ page, agent, checkScreenState }) => {
    const customer = await createTestCustomer(agent.api, longestCustomerFields);
    await createTestCase(agent.api, { customer_id: customer.id, title: longestCaseTitle });
    await openNewCaseForm(page, customer);
    await getField(page, 'Description').fill(''.padEnd(2000, longestCaseTitle));
    await getField(page, 'Title').fill(longestCaseTitle);
    await getButton(page, 'Change customer').scrollIntoViewIfNeeded();
    await expect(getButton(page, 'View')).toBeVisible();
    await checkScreenState('case-form/open-case-hint');
  });
});

test.describe('filled new case', () => {
  const mobile = '9876543210';

  test.beforeEach(async ({ page, phone, agent }) => {
    await phone.signIn(agent);
    await openNewCaseForm(page, await createTestCustomer(agent.api, { mobile }));
    await getField(page, 'Title').fill('Mixer jar cracked on first use');
  });

  test('categories', async ({ page, checkScreenState }) => {
    await checkScreenState('case-form/filled');

    await getButton(page, 'Category, General').click();
    await expect(page.getByRole('radio', { name: 'Product quality' })).toBeVisible();
    await checkScreenState('case-form/categories');
  });

  test('saving', async ({ page, phone, checkScreenState }) => {
    await phone.suspendRequests(/^POST \/cases/);
    await getButton(page, 'Save case').click();
    await expect(getButton(page, 'Save case')).toHaveAttribute('aria-busy', 'true');
    await checkScreenState('case-form/saving');
  });

  test('failed save', async ({ page, phone, checkScreenState }) => {
    await phone.failRequests(/^POST \/cases/);
    await getButton(page, 'Save case').click();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await checkScreenState('case-form/failed');
  });

  test('restored draft', async ({ page, phone, checkScreenState }) => {
    await phone.restartApp();
    await searchMobileNumber(page, mobile);
    await getButton(page, 'New Case').click();
    await expect(page.getByText('Draft restored')).toBeVisible();
    await checkScreenState('case-form/restored-draft');
  });
});

test.describe('edit', () => {
  test('resolving as an agent', async ({ page, phone, agent, checkScreenState }) => {
    await phone.signIn(agent);
    await openEditCaseForm(page, await createTestCase(agent.api));
    await page.getByRole('radio', { name: 'Resolved' }).click();
    await getButton(page, 'Save case').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await page.getByText('Only a manager can reassign').scrollIntoViewIfNeeded();
    await checkScreenState('case-form/note-required');
  });

  test('reassigning and closing as a manager', async ({
    page,
    phone,
    agent,
    manager,
    checkScreenState,
  }) => {
    const { id } = await createTestCase(agent.api);
    const resolvedCase = await moveTestCase(agent.api, id, 'resolved');
    await phone.signIn(manager);
    await openEditCaseForm(page, resolvedCase);
    await getButton(page, 'Assignee, Kavya Iyer').click();
    await expect(page.getByRole('radio', { name: 'Meera Nair' })).toBeVisible();
    await checkScreenState('case-form/assignees');

    await page.getByRole('radio', { name: 'Meera Nair' }).click();
    await page.getByRole('radio', { name: 'Closed' }).click();
    await getButton(page, 'Save case').click();
    await expect(getButton(page, 'Save and close')).toBeVisible();
    await checkScreenState('case-form/closing-confirmation');
  });

  test('changed and then closed by a colleague', async ({
    page,
    phone,
    agent,
    manager,
    checkScreenState,
  }) => {
    const savedCase = await createTestCase(agent.api);
    await phone.signIn(agent);
    await openEditCaseForm(page, savedCase);
    await getField(page, 'Title').fill('Mixer lid cracked');
    await moveTestCase(manager.api, savedCase.id, 'on_hold');
    await getButton(page, 'Save case').click();
    await expect(getButton(page, 'Reload')).toBeVisible();
    await checkScreenState('case-form/conflict');

    await moveTestCase(manager.api, savedCase.id, 'closed');
    await expect(getButton(page, 'Save case')).toBeDisabled();
    await checkScreenState('case-form/closed');
  });

  test('not permitted', async ({ page, phone, agent, manager, checkScreenState }) => {
    const { id, updated_at, assignee_id } = await createTestCase(manager.api);
    const assignedCase = await manager.api.updateCase(id, {
      assignee_id: agent.profile.id,
      updated_at,
    });
    await phone.signIn(agent);
    await openEditCaseForm(page, assignedCase);
    await manager.api.updateCase(id, { assignee_id, updated_at: assignedCase.updated_at });
    await expect(page.getByText('You can’t edit this case')).toBeVisible();
    await checkScreenState('case-form/not-permitted');
  });
});
