import { randomUUID } from 'node:crypto';

import { openUploadQueue } from './uploadQueue';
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
  const listeners = {
    onNoteCreated: jest.fn(),
    onAttachmentUploaded: jest.fn(),
    onAttachmentDiscarded: jest.fn(),
  };
  let session = new AbortController();

  async function restartQueue(userId = profile.id) {
    session.abort();
    session = new AbortController();
    const openedQueue = await openUploadQueue({
      api,
      device,
      userId,
      signal: session.signal,
      listeners,
    });
    openedQueue.setOnline(true);
    await flushPromises();
    return openedQueue;
  }

  const queue = await restartQueue();

  /** A file's name is also its relative path. Returns the note's key. */
  async function enqueueNote(body: string, fileNames: string[] = []) {
    const idempotencyKey = randomUUID();
    const files = fileNames.map((name) => ({
      relativePath: name,
      name,
      mime: 'image/jpeg',
      sizeBytes: 10,
    }));
    fileNames.forEach((name) => device.fileStorage.storedPaths.add(name));
    await queue.enqueueNote({ idempotencyKey, caseId, caseNumber: 'C-000001', body, files });
    await flushPromises();
    return idempotencyKey;
  }

  const listNotes = () => backend.database.cases.flatMap((record) => record.notes).reverse();
  return {
    api,
    caseId,
    userId: profile.id,
    network,
    device,
    queue,
    restartQueue,
    enqueueNote,
    listSavedBodies: () => listNotes().map((note) => note.body),
    listUploadStates: () =>
      listNotes().flatMap((note) => note.attachments.map((attachment) => attachment.upload_state)),
  };
}

test('a delivered note leaves nothing on the phone', async () => {
  const { device, enqueueNote, listUploadStates } = await createTestQueue();

  await enqueueNote('first', ['photo.jpg']);

  expect(listUploadStates()).toEqual(['uploaded']);
  expect([device.keyValueStorage.items.size, device.fileStorage.storedPaths.size]).toEqual([0, 0]);
});

test('a later note waits for an earlier one of its case that is in backoff', async () => {
  const { network, enqueueNote, listSavedBodies } = await createTestQueue();
  const stopFailing = network.failRequests('createNote', 'unavailable');
  await enqueueNote('first');
  stopFailing();

  await enqueueNote('second');
  await jest.runAllTimersAsync();

  expect(listSavedBodies()).toEqual(['first', 'second']);
});

test('a note whose response was lost is saved once', async () => {
  const { network, queue, enqueueNote, listSavedBodies } = await createTestQueue();
  const stopDropping = network.dropResponses('createNote');
  await enqueueNote('first');

  stopDropping();
  await jest.runAllTimersAsync();

  expect(listSavedBodies()).toEqual(['first']);
  expect(queue.notes.getState()).toEqual({});
});

test('failures back off', async () => {
  const { network, enqueueNote } = await createTestQueue();
  network.failRequests('createNote', 'unavailable');
  await enqueueNote('first');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(network.listRequests('createNote').length).toBeLessThanOrEqual(9);
});

test('reconnecting ends a backoff', async () => {
  const { network, queue, enqueueNote, listSavedBodies } = await createTestQueue();
  const stopFailing = network.failRequests('createNote', 'network');
  await enqueueNote('first');
  stopFailing();

  queue.setOnline(true);
  await flushPromises();

  expect(listSavedBodies()).toEqual(['first']);
});

test('a note arrives although its case was closed meanwhile', async () => {
  const { api, caseId, queue, restartQueue, enqueueNote, listUploadStates } =
    await createTestQueue();
  queue.setOnline(false);
  await enqueueNote('first', ['photo.jpg']);
  await moveTestCase(api, caseId, 'closed');

  await restartQueue();

  expect(listUploadStates()).toEqual(['uploaded']);
});

test('another user’s queue neither shows nor sends a note', async () => {
  const { queue, restartQueue, enqueueNote, listSavedBodies } = await createTestQueue();
  queue.setOnline(false);
  await enqueueNote('first');

  const otherQueue = await restartQueue(randomUUID());

  expect(otherQueue.notes.getState()).toEqual({});
  expect(listSavedBodies()).toEqual([]);
});

test('a note that could not be stored is not queued', async () => {
  const { device, queue, enqueueNote } = await createTestQueue();
  jest.spyOn(device.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));

  await expect(enqueueNote('first')).rejects.toThrow('disk is full');

  expect(queue.notes.getState()).toEqual({});
});

test('a note stored in format version 1 is sent', async () => {
  const { caseId, userId, device, restartQueue, listUploadStates } = await createTestQueue();
  device.fileStorage.storedPaths.add('files/1');
  await device.keyValueStorage.setItem(
    `users/${userId}/queuedNotes/key`,
    `{"version":1,"value":{"idempotencyKey":"key","sequenceNumber":1,"caseId":"${caseId}",
      "queuedAt":"2027-01-08T06:10:00.000Z","caseNumber":"C-000001","body":"first","files":[{
      "relativePath":"files/1","name":"a.jpg","mime":"image/jpeg","sizeBytes":1,"state":"pending"}]}}`,
  );

  await restartQueue();

  expect(listUploadStates()).toEqual(['uploaded']);
});

describe('a refused note', () => {
  async function createQueueWithRefusedNote() {
    const testQueue = await createTestQueue();
    const stopFailing = testQueue.network.failRequests('createNote', 'not_found');
    const noteKey = await testQueue.enqueueNote('refused', ['photo.jpg']);
    stopFailing();
    return { ...testQueue, noteKey };
  }

  test('keeps its reason after a restart', async () => {
    const { restartQueue, noteKey } = await createQueueWithRefusedNote();

    const queue = await restartQueue();

    expect(queue.notes.getState()[noteKey]?.refusalCode).toBe('not_found');
  });

  test('does not block the next note', async () => {
    const { enqueueNote, listSavedBodies } = await createQueueWithRefusedNote();

    await enqueueNote('second');

    expect(listSavedBodies()).toEqual(['second']);
  });

  test('can be retried', async () => {
    const { queue, noteKey, listSavedBodies } = await createQueueWithRefusedNote();

    await queue.retryNote(noteKey);
    await flushPromises();

    expect(listSavedBodies()).toEqual(['refused']);
  });

  test('can be discarded with its files', async () => {
    const { device, queue, noteKey } = await createQueueWithRefusedNote();

    await queue.discardNote(noteKey);

    expect(queue.notes.getState()).toEqual({});
    expect(device.fileStorage.storedPaths.size).toBe(0);
  });
});

describe('a file', () => {
  test('that keeps failing does not block the next note', async () => {
    const { network, enqueueNote, listSavedBodies } = await createTestQueue();
    network.failRequests('uploadAttachment', 'timeout');
    await enqueueNote('first', ['photo.jpg']);

    await enqueueNote('second');

    expect(listSavedBodies()).toEqual(['first', 'second']);
  });

  test('that is missing from the phone does not block the other files', async () => {
    const { device, queue, restartQueue, enqueueNote, listUploadStates } = await createTestQueue();
    queue.setOnline(false);
    await enqueueNote('first', ['missing.jpg', 'present.jpg']);
    device.fileStorage.deleteFile('missing.jpg');

    await restartQueue();

    expect(listUploadStates()).toEqual(['pending', 'uploaded']);
  });

  test('that is discarded offline is deleted on the server later', async () => {
    const { network, queue, restartQueue, enqueueNote, listUploadStates } = await createTestQueue();
    network.failRequests('uploadAttachment', 'payload_too_large');
    const noteKey = await enqueueNote('first', ['photo.jpg']);
    queue.setOnline(false);
    await queue.discardFile(noteKey, 'photo.jpg');

    await restartQueue();

    expect(listUploadStates()).toEqual([]);
  });

  test('waits while two others upload', async () => {
    const { network, enqueueNote } = await createTestQueue();
    network.pauseRequests('uploadAttachment');

    await enqueueNote('first', ['1.jpg', '2.jpg', '3.jpg']);

    expect(network.listRequests('uploadAttachment')).toHaveLength(2);
  });
});
