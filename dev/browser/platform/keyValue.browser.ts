import type { KeyValueStore } from '../../../src/platform/platform.interface';

/** Separates the app's keys in `localStorage` from the preview's. */
const APP_KEY_PREFIX = 'lupini.app.';

export const browserKeyValueStore: KeyValueStore = {
  getItem: async key => localStorage.getItem(APP_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(APP_KEY_PREFIX + key, value),
};

export function clearKeyValueStore(): void {
  Object.keys(localStorage)
    .filter(key => key.startsWith(APP_KEY_PREFIX))
    .forEach(key => localStorage.removeItem(key));
}
