import { z } from 'zod/v3';

import { openRecordStore } from './recordStore';
import { MemoryStorage } from '../../../../dev/fakes/MemoryStorage';

const textFormat = { schema: z.string(), migrations: [] };

let storage: MemoryStorage;

beforeEach(async () => {
  storage = new MemoryStorage();
  await (await openRecordStore(storage, 'drafts', textFormat)).saveRecord('first', 'text');
});

test('a saved record is loaded again', async () => {
  const store = await openRecordStore(storage, 'drafts', textFormat);

  expect(store.getState()).toEqual({ first: 'text' });
});

test('a namespace that is a prefix of another sees none of its records', async () => {
  const store = await openRecordStore(storage, 'draft', textFormat);

  expect(store.getState()).toEqual({});
});

test('a record of an earlier version passes through each later migration', async () => {
  const store = await openRecordStore(storage, 'drafts', {
    schema: z.object({ lines: z.array(z.string()) }),
    migrations: [(text) => [text], (lines) => ({ lines })],
  });

  expect(store.getState()).toEqual({ first: { lines: ['text'] } });
});

test.each([
  ['damaged', '{"version":1,"val'],
  ['from a later release', '{"version":2,"value":"text"}'],
])('a record that is %s is skipped and left in storage', async (_description, storedText) => {
  await storage.setItem('drafts/second', storedText);

  const store = await openRecordStore(storage, 'drafts', textFormat);

  expect(store.getState()).toEqual({ first: 'text' });
  expect(await storage.getItem('drafts/second')).toBe(storedText);
});

test('a failed write does not block the next one', async () => {
  const store = await openRecordStore(storage, 'drafts', textFormat);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));

  await Promise.allSettled([
    store.saveRecord('first', 'failed'),
    store.saveRecord('first', 'saved'),
  ]);

  expect(await storage.getItem('drafts/first')).toContain('saved');
});
