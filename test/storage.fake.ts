import type { KeyValueStorage } from '@/src/services/storage/disk';

interface FakeStorage extends KeyValueStorage {
  /** What is on the "disk". */
  items: Map<string, string>;
}

export function createFakeStorage(initial: Record<string, string> = {}): FakeStorage {
  const items = new Map(Object.entries(initial));
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, text) => void items.set(key, text),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}
