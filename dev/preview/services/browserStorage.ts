import type {KeyValueStorage} from '../../../src/services/storage';

/** Stores items in `localStorage`. `clear` removes only the keys with `keyPrefix`. */
export function createBrowserStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    async clear() {
      Object.keys(localStorage)
        .filter(key => key.startsWith(keyPrefix))
        .forEach(key => localStorage.removeItem(key));
    },
  };
}
