import type { KeyValueStorage } from '../../mobile/src/services/device/keyValueStorage';

/** Serves as both the ordinary and the secure storage of a fake phone. */
export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();

  getAllKeys(): Promise<string[]> {
    return Promise.resolve([...this.items.keys()]);
  }

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.items.get(key) ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
    return Promise.resolve();
  }

  removeItem(key: string): Promise<void> {
    this.items.delete(key);
    return Promise.resolve();
  }
}
