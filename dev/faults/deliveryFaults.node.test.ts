import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { faults, startFaultProxy } from './faultProxy';
import { startHeadlessApp, type HeadlessApp } from './headlessApp';
import { createSeededRandom } from './seededRandom';
import { createSimulatedUser, hashContent, type CaseContents } from './simulatedUser';
import type { Attachment, Note } from '../../mobile/src/domain/models';
import type { CrmApi } from '../../mobile/src/services/api/CrmApi';
import { createTestCustomer } from '../testing/testData';
import { startTestServer } from '../testing/testServer';

const seed = process.env.FAULT_SEED ?? 'tillside';
const actionCount = 500;
const drainTimeoutMs = 120_000;
const testTimeoutMs = 300_000;

const cleanupSteps: (() => unknown)[] = [];

afterEach(async () => {
  for (const runStep of cleanupSteps.splice(0).reverse()) await runStep();
});

/** Reports a reconnection repeatedly, so that the queue does not wait out its backoff. */
async function waitUntilQueueIsEmpty(app: HeadlessApp) {
  const { uploadQueue } = app.getSession();
  const deadline = Date.now() + drainTimeoutMs;
  while (Object.keys(uploadQueue.notes.getState()).length > 0 && Date.now() < deadline) {
    uploadQueue.setOnline(true);
    await setTimeout(20);
  }
  expect(uploadQueue.notes.getState()).toEqual({});
}

async function listAllNotes(api: CrmApi, caseId: string, cursor?: string): Promise<Note[]> {
  const page = await api.listNotes(caseId, cursor);
  return page.next_cursor
    ? [...page.items, ...(await listAllNotes(api, caseId, page.next_cursor))]
    : page.items;
}

async function readCaseContents(api: CrmApi, caseId: string): Promise<CaseContents> {
  async function hashAttachment(attachment: Attachment) {
    const { uri } = await api.downloadAttachment(attachment, () => undefined);
    return hashContent(await readFile(fileURLToPath(uri)));
  }

  const { title, products } = await api.getCase(caseId);
  const notes: CaseContents['notes'] = [];
  for (const { body, attachments } of await listAllNotes(api, caseId)) {
    notes.unshift({ body, fileHashes: await Promise.all(attachments.map(hashAttachment)) });
  }
  return { title, quantities: products.map(({ quantity }) => quantity), notes };
}

test(
  `${actionCount} actions over a faulty network are each stored once (seed ${seed})`,
  async () => {
    const server = await startTestServer();
    cleanupSteps.push(server.stopServer);
    const staff = await server.createStaff(await server.createStore(), 'Kavya Iyer');
    const drawFaultIndex = createSeededRandom(`${seed}/faults`);
    const uploadFaults = new Set<string | undefined>();
    let isFaulty = false;
    const proxy = await startFaultProxy(server.url, (path) => {
      // Four of the twelve indexes name a fault, so a third of the requests fail.
      const fault = isFaulty ? faults[drawFaultIndex(12)] : undefined;
      if (path.includes('/attachments')) uploadFaults.add(fault);
      return fault;
    });
    cleanupSteps.push(proxy.stopProxy);
    const app = await startHeadlessApp(server.createCrmServer(proxy.url), staff, server.directory);
    cleanupSteps.push(app.stopApp);
    const user = createSimulatedUser({
      app,
      server,
      drawInteger: createSeededRandom(`${seed}/actions`),
      customerId: (await createTestCustomer(staff.api)).id,
      productCode: (await server.createProduct()).sku,
    });

    isFaulty = true;
    for (let index = 0; index < actionCount; index += 1) await user.performAction();
    await waitUntilQueueIsEmpty(app);

    expect([...uploadFaults]).toEqual(expect.arrayContaining([...faults]));
    expect((await staff.api.countCases('store')).total).toBe(user.expectedCases.size);
    for (const [caseId, expectedCase] of user.expectedCases) {
      expect(await readCaseContents(staff.api, caseId)).toEqual(expectedCase);
    }
  },
  testTimeoutMs,
);
