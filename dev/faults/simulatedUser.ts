import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { HeadlessApp } from './headlessApp';
import type { DrawInteger } from './seededRandom';
import type { CrmApi } from '../../mobile/src/services/api/CrmApi';
import { getRefusalCode } from '../../mobile/src/services/api/CrmError';
import type { TestServer } from '../testing/testServer';

/** A case as the user entered it, or as the server holds it. Notes are oldest first. */
export interface CaseContents {
  title: string;
  quantities: number[];
  notes: { body: string; fileHashes: string[] }[];
}

const maxAttemptCount = 100;
const maxFileBytes = 300_000;

export function hashContent(content: Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

interface SimulatedUserOptions {
  app: HeadlessApp;
  server: TestServer;
  drawInteger: DrawInteger;
  customerId: string;
  productCode: string;
}

/** Performs random actions through `app`, and records what the server must hold afterwards. */
export function createSimulatedUser({
  app,
  server,
  drawInteger,
  customerId,
  productCode,
}: SimulatedUserOptions) {
  const expectedCases = new Map<string, CaseContents>();

  /** Presses Retry until the write succeeds. One action keeps one key, as in the screens. */
  async function retryWrite<Result>(
    write: (api: CrmApi, idempotencyKey: string) => Promise<Result>,
  ): Promise<Result> {
    const idempotencyKey = randomUUID();
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await write(app.getSession().api, idempotencyKey);
      } catch (error) {
        if (getRefusalCode(error) || attemptCount === maxAttemptCount) throw error;
      }
    }
  }

  async function createCase() {
    const title = `Case ${expectedCases.size}`;
    const { id } = await retryWrite((api, key) =>
      api.createCase({ customer_id: customerId, type: 'complaint', title }, key),
    );
    expectedCases.set(id, { title, quantities: [], notes: [] });
  }

  async function addProduct(caseId: string, expectedCase: CaseContents) {
    await retryWrite((api, key) => api.addCaseProduct(caseId, { code: productCode }, key));
    expectedCase.quantities = [(expectedCase.quantities[0] ?? 0) + 1];
  }

  async function storeFile(content: Uint8Array) {
    const { uri, ...file } = await server.createLocalFile('evidence.bin', content);
    const relativePath = randomUUID();
    await app.fileStorage.storeFile(uri, relativePath);
    return { ...file, relativePath };
  }

  async function addNote(caseId: string, expectedCase: CaseContents) {
    const body = `Note ${expectedCase.notes.length}`;
    const contents = Array.from({ length: drawInteger(3) }, () =>
      randomBytes(1 + drawInteger(maxFileBytes)),
    );
    const files = await Promise.all(contents.map(storeFile));
    await app.getSession().uploadQueue.enqueueNote({
      idempotencyKey: randomUUID(),
      caseId,
      caseNumber: '',
      body,
      files,
    });
    expectedCase.notes.push({ body, fileHashes: contents.map(hashContent) });
  }

  async function performAction() {
    // Recent cases get several notes each, which exercises their order.
    const recentCase = [...expectedCases].at(-1 - drawInteger(3));
    const percentile = drawInteger(100);
    if (!recentCase || percentile < 12) await createCase();
    else if (percentile < 20) await app.restartApp();
    else if (percentile < 45) await addProduct(...recentCase);
    else await addNote(...recentCase);
  }

  return { expectedCases, performAction };
}
