import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import { z } from 'zod/v3';

import type { KeyValueStorage } from '../device/keyValueStorage';
import { decodeValue, encodeValue, type StorageFormat } from '../storage/storageFormat';

const storageKey = 'queryCache';

/** At three UTF-8 bytes a character, this stays below Android's limit of 2 MB an entry. */
export const maxCacheCharacters = 600_000;
const maxStoredPageCount = 3;
const writeDelayMs = 500;

const entrySchema = z.object({
  queryKey: z.array(z.unknown()).readonly(),
  data: z.unknown(),
  updatedAt: z.number(),
});
const cacheSchema = z.object({ userId: z.string(), entries: z.array(entrySchema) });

type CacheEntry = z.infer<typeof entrySchema>;

/** When a cached API type changes incompatibly, add a migration that returns no entries. */
const cacheFormat: StorageFormat<z.infer<typeof cacheSchema>> = {
  schema: cacheSchema,
  migrations: [],
};

interface CacheOwner {
  storage: KeyValueStorage;
  queryClient: QueryClient;
  userId: string;
}

/** Loads the stored cache. One that is unreadable or belongs to another user counts as empty. */
export async function restoreQueryCache({
  storage,
  queryClient,
  userId,
}: CacheOwner): Promise<void> {
  const cache = decodeValue(cacheFormat, await storage.getItem(storageKey).catch(() => null));
  if (cache?.userId !== userId) return;
  for (const { queryKey, data, updatedAt } of cache.entries) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  // Restored data is refetched on first use, whatever the phone's clock says about its age.
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Stores the cache shortly after each change, until `signal` aborts. */
export function persistQueryCache(
  { storage, queryClient, userId }: CacheOwner,
  signal: AbortSignal,
): void {
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function writeCache() {
    writeTimer = undefined;
    const entries = selectEntries(queryClient.getQueryCache().getAll());
    storage.setItem(storageKey, encodeValue(cacheFormat, { userId, entries })).catch(() => {
      // The server has this data, and the next change writes the cache again.
    });
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') {
      writeTimer ??= setTimeout(writeCache, writeDelayMs);
    }
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(writeTimer);
  });
}

export function removeQueryCache(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(storageKey);
}

/** Fills the size limit with the queries in use first, then the most recently updated. */
function selectEntries(queries: Query[]): CacheEntry[] {
  const candidates = queries
    .filter((query) => query.gcTime === Infinity && query.state.data !== undefined)
    .sort(
      (first, second) =>
        Number(second.isActive()) - Number(first.isActive()) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
  const entries: CacheEntry[] = [];
  let characterCount = 0;
  for (const { queryKey, state } of candidates) {
    const entry = { queryKey, data: limitPages(state.data), updatedAt: state.dataUpdatedAt };
    characterCount += JSON.stringify(entry).length;
    if (characterCount > maxCacheCharacters) break;
    entries.push(entry);
  }
  return entries;
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
  if (!isPaged(data)) return data;
  return {
    pages: data.pages.slice(0, maxStoredPageCount),
    pageParams: data.pageParams.slice(0, maxStoredPageCount),
  };
}
