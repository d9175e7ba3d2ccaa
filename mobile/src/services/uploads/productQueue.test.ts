import { randomUUID } from 'node:crypto';

import { openProductQueue } from './productQueue';
import { createFakeDevice } from '../../../../dev/fakes/fakeDevice';
import { buildStore, FakeBackend } from '../../../../dev/fakes/server/FakeBackend';
import { FakeNetwork } from '../../../../dev/fakes/server/FakeNetwork';
import { createTestCase, moveTestCase } from '../../../../dev/testing/testData';

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function createTestQueue() {
  const backend = new FakeBackend();
  const network = new FakeNetwork();
  const device = createFakeDevice(network);
  const { profile } = backend.createAccount(buildStore('Indiranagar'), 'Kavya Iyer');
  const api = backend.createApi(profile, (...request) => network.sendRequest(...request));
  const { id: caseId } = await createTestCase(api);
  let session = new AbortController();

  async function restartQueue(userId = profile.id) {
    session.abort();
    session = new AbortController();
    const { signal } = session;
    const openedQueue = await openProductQueue({
      api,
      device,
      userId,
      signal,
      onProductAdded: jest.fn(),
    });
    openedQueue.setOnline(true);
    await flushPromises();
    return openedQueue;
  }

  const queue = await restartQueue();

  async function enqueueCode(code: string) {
    const product = { code, quantity: 1, allow_unknown_product: true };
    await queue.enqueueAddition(
      { idempotencyKey: randomUUID(), caseId, caseNumber: 'C-000001', product },
      jest.fn(),
    );
    await flushPromises();
  }

  const listSavedRows = async () => (await api.getCase(caseId)).products;
  return {
    api,
    caseId,
    network,
    storage: device.keyValueStorage,
    queue,
    restartQueue,
    enqueueCode,
    listSavedRows,
  };
}

test('an addition that storage refuses is neither queued nor sent', async () => {
  const { network, storage, queue, enqueueCode } = await createTestQueue();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('injected write failure'));

  await expect(enqueueCode('LID20')).rejects.toThrow('injected write failure');

  expect(queue.additions.getState()).toEqual({});
  expect(network.listRequests('addCaseProduct')).toEqual([]);
});

test('a sent addition leaves storage', async () => {
  const { storage, enqueueCode } = await createTestQueue();

  await enqueueCode('LID20');

  expect(await storage.getAllKeys()).toEqual([]);
});

test('a failed addition is sent again after its backoff', async () => {
  const { network, enqueueCode, listSavedRows } = await createTestQueue();
  const restoreRequests = network.failRequests('addCaseProduct', 'unavailable');
  await enqueueCode('LID20');
  restoreRequests();

  await jest.runOnlyPendingTimersAsync();

  expect(await listSavedRows()).toMatchObject([{ code: 'LID20' }]);
});

test('a failed addition does not block a later one', async () => {
  const { network, enqueueCode, listSavedRows } = await createTestQueue();
  const restoreRequests = network.failRequests('addCaseProduct', 'timeout');
  await enqueueCode('LID20');
  restoreRequests();

  await enqueueCode('LID21');

  expect(await listSavedRows()).toMatchObject([{ code: 'LID21' }]);
});

test('a restart after a lost response adds the product once', async () => {
  const { network, restartQueue, enqueueCode, listSavedRows } = await createTestQueue();
  const restoreResponses = network.dropResponses('addCaseProduct');
  await enqueueCode('LID20');
  restoreResponses();

  await restartQueue();

  expect(network.listRequests('addCaseProduct')).toHaveLength(2);
  expect(await listSavedRows()).toMatchObject([{ quantity: 1 }]);
});

test('a refused addition is kept with its reason and is not sent again', async () => {
  const { api, caseId, network, restartQueue, enqueueCode } = await createTestQueue();
  await moveTestCase(api, caseId, 'closed');
  await enqueueCode('LID20');

  const { additions } = await restartQueue();

  expect(Object.values(additions.getState())).toMatchObject([{ refusal: { code: 'case_closed' } }]);
  expect(network.listRequests('addCaseProduct')).toHaveLength(1);
});

test('another user’s queue does not send an addition', async () => {
  const { queue, restartQueue, enqueueCode, listSavedRows } = await createTestQueue();
  queue.setOnline(false);
  await enqueueCode('LID20');

  await restartQueue(randomUUID());

  expect(await listSavedRows()).toEqual([]);
});

test('an addition stored as version 1 opens whole', async () => {
  const { storage, restartQueue } = await createTestQueue();
  await storage.setItem(
    'users/user-1/productAdditions/key-1',
    `{"version":1,"value":{"idempotencyKey":"key-1","sequenceNumber":4,
      "caseId":"case-1","caseNumber":"C-000007",
      "product":{"code":"LID20","quantity":3,"allow_unknown_product":false},
      "refusal":{"code":"not_found","field":"code"}}}`,
  );

  const { additions } = await restartQueue('user-1');

  expect(additions.getState()).toEqual({
    'key-1': {
      idempotencyKey: 'key-1',
      sequenceNumber: 4,
      caseId: 'case-1',
      caseNumber: 'C-000007',
      product: { code: 'LID20', quantity: 3, allow_unknown_product: false },
      refusal: { code: 'not_found', field: 'code' },
    },
  });
});
