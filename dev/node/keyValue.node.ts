import type { KeyValueStore } from '../../src/platform/platform.interface';

export function createMemoryKeyValueStore(): KeyValueStore {
  const valuesByKey = new Map<string, string>();

  return {
    async getItem(key) {
      return valuesByKey.get(key) ?? null;
    },
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
  };
}
