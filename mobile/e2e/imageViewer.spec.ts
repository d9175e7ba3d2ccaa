import type { Page } from '@playwright/test';

import { sendPhoto, waitForViewerImage } from './support/cameraActions';
import { openNewCase } from './support/caseDetailActions';
import { regularDisplay } from './support/displays';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const viewportWidth = regularDisplay.viewport.width;
const centre = { x: viewportWidth / 2, y: regularDisplay.viewport.height / 2 };

async function measureImage(page: Page) {
  const image = await waitForViewerImage(page);
  const { left, width } = await image.evaluate((element) => element.getBoundingClientRect());
  return { left, scale: width / viewportWidth };
}

/** Moves one finger for each `[startX, endX]` along the horizontal centre line. */
async function dragFingers(page: Page, fingerRanges: [number, number][]) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 20;
  for (let step = 0; step <= stepCount; step += 1) {
    const touchPoints = fingerRanges.map(([startX, endX], id) => ({
      id,
      x: startX + ((endX - startX) * step) / stepCount,
      y: centre.y,
    }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function doubleTapImage(page: Page, expectedScale: number) {
  // The gesture handler misses two taps that have no duration.
  await page.mouse.dblclick(centre.x, centre.y, { delay: 40 });
  await expect.poll(async () => (await measureImage(page)).scale).toBeCloseTo(expectedScale);
}

test.beforeEach(async ({ page, phone, agent }) => {
  await openNewCase(phone, agent);
  await (await sendPhoto(page)).click();
  await waitForViewerImage(page);
});

test('a double tap zooms in, and the next one zooms out', async ({ page }) => {
  await doubleTapImage(page, 2.5);
  await doubleTapImage(page, 1);
});

test('a pinch zooms in', async ({ page }) => {
  await dragFingers(page, [
    [165, 45],
    [225, 345],
  ]);

  await expect.poll(async () => (await measureImage(page)).scale).toBeGreaterThan(1.5);
});

test('dragging a zoomed image stops at its edge', async ({ page }) => {
  await doubleTapImage(page, 2.5);

  await dragFingers(page, [[10, 380]]);

  await expect.poll(async () => (await measureImage(page)).left).toBeCloseTo(0);
});

test('Share passes the file to the system under its name', async ({ page, phone }) => {
  await getButton(page, 'Share').click();

  await expect
    .poll(() => phone.getDeviceEvents('sharedFile'))
    .toEqual([expect.stringMatching(/^Photo-[\d-]+\.jpg$/)]);
});
