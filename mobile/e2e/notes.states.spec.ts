import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { openNewCase } from './support/caseDetailActions';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import {
  attachBill,
  attachPhoto,
  billFile,
  createNumberedNotes,
  getNoteInput,
  openOnlyCase,
  scrollToTimelineEnd,
  sendNote,
} from './support/noteActions';
import { createTestCase, moveTestCase } from '../../dev/testing/testData';

const longestBody = 'The jar split at the base on first use. '.repeat(50).replace(/ $/, '!');

const scrollToNotes = (page: Page) =>
  page.getByRole('heading', { name: 'Notes' }).evaluate((heading) => heading.scrollIntoView());

async function openUploadQueue(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Waiting to send/).click();
}

test('timeline entries', async ({ page, phone, agent, colleague, manager, checkScreenState }) => {
  const { id } = await createTestCase(colleague.api);
  const attachments = [{ file_name: 'Warranty card.jpg', mime: 'image/jpeg', size_bytes: 840_000 }];
  await colleague.api.createNote(
    id,
    { body: 'Within the return window.', attachments },
    randomUUID(),
  );
  await colleague.api.createNote(id, { call_outcome: 'no_answer' }, randomUUID());
  const { updated_at } = await moveTestCase(colleague.api, id, 'in_progress');
  await manager.api.updateCase(id, { updated_at, assignee_id: agent.profile.id });
  await openOnlyCase(phone, agent);
  await getButton(page, 'Warranty card.jpg, Pending').click();
  await expect(page.getByText('This file isn’t uploaded')).toBeInViewport();
  await checkScreenState('notes/unavailable-file');
  await getButton(page, 'Close').click();

  await attachPhoto(page);
  await attachBill(phone);
  await sendNote(page, 'Replacement jar is in the back room, rack 4.');
  await expect(getButton(page, /, Uploaded$/)).toHaveCount(2);
  await checkScreenState('notes/content');
});

test('upload states', async ({ page, phone, agent, checkScreenState }) => {
  await openNewCase(phone, agent);
  await expect(page.getByText(/^No notes yet/)).toBeVisible();
  await checkScreenState('notes/empty');

  await phone.setOnline(false);
  await attachPhoto(page);
  await attachBill(phone);
  await sendNote(page, 'Replacement jar is in the back room, rack 4.');
  await expect(getButton(page, /, Pending$/)).toHaveCount(2);
  await scrollToNotes(page);
  await checkScreenState('notes/pending');

  await phone.failRequests(/^POST \/notes\//);
  await phone.setOnline(true);
  await expect(getButton(page, /, Retry$/)).toHaveCount(2);
  await scrollToNotes(page);
  await checkScreenState('notes/retry');

  await phone.suspendRequests(/^POST \/notes\//);
  await phone.setOnline(false);
  await expect(getButton(page, /, Pending$/)).toHaveCount(2);
  await phone.setOnline(true);
  await expect(getButton(page, /, Uploading$/)).toHaveCount(2);
  await checkScreenState('notes/uploading');
});

test('longest note and input errors', async ({ page, phone, agent, checkScreenState }) => {
  await openNewCase(phone, agent);
  for (let count = 0; count < 4; count += 1) await attachPhoto(page);
  await phone.pickFiles(getButton(page, 'Choose file'), [
    { ...billFile, name: `${'Invoice'.repeat(35)}.pdf` },
    billFile,
  ]);
  await expect(page.getByText(/wasn’t attached/)).toBeVisible();
  await checkScreenState('notes/sixth-file');

  await getNoteInput(page).fill(`${longestBody}!!`);
  await expect(page.getByText(/Remove 2 characters/)).toBeVisible();
  await checkScreenState('notes/too-long');

  await sendNote(page, longestBody);
  await expect(getButton(page, /, Uploaded$/)).toHaveCount(5);
  await scrollToTimelineEnd(page);
  await checkScreenState('notes/longest');
});

test('failure to load more', async ({ page, phone, server, store, checkScreenState }) => {
  const author = await server.createStaff(store, 'Venkatanarasimha '.repeat(5).slice(0, 80));
  await createNumberedNotes(author, (await createTestCase(author.api)).id, 31);
  await phone.failRequests(/^GET \/cases\/.*\/notes/);
  await openOnlyCase(phone, await server.createStaff(store, 'Kavya Iyer'));
  await expect(async () => {
    await scrollToTimelineEnd(page);
    await expect(page.getByText('Couldn’t load more')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await checkScreenState('notes/load-more-failed');
});

test('waiting to send', async ({ page, phone, server, agent, checkScreenState }) => {
  await openNewCase(phone, agent);
  await phone.setOnline(false);
  await attachPhoto(page);
  await attachBill(phone);
  await sendNote(page, 'Replacement jar is in the back room, rack 4.');
  await getButton(page, 'Back').click();
  await openUploadQueue(page);
  await expect(getButton(page, 'Open case C-000001')).toBeVisible();
  await checkScreenState('upload-queue/pending');

  const otherStore = await server.createStore();
  await server.runSql('UPDATE staff_profiles SET store_id = $1', [otherStore.id]);
  await phone.setOnline(true);
  await phone.restartApp();
  await expect(page.getByText('No open cases for this store.')).toBeVisible();
  await openUploadQueue(page);
  await expect(page.getByText('This note wasn’t sent')).toBeVisible();
  await checkScreenState('upload-queue/refused');

  await getButton(page, 'Share').click();
  await expect(getButton(page, billFile.name)).toBeInViewport({ ratio: 1 });
  await checkScreenState('upload-queue/share');
  await getButton(page, 'Close').click();

  await getButton(page, 'Discard').click();
  await expect(getButton(page, 'Keep')).toBeInViewport({ ratio: 1 });
  await checkScreenState('upload-queue/discard');

  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await checkScreenState('upload-queue/empty');
});

test('drafts', async ({ page, phone, agent, checkScreenState }) => {
  const { customer } = await createTestCase(agent.api);
  await openOnlyCase(phone, agent);
  await attachPhoto(page);
  await attachBill(phone);
  await getNoteInput(page).fill('The crack runs along the base.');
  await getButton(page, 'Resolve').click();
  await page.getByRole('textbox', { name: 'How was it resolved?' }).fill(longestBody);
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Search' }).click();
  const mobileInput = page.getByRole('textbox', { name: 'Mobile number' });
  await mobileInput.fill(customer.mobile);
  await getButton(page, 'New Case').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Kettle does not heat');
  await page.getByRole('radio', { name: 'High' }).click();
  await getButton(page, 'Close').click();
  await mobileInput.fill('6123456780');
  await getButton(page, 'Create customer with this number').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Imran Sheikh');

  await phone.restartApp();
  await openUploadQueue(page);
  await expect(getButton(page, /^Open draft/)).toHaveCount(4);
  await checkScreenState('upload-queue/drafts');

  const lastDiscardButton = getButton(page, /^Discard draft: New customer/);
  await lastDiscardButton.scrollIntoViewIfNeeded();
  await checkScreenState('upload-queue/form-drafts');

  await lastDiscardButton.click();
  await expect(getButton(page, 'Keep')).toBeInViewport({ ratio: 1 });
  await checkScreenState('upload-queue/discard-draft');
});
