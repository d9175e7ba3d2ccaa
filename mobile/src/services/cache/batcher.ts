import { createSerialExecutor } from '../storage/serialExecutor';

const debounceDelayMs = 200;
const maxDelayMs = 700;

interface Batcher<Item> {
  addItem: (item: Item) => void;
  discardItems: () => void;
}

/**
 * Collects a burst of items into one call of `processBatch`. A batch starts only after the
 * previous one has finished, so a stream of events cannot keep restarting a slow refetch.
 */
export function createBatcher<Item>(processBatch: (items: Item[]) => Promise<void>): Batcher<Item> {
  const executeBatch = createSerialExecutor();
  const items: Item[] = [];
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let maxDelayTimer: ReturnType<typeof setTimeout> | undefined;

  function clearTimers() {
    clearTimeout(debounceTimer);
    clearTimeout(maxDelayTimer);
    maxDelayTimer = undefined;
  }

  function flushItems() {
    clearTimers();
    void executeBatch(async () => {
      if (items.length > 0) await processBatch(items.splice(0));
    });
  }

  return {
    addItem(item) {
      items.push(item);
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(flushItems, debounceDelayMs);
      maxDelayTimer ??= setTimeout(flushItems, maxDelayMs);
    },
    discardItems() {
      clearTimers();
      items.length = 0;
    },
  };
}
