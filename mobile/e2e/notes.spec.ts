import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { sendPhoto } from './support/cameraActions';
import { openNewCase } from './support/caseDetailActions';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import {
  attachBill,
  billFile,
  createNumberedNotes,
  getNoteInput,
  openOnlyCase,
  scrollToTimelineEnd,
  sendNote,
} from './support/noteActions';
import { createTestCase } from '../../dev/testing/testData';

test('acceptance 10: a camera photo shows a thumbnail marked uploaded', async ({
  page,
  phone,
  agent,
}) => {
  await openNewCase(phone, agent);
  const tile = await sendPhoto(page);
  // After a restart only the server's thumbnail can fill the tile.
  await phone.restartApp();
  await getButton(page, /C-000001/).click();
  await expect
    .poll(() => tile.locator('img').evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});

test('acceptance 10: an offline note survives a restart and uploads after reconnecting', async ({
  page,
  phone,
  agent,
}) => {
  await openNewCase(phone, agent);
  await getNoteInput(page).fill('The jar split at the base.');
  await phone.setOnline(false);
  const pendingTile = await sendPhoto(page, 'Pending');

  await phone.restartApp();
  await getButton(page, /C-000001/).click();
  await expect(pendingTile).toBeVisible();

  await phone.setOnline(true);
  await expect(getButton(page, /^Photo-.*, Uploaded$/)).toBeVisible();
  expect((await agent.api.getCaseByNumber('C-000001')).notes).toMatchObject([
    { body: 'The jar split at the base.', attachments: [{ upload_state: 'uploaded' }] },
  ]);
});

test('a file downloads with its name and its bytes', async ({ page, phone, agent }) => {
  await openNewCase(phone, agent);
  await attachBill(phone);
  await getButton(page, 'Send note').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'बिल 50%.pdf, Uploaded').click(),
  ]);
  expect(await phone.getDeviceEvents('sharedFile')).toEqual(['बिल 50%.pdf']);
  expect(billFile.buffer.equals(await readFile(await download.path()))).toBe(true);
});

test('a template becomes a note', async ({ page, phone, agent }) => {
  await openNewCase(phone, agent);
  await getNoteInput(page).click();
  await getButton(page, 'Asked for the bill').click();
  await getButton(page, 'Send note').click();
  await expect
    .poll(async () => (await agent.api.getCaseByNumber('C-000001')).notes)
    .toMatchObject([{ body: 'Asked the customer to bring the bill.' }]);
});

test('a note sent from the end of a long timeline is scrolled into view', async ({
  page,
  phone,
  agent,
}) => {
  await createNumberedNotes(agent, (await createTestCase(agent.api)).id, 65);
  await openOnlyCase(phone, agent);
  await expect(async () => {
    await scrollToTimelineEnd(page);
    expect(await page.getByText('Case created').isVisible()).toBe(true);
  }).toPass();
  await sendNote(page, 'Checked the bill.');
  await expect(page.getByTestId('case-timeline').getByText('Checked the bill.')).toBeInViewport();
});

test('a colleague’s note does not move the case summary', async ({
  page,
  phone,
  agent,
  colleague,
}) => {
  const { id, title } = await createTestCase(agent.api);
  await createNumberedNotes(agent, id, 10);
  await openOnlyCase(phone, agent);
  await expect(page.getByText('Note 10')).toBeVisible();
  const heading = page.getByRole('heading', { name: title });
  const expectedBox = await heading.boundingBox();
  await colleague.api.createNote(id, { body: 'The jar is in stock.' }, randomUUID());
  await expect(page.getByText('The jar is in stock.')).toBeVisible();
  expect(await heading.boundingBox()).toEqual(expectedBox);
});
