import { openNewCase, pressSheetButton, waitForSheetToClose } from './support/caseDetailActions';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

test.beforeEach(({ phone, agent }) => openNewCase(phone, agent));

test('acceptance 12: a case that is worked to closure is final and leaves the list', async ({
  page,
}) => {
  for (const name of ['Start work', 'Hold', 'Resume work']) {
    await getButton(page, name).click();
    await expect(getButton(page, name)).toBeHidden();
  }
  await getButton(page, 'Resolve').click();
  await page.getByLabel('How was it resolved?').fill('Replaced the jar.');
  await pressSheetButton(page, 'Resolve');
  await getButton(page, 'Close case').click();
  await pressSheetButton(page, 'Close case');
  await waitForSheetToClose(page);

  await expect(page.getByText('Status: Resolved → Closed')).toBeVisible();
  await expect(getButton(page, /Reopen|Resolve|Close case|Edit/)).toHaveCount(0);
  await getButton(page, 'Back').click();
  await expect(page.getByText('No open cases for this store.')).toBeVisible();
});

test('a status change on another phone appears, and a half-typed note stays', async ({
  page,
  secondPhone,
  manager,
}) => {
  await page.getByLabel('Add a note').fill('Checked the bi');
  await secondPhone.signIn(manager);
  await getButton(secondPhone.page, /Mixer jar cracked/).click();

  await getButton(secondPhone.page, 'Hold').click();

  await expect(getButton(page, 'Resume work')).toBeVisible();
  await expect(page.getByLabel('Add a note')).toHaveValue('Checked the bi');
});

test('a follow-up is set for tomorrow in two taps', async ({ page }) => {
  await getButton(page, 'Follow-up, Not set').click();

  await pressSheetButton(page, 'Tomorrow');

  await expect(getButton(page, 'Follow-up, Tomorrow')).toBeVisible();
});

test.describe('a follow-up for today', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Follow-up, Not set').click();
    await pressSheetButton(page, 'Pick a date');
    await page.getByRole('checkbox', { disabled: false }).first().click();
    await waitForSheetToClose(page);
  });

  test('labels the row, and is counted by the Due chip and the My Cases tab', async ({ page }) => {
    await getButton(page, 'Back').click();

    await expect(getButton(page, /Mixer jar cracked/)).toContainText('Due today');
    await expect(getButton(page, 'Due 1')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'My Cases, 1 due' })).toBeVisible();
  });

  test('is no longer counted after it is removed', async ({ page }) => {
    await getButton(page, /^Follow-up.*Due today$/).click();
    await pressSheetButton(page, 'Remove follow-up');

    await getButton(page, 'Back').click();

    await expect(page.getByRole('tab', { name: 'My Cases', exact: true })).toBeVisible();
    await expect(getButton(page, /Mixer jar cracked/)).not.toContainText('Due today');
  });
});
