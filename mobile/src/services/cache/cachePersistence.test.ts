import { maxCacheCharacters, persistQueryCache, restoreQueryCache } from './cachePersistence';
import { createQueryClient, transientGcTimeMs } from './queryClient';
import { MemoryStorage } from '../../../../dev/fakes/MemoryStorage';
import { FakeNetwork } from '../../../../dev/fakes/server/FakeNetwork';

function createPersistedCache() {
  const storage = new MemoryStorage();
  const queryClient = createQueryClient(new FakeNetwork());
  persistQueryCache({ storage, queryClient, userId: 'author' }, new AbortController().signal);

  async function restoreCache(userId = 'author') {
    await jest.advanceTimersByTimeAsync(1000);
    const restoredClient = createQueryClient(new FakeNetwork());
    await restoreQueryCache({ storage, queryClient: restoredClient, userId });
    return restoredClient;
  }
  return { queryClient, restoreCache };
}

test('data whose last refresh failed is still stored', async () => {
  const { queryClient, restoreCache } = createPersistedCache();
  queryClient.setQueryData(['case'], 'loaded');

  await queryClient.prefetchQuery({
    queryKey: ['case'],
    queryFn: () => Promise.reject(new Error('timeout')),
  });

  expect((await restoreCache()).getQueryData(['case'])).toBe('loaded');
});

test('another user restores nothing', async () => {
  const { queryClient, restoreCache } = createPersistedCache();

  queryClient.setQueryData(['case'], 'loaded');

  expect((await restoreCache('colleague')).getQueryData(['case'])).toBeUndefined();
});

test('the size limit drops the least recently updated entry', async () => {
  const { queryClient, restoreCache } = createPersistedCache();

  for (const updatedAt of [2, 1, 3]) {
    queryClient.setQueryData([updatedAt], 'x'.repeat(maxCacheCharacters * 0.4), { updatedAt });
  }

  const restoredKeys = (await restoreCache()).getQueriesData({}).map(([queryKey]) => queryKey);
  expect(restoredKeys).toEqual([[3], [2]]);
});

test('a long list is stored as its first three pages', async () => {
  const { queryClient, restoreCache } = createPersistedCache();

  queryClient.setQueryData(['list'], { pages: [1, 2, 3, 4], pageParams: ['', 'a', 'b', 'c'] });

  expect((await restoreCache()).getQueryData(['list'])).toEqual({
    pages: [1, 2, 3],
    pageParams: ['', 'a', 'b'],
  });
});

test('a transient query is not stored', async () => {
  const { queryClient, restoreCache } = createPersistedCache();

  await queryClient.prefetchQuery({
    queryKey: ['search'],
    queryFn: () => 'match',
    gcTime: transientGcTimeMs,
  });

  expect((await restoreCache()).getQueryData(['search'])).toBeUndefined();
});
