import type { Page } from '@playwright/test';

import { createLongestCase, createSampleCases, longestName } from './support/caseListSamples';
import { expect, test } from './support/fixtures';
import { createNumberedCases } from '../../dev/testing/caseListData';
import { createTestCase } from '../../dev/testing/testData';

const listRequest = /^GET \/cases\?/;
const nextPageRequest = /^GET \/cases\?.*cursor=[^&]/;

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

const scrollToEnd = (page: Page) =>
  page.getByRole('group', { name: 'Open cases' }).evaluate((list) => {
    list.scrollTop = list.scrollHeight;
  });

test('loading, then empty', async ({ page, phone, manager, checkScreenState }) => {
  const resumeRequests = await phone.suspendRequests(listRequest);
  await phone.signIn(manager);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await checkScreenState('case-list/loading');

  await resumeRequests();
  await phone.restartApp();
  await expect(page.getByText('No open cases for this store.')).toBeVisible();
  await checkScreenState('case-list/empty');

  await page.getByRole('tab', { name: 'My Cases' }).click();
  await expect(page.getByText('No open cases assigned to you.')).toBeVisible();
  await checkScreenState('case-list/my-cases-empty');
});

test('failed, then offline without cache', async ({ page, phone, agent, checkScreenState }) => {
  await phone.failRequests(listRequest);
  await phone.signIn(agent);
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await checkScreenState('case-list/error');

  await phone.setOnline(false);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await checkScreenState('case-list/offline-without-cache');
});

test('content, then a failed refresh', async ({
  page,
  phone,
  server,
  agent,
  manager,
  checkScreenState,
}) => {
  await createSampleCases(server, manager, agent);
  await phone.signIn(manager);
  await expect(page.getByText('Mixer jar cracked on first use')).toBeVisible();
  await checkScreenState('case-list/content');

  await phone.failRequests(listRequest);
  await createTestCase(agent.api);
  await expect(page.getByText('Couldn’t refresh')).toBeVisible();
  await checkScreenState('case-list/refresh-error');
});

test('filters', async ({ page, phone, server, agent, checkScreenState }) => {
  await createSampleCases(server, agent);
  await phone.signIn(agent);
  await page.getByRole('tab', { name: 'My Cases' }).click();
  await pressButton(page, /^Filter/);
  for (const name of ['Complaint', 'Last 7 days'])
    await page.getByRole('checkbox', { name }).check();
  await checkScreenState('case-list/filter-sheet');

  await pressButton(page, 'Show cases');
  await phone.setOnline(false);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', { name: 'New case' })).toBeDisabled();
  await checkScreenState('case-list/filtered-offline');

  await phone.setOnline(true);
  await pressButton(page, /^Filter/);
  await page.getByRole('checkbox', { name: 'On hold' }).check();
  await pressButton(page, 'Show cases');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('No matching cases')).toBeVisible();
  await checkScreenState('case-list/no-match');
});

test('calendar range', async ({ page, phone, agent, checkScreenState }) => {
  await phone.signIn(agent);
  await pressButton(page, /^Filter/);
  await page.getByRole('checkbox', { name: 'Last 7 days' }).check();
  await pressButton(page, /^From/);
  for (let month = 0; month < 13; month += 1) await pressButton(page, 'Previous month');
  await page.getByRole('checkbox', { name: /^16 / }).check();
  await checkScreenState('case-list/calendar');

  await pressButton(page, 'Done');
  await expect(page.getByText('Choose a range of 366 days or fewer')).toBeVisible();
  await checkScreenState('case-list/range-too-long');
});

test('longest values and search', async ({
  page,
  phone,
  server,
  store,
  agent,
  checkScreenState,
}) => {
  const assignee = await server.createStaff(store, longestName);
  await createNumberedCases(assignee.api, 30);
  await createSampleCases(server, agent);
  await createLongestCase(server, assignee);
  await phone.signIn(agent);
  await expect(page.getByText(longestName)).toBeVisible();
  await checkScreenState('case-list/longest-values');

  await phone.suspendRequests(/q=mixer/);
  await pressButton(page, 'Search this list');
  await page.getByLabel('Search cases').fill('mixer');
  await expect(page.getByText('Checking older cases…')).toBeVisible();
  await checkScreenState('case-list/search');

  await page.getByLabel('Search cases').fill('sofa');
  await expect(page.getByText('No matching cases')).toBeVisible();
  await checkScreenState('case-list/search-no-match');

  await phone.setOnline(false);
  await page.getByLabel('Search cases').fill('kurta');
  await expect(page.getByText('Exchange kurta for size L')).toBeVisible();
  await checkScreenState('case-list/search-offline');
});

test('next page', async ({ page, phone, agent, colleague, checkScreenState }) => {
  await createNumberedCases(colleague.api, 31);
  await phone.failRequests(nextPageRequest);
  await phone.signIn(agent);
  await expect(async () => {
    await scrollToEnd(page);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await checkScreenState('case-list/next-page-error');

  await phone.suspendRequests(nextPageRequest);
  await pressButton(page, 'Retry');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await scrollToEnd(page);
  await checkScreenState('case-list/next-page-loading');
});
