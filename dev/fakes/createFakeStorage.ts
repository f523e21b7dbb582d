import type { KeyValueStorage } from '@/services';

export interface FakeStorage extends KeyValueStorage {
  /** The stored values, for direct reads and writes. */
  entries: Map<string, string>;
  setReadFailure(isFailing: boolean): void;
  setWriteFailure(isFailing: boolean): void;
}

export function createFakeStorage(initialEntries: Record<string, string> = {}): FakeStorage {
  const entries = new Map(Object.entries(initialEntries));
  const failures = { read: false, write: false };

  function checkFailure(operation: keyof typeof failures): void {
    if (failures[operation]) throw new Error(`Injected storage ${operation} failure`);
  }

  return {
    entries,
    setReadFailure(isFailing) {
      failures.read = isFailing;
    },
    setWriteFailure(isFailing) {
      failures.write = isFailing;
    },
    async getItem(key) {
      checkFailure('read');
      return entries.get(key) ?? null;
    },
    async multiGet(keys) {
      checkFailure('read');
      return keys.map((key) => [key, entries.get(key) ?? null]);
    },
    async getAllKeys() {
      checkFailure('read');
      return [...entries.keys()];
    },
    async setItem(key, value) {
      checkFailure('write');
      entries.set(key, value);
    },
    async multiSet(pairs) {
      checkFailure('write');
      for (const [key, value] of pairs) entries.set(key, value);
    },
    async removeItem(key) {
      checkFailure('write');
      entries.delete(key);
    },
  };
}
