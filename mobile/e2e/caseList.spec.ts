import type { Page } from '@playwright/test';

import { createSampleCases } from './support/caseListSamples';
import { expect, test } from './support/fixtures';
import { createNumberedCases } from '../../dev/testing/caseListData';
import { createTestCase } from '../../dev/testing/testData';

const getRows = (page: Page) => page.getByRole('button', { name: /C-\d{6}/ });

const getRow = (page: Page, title: string) =>
  getRows(page).filter({ has: page.getByText(title, { exact: true }) });

async function scrollUntilVisible(page: Page, title: string): Promise<void> {
  await getRows(page).first().waitFor();
  await page.getByRole('group', { name: 'Open cases' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(getRow(page, title)).toBeAttached({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await getRow(page, title).scrollIntoViewIfNeeded();
}

test('the first screen shows four whole rows', async ({ page, phone, server, agent }) => {
  await createSampleCases(server, agent);

  await phone.signIn(agent);

  await expect(getRow(page, 'Charged twice at billing counter')).toBeInViewport({ ratio: 1 });
});

test('acceptance 6: type = Request in My Cases shows one row and an active chip', async ({
  page,
  phone,
  agent,
}) => {
  await createNumberedCases(agent.api, 2, { type: 'complaint' });
  await createTestCase(agent.api, { type: 'request', title: 'Exchange kurta' });
  await phone.signIn(agent);
  await page.getByRole('tab', { name: 'My Cases' }).click();

  await page.getByRole('button', { name: 'Filter' }).click();
  await page.getByRole('checkbox', { name: 'Request' }).click();
  await page.getByRole('button', { name: 'Show cases' }).click();

  await expect(getRows(page)).toHaveText([/Exchange kurta/]);
  await expect(page.getByRole('button', { name: 'Remove filter: Request' })).toBeVisible();
});

test('the Due chip finds due cases beyond the loaded page', async ({
  page,
  phone,
  server,
  agent,
  colleague,
}) => {
  await createSampleCases(server, colleague);
  await createNumberedCases(colleague.api, 30);
  await phone.signIn(agent);

  await page.getByRole('button', { name: 'Due 2' }).click();

  await expect(getRows(page)).toHaveText([/Due today/, /Overdue/]);
});

test('a search in Devanagari finds a case beyond the loaded page', async ({
  page,
  phone,
  agent,
  colleague,
}) => {
  await createTestCase(colleague.api, { title: 'कुर्ता बदलना है' });
  await createNumberedCases(colleague.api, 30);
  await phone.signIn(agent);

  await page.getByRole('button', { name: 'Search this list' }).click();
  await page.getByLabel('Search cases').fill('बदलना');

  await expect(getRows(page)).toHaveText([/कुर्ता बदलना है/]);
});

test('a status change on one phone appears in the list of another', async ({
  page,
  phone,
  secondPhone,
  agent,
  colleague,
}) => {
  await createTestCase(colleague.api);
  await phone.signIn(agent);
  await secondPhone.signIn(colleague);
  await expect(getRows(page)).toHaveText([/New/]);

  await getRows(secondPhone.page).click();
  await secondPhone.page.getByRole('button', { name: 'Start work' }).click();

  await expect(getRows(page)).toHaveText([/In progress/]);
});

test('a new case is visible when the list is at its top', async ({
  page,
  phone,
  agent,
  colleague,
}) => {
  await createNumberedCases(colleague.api, 12);
  await phone.signIn(agent);
  await expect(getRow(page, 'Case 12')).toBeVisible();

  await createTestCase(colleague.api, { title: 'Inserted' });

  await expect(getRow(page, 'Inserted')).toBeInViewport({ ratio: 1 });
});

test('a new case does not move a list that is scrolled down', async ({
  page,
  phone,
  agent,
  colleague,
}) => {
  const cases = await createNumberedCases(colleague.api, 40);
  await phone.signIn(agent);
  await scrollUntilVisible(page, 'Case 30');
  await getRow(page, 'Case 30').hover();
  const expectedBox = await getRow(page, 'Case 30').boundingBox();

  await createTestCase(colleague.api, { title: 'Inserted' });
  // The inserted row is off screen, so a later edit shows when the list has received it.
  for (const { id, updated_at } of cases.filter(({ title }) => title === 'Case 30')) {
    await colleague.api.updateCase(id, { updated_at, type: 'request' });
  }
  await expect(getRow(page, 'Case 30')).toContainText('Request');

  await expect.poll(() => getRow(page, 'Case 30').boundingBox()).toEqual(expectedBox);
});

test('scrolling reaches the last case of page 2', async ({ page, phone, agent, colleague }) => {
  await createNumberedCases(colleague.api, 33);
  await phone.signIn(agent);

  await scrollUntilVisible(page, 'Case 1');

  await expect(getRow(page, 'Case 1')).toBeInViewport();
});

test('pressing the selected tab scrolls to the top', async ({ page, phone, agent, colleague }) => {
  await createNumberedCases(colleague.api, 20);
  await phone.signIn(agent);
  await scrollUntilVisible(page, 'Case 10');

  await page.getByRole('tab', { name: 'Store Cases' }).click();

  await expect(getRow(page, 'Case 20')).toBeInViewport({ ratio: 1 });
});
