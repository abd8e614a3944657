import type { KeyValueStorage } from '@social-story/mobile/platform/key-value-storage.ts';

/** localStorage is synchronous, so a write that starts as the page closes still completes. */
export function createBrowserKeyValueStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
