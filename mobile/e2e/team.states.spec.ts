import {
  createLongestCase,
  createSampleCases,
  deactivateStaff,
  longestName,
} from './support/caseListSamples';
import { expect, test } from './support/fixtures';
import { createNumberedCases } from '../../dev/testing/caseListData';

const workloadRequest = /^GET \/staff\/workload/;
const reassignRequest = /^POST \/cases\/reassign/;

test('workload not loaded', async ({ page, phone, manager, checkScreenState }) => {
  await phone.failRequests(workloadRequest);
  await phone.signIn(manager);
  await page.getByRole('button', { name: 'Team workload' }).click();
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await checkScreenState('team/error');

  await phone.suspendRequests(workloadRequest);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await checkScreenState('team/loading');

  await phone.setOnline(false);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await checkScreenState('team/offline-without-cache');
});

test('reassignment', async ({
  page,
  phone,
  server,
  agent,
  colleague,
  manager,
  checkScreenState,
}) => {
  await createSampleCases(server, colleague);
  await createSampleCases(server, manager, agent);
  await createNumberedCases(agent.api, 5);
  await deactivateStaff(server, colleague);
  await phone.signIn(manager);
  await page.getByRole('button', { name: 'Team workload' }).click();
  await expect(page.getByText('No longer at this store')).toBeVisible();
  await checkScreenState('team/content');

  await page.getByRole('button', { name: 'Rohit Verma' }).click();
  await page.getByRole('checkbox', { name: 'Mixer jar' }).check();
  await page.getByRole('checkbox', { name: 'Loyalty points' }).check();
  await checkScreenState('team/member-selection');

  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Reassign 5 cases' }).click();
  await page.getByRole('radio', { name: 'Kavya Iyer' }).check();
  await checkScreenState('team/reassign-sheet');

  const restoreRequests = await phone.failRequests(reassignRequest);
  await page.getByRole('button', { name: 'Reassign', exact: true }).click();
  await expect(page.getByText('Couldn’t reassign')).toBeVisible();
  await checkScreenState('team/reassign-error');

  restoreRequests();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Back to team' })).toBeVisible();
  await expect(page.getByText('5 cases reassigned')).toBeHidden();
  await checkScreenState('team/member-empty');
});

test('longest values', async ({ page, phone, server, store, manager, checkScreenState }) => {
  await createLongestCase(server, await server.createStaff(store, longestName));
  await phone.signIn(manager);
  await page.getByRole('button', { name: 'Team workload' }).click();
  await expect(page.getByText('Your team')).toBeVisible();
  await checkScreenState('team/longest-values');

  await page.getByRole('button', { name: longestName }).click();
  await expect(page.getByRole('checkbox')).toBeVisible();
  await phone.setOnline(false);
  await expect(page.getByRole('status')).toContainText('Offline');
  await checkScreenState('team/member-offline');

  await phone.setOnline(true);
  await phone.suspendRequests(reassignRequest);
  await page.getByRole('checkbox').check();
  await page.getByRole('button', { name: 'Reassign 1 case' }).click();
  await page.getByRole('radio').check();
  await page.getByRole('button', { name: 'Reassign', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  await checkScreenState('team/reassign-in-progress');
});
