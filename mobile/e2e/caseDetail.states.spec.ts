import { randomUUID } from 'node:crypto';

import { openNewCase, pressSheetButton, waitForSheetToClose } from './support/caseDetailActions';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { createTestCase, createTestCustomer, moveTestCase } from '../../dev/testing/testData';

const caseRequestPattern = /^GET \/cases\/[0-9a-f-]{36}$/;
const statusRequestPattern = /^POST .*\/status$/;

test('content, saving, failed, conflict and offline', async ({
  page,
  phone,
  agent,
  server,
  checkScreenState,
}) => {
  await server.createProduct();
  await server.createProduct({
    sku: 'JAR150',
    ean: '012345678905',
    name: 'Steel jar 1.5 L',
    mrp: '649.00',
  });
  const { id } = await createTestCase(agent.api, {
    title: 'Mixer jar cracked on first use',
    description: 'The large jar split at the base. The customer has the bill.',
    category: 'Product quality',
    priority: 'high',
  });
  await agent.api.addCaseProduct(id, { code: '8901234567890' }, randomUUID());
  await agent.api.addCaseProduct(id, { code: 'JAR150', quantity: 2 }, randomUUID());
  await phone.signIn(agent);
  await getButton(page, /Mixer jar cracked/).click();
  await expect(page.getByText('Steel jar 1.5 L')).toBeVisible();
  await checkScreenState('case-detail/content');

  const restoreRequests = await phone.failRequests(statusRequestPattern);
  await getButton(page, 'Start work').click();
  await expect(page.getByText('Couldn’t change the status')).toBeVisible();
  await checkScreenState('case-detail/status-failed');

  restoreRequests();
  await server.runSql("UPDATE cases SET updated_at = updated_at + interval '1 second'");
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Reload')).toBeVisible();
  await checkScreenState('case-detail/conflict');

  await getButton(page, 'Reload').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await phone.setOnline(false);
  await expect(getButton(page, 'Edit')).toBeDisabled();
  await checkScreenState('case-detail/offline');

  await phone.setOnline(true);
  await phone.suspendRequests(statusRequestPattern);
  await getButton(page, 'Start work').click();
  await expect(getButton(page, 'Hold')).toBeDisabled();
  await checkScreenState('case-detail/saving');
});

test('resolving and closing', async ({ page, phone, agent, checkScreenState }) => {
  await openNewCase(phone, agent);
  await page.getByLabel('Add a note').fill('The customer will collect it on Monday.');
  await getButton(page, 'Resolve').click();
  await pressSheetButton(page, 'Resolve');
  await expect(page.getByText('Write how the case was resolved')).toBeVisible();
  await checkScreenState('case-detail/resolve-invalid');

  await pressSheetButton(page, 'Replacement given');
  await expect(page.getByRole('alert')).toBeHidden();
  await checkScreenState('case-detail/resolve');

  await pressSheetButton(page, 'Resolve');
  await getButton(page, 'Close case').click();
  await expect(getButton(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  await checkScreenState('case-detail/close-confirmation');

  await pressSheetButton(page, 'Close case');
  await waitForSheetToClose(page);
  await checkScreenState('case-detail/closed-with-draft');

  await getButton(page, 'Send note').click();
  await expect(page.getByLabel('Add a note')).toBeHidden();
  await checkScreenState('case-detail/closed');
});

test('an unsent resolution on a closed case', async ({ page, phone, agent, checkScreenState }) => {
  const { id } = await createTestCase(agent.api);
  await phone.signIn(agent);
  await getButton(page, /Mixer jar cracked/).click();
  await getButton(page, 'Resolve').click();
  await page.getByLabel('How was it resolved?').fill('Refunded ₹499 in cash.');
  await pressSheetButton(page, 'Cancel');
  await waitForSheetToClose(page);

  await moveTestCase(agent.api, id, 'closed');

  await expect(page.getByText('This case is closed')).toBeVisible();
  await expect(getButton(page, 'Save as note')).toBeVisible();
  await checkScreenState('case-detail/unsent-resolution');
});

test('follow-up', async ({ page, phone, agent, server, checkScreenState }) => {
  await createTestCase(agent.api);
  await server.runSql('UPDATE cases SET follow_up_date = current_date - 3');
  await phone.signIn(agent);
  await getButton(page, /Mixer jar cracked/).click();
  await getButton(page, /^Follow-up.*Overdue$/).click();
  await expect(getButton(page, 'Remove follow-up')).toBeInViewport({ ratio: 1 });
  await checkScreenState('case-detail/follow-up-options');

  await pressSheetButton(page, 'Pick a date');
  await expect(getButton(page, 'Next month')).toBeVisible();
  await checkScreenState('case-detail/follow-up-calendar');

  await page.getByRole('checkbox', { disabled: false }).first().click();
  await waitForSheetToClose(page);
  await checkScreenState('case-detail/follow-up-due');
});

test('only the list row is cached', async ({
  page,
  phone,
  agent,
  colleague,
  server,
  checkScreenState,
}) => {
  await createTestCase(colleague.api);
  await phone.signIn(agent);
  const restoreRequests = await phone.failRequests(caseRequestPattern);
  const resumeRequests = await phone.suspendRequests(caseRequestPattern);
  await getButton(page, /Mixer jar cracked/).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await checkScreenState('case-detail/loading');

  await resumeRequests();
  await expect(page.getByText('Couldn’t load the rest of this case')).toBeVisible();
  await checkScreenState('case-detail/load-failed');

  await phone.setOnline(false);
  await expect(page.getByText(/^The rest of this case will load/)).toBeVisible();
  await checkScreenState('case-detail/offline-row-only');

  restoreRequests();
  await server.runSql('DELETE FROM cases');
  await phone.setOnline(true);
  await expect(page.getByText('Case not found')).toBeVisible();
  await checkScreenState('case-detail/not-found');
});

test('not permitted, with the longest values', async ({
  page,
  phone,
  agent,
  colleague,
  checkScreenState,
}) => {
  const customer = await createTestCustomer(colleague.api, {
    name: 'Venkata Lakshmi Narasimha '.repeat(4).slice(0, 80),
  });
  const { id } = await createTestCase(colleague.api, {
    customer_id: customer.id,
    title: 'Refrigerator delivered with a dented door '.repeat(3).slice(0, 120),
    category: 'Delivery and installation '.repeat(3).slice(0, 60),
    description: 'The door has a dent and does not seal. '.repeat(52).slice(0, 2000),
  });
  await colleague.api.addCaseProduct(
    id,
    { code: 'W'.repeat(20), quantity: 99, allow_unknown_product: true },
    randomUUID(),
  );
  await phone.signIn(agent);
  await getButton(page, /Refrigerator delivered/).click();
  await expect(page.getByText('Only Rohit Verma or a manager can edit this case')).toBeVisible();
  await checkScreenState('case-detail/longest-values');

  await page.getByText('× 99').scrollIntoViewIfNeeded();
  await checkScreenState('case-detail/not-permitted');
});
