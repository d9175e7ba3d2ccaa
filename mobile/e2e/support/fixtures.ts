import { test as base, expect, type Page } from '@playwright/test';

import { regularDisplay } from './displays';
import { setDisplay } from './emulation';
import { collectPageProblems } from './pageProblems';
import { Phone } from './Phone';
import { auditScreenState, saveScreenshots } from './screenState';
import type { Store } from '../../../dev/server/records';
import { startTestServer, type TestServer, type TestStaff } from '../../../dev/testing/testServer';

export { expect };

export interface TestOptions {
  isSavingScreenshots: boolean;
}

interface TestFixtures {
  /** The real server, whose database is empty at the start of each test. */
  server: TestServer;
  store: Store;
  agent: TestStaff;
  colleague: TestStaff;
  manager: TestStaff;
  /** The app in `page`, freshly installed and showing Sign-in. */
  phone: Phone;
  /** The same in a browser context of its own. */
  secondPhone: Phone;
  /** Audits what `page` shows or, in the screenshots project, saves its eight variants. */
  checkScreenState: (stateName: string) => Promise<void>;
}

async function runWithPhone(page: Page, apiUrl: string, runTest: (phone: Phone) => Promise<void>) {
  const problems = collectPageProblems(page);
  const phone = new Phone(page, new URL(process.env.E2E_APP_URL ?? '').origin, apiUrl);
  await setDisplay(page, regularDisplay);
  try {
    await phone.restartApp();
    await phone.setCameraPermission('granted');
    await runTest(phone);
    await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  } finally {
    expect.soft(problems, 'problems in the page').toEqual([]);
  }
}

export const test = base.extend<TestOptions & TestFixtures, { workerServer: TestServer }>({
  isSavingScreenshots: [false, { option: true }],

  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stopServer();
    },
    { scope: 'worker' },
  ],

  server: async ({ workerServer }, provide) => {
    await workerServer.clearData();
    await provide(workerServer);
  },

  store: async ({ server }, provide) => provide(await server.createStore({ code: 'BLR01' })),

  agent: async ({ server, store }, provide) =>
    provide(await server.createStaff(store, 'Kavya Iyer')),

  colleague: async ({ server, store }, provide) =>
    provide(await server.createStaff(store, 'Rohit Verma')),

  manager: async ({ server, store }, provide) =>
    provide(await server.createStaff(store, 'Meera Nair', 'manager')),

  phone: ({ page, server }, provide) => runWithPhone(page, server.url, provide),

  secondPhone: async ({ browser, server }, provide) => {
    const context = await browser.newContext();
    try {
      await runWithPhone(await context.newPage(), server.url, provide);
    } finally {
      await context.close();
    }
  },

  checkScreenState: ({ phone, isSavingScreenshots }, provide) =>
    provide((stateName) =>
      isSavingScreenshots
        ? saveScreenshots(phone.page, stateName)
        : auditScreenState(phone.page, stateName),
    ),
});
