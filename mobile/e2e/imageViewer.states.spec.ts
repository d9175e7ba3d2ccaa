import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { sendPhoto, waitForViewerImage } from './support/cameraActions';
import { openNewCase } from './support/caseDetailActions';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const contentRequest = /^GET \/attachments\/.*\/content/;

test.beforeEach(({ phone, agent }) => openNewCase(phone, agent));

test('loading and loaded', async ({ page, phone, checkScreenState }) => {
  const resumeRequests = await phone.suspendRequests(contentRequest);
  await (await sendPhoto(page)).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await checkScreenState('image-viewer/loading');

  await resumeRequests();
  await waitForViewerImage(page);
  await checkScreenState('image-viewer/content');
});

test('pending image with the longest name', async ({ page, phone, checkScreenState }) => {
  const name = `${'Damaged carton '.repeat(17).slice(0, 251)}.png`;
  const buffer = await readFile(path.resolve(__dirname, '../assets/icon.png'));
  await phone.pickFiles(getButton(page, 'Choose file'), [{ name, mimeType: 'image/png', buffer }]);
  await phone.setOnline(false);
  await getButton(page, 'Send note').click();
  await getButton(page, /\.png, Pending$/).click();
  await waitForViewerImage(page);
  await checkScreenState('image-viewer/pending-longest');
});

test('failed load and failed share', async ({ page, phone, checkScreenState }) => {
  await phone.failRequests(contentRequest);
  await (await sendPhoto(page)).click();
  await expect(page.getByText('Couldn’t show this image')).toBeVisible();
  await getButton(page, 'Share').click();
  await expect(page.getByText('Couldn’t share this image')).toBeVisible();
  await checkScreenState('image-viewer/failed');
});

test('offline without a cached image', async ({ page, phone, checkScreenState }) => {
  const tile = await sendPhoto(page);
  await phone.setOnline(false);
  await tile.click();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await checkScreenState('image-viewer/offline');
});
