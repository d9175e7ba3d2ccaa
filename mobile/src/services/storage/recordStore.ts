import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialExecutor } from './serialExecutor';
import { decodeValue, encodeValue, type StorageFormat } from './storageFormat';
import type { KeyValueStorage } from '../device/keyValueStorage';

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

/**
 * A zustand store of persistent records by key. A write changes the state at once, and its
 * promise settles when storage has it.
 */
export interface RecordStore<Value> extends ReadonlyStore<Record<string, Value>> {
  saveRecord(key: string, value: Value): Promise<void>;
  removeRecord(key: string): Promise<void>;
}

/**
 * Loads the records under `namespace`. Each has its own storage entry, so one that cannot be
 * decoded is left in storage and affects no other.
 */
export async function openRecordStore<Value>(
  storage: KeyValueStorage,
  namespace: string,
  format: StorageFormat<Value>,
): Promise<RecordStore<Value>> {
  const prefix = `${namespace}/`;
  const records: Record<string, Value> = {};
  const storageKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  await Promise.all(
    storageKeys.map(async (storageKey) => {
      const value = decodeValue(format, await storage.getItem(storageKey));
      if (value !== undefined) records[storageKey.slice(prefix.length)] = value;
    }),
  );

  const { setState, ...store } = createStore(() => records);
  const executeWrite = createSerialExecutor();
  return {
    ...store,
    saveRecord(key, value) {
      setState({ [key]: value });
      return executeWrite(() => storage.setItem(prefix + key, encodeValue(format, value)));
    },
    removeRecord(key) {
      const { [key]: _removed, ...otherRecords } = store.getState();
      setState(otherRecords, true);
      return executeWrite(() => storage.removeItem(prefix + key));
    },
  };
}
