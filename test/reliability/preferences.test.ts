import { createMemoryKeyValueStore } from '../../dev/node/keyValue.node';
import { readPreferences } from '../../src/storage/preference.storage';

const DEFAULT_PREFERENCES = {
  settings: {
    language: null,
    unit: 'g',
    theme: 'system',
    hasCompletedWelcome: false,
    lastExportedAt: null,
  },
  entitlement: null,
  reviewUnlock: null,
};

let store;

beforeEach(() => {
  store = createMemoryKeyValueStore();
});

test.each(['', '{"language":"d', '\0\0\0', 'null', '[]', '7', '{"plusActive":"yes","unit":3}'])(
  'the stored value %j falls back to the defaults',
  async text => {
    for (const key of Object.keys(DEFAULT_PREFERENCES)) {
      await store.setItem(key, text);
    }

    expect(await readPreferences(store)).toEqual(DEFAULT_PREFERENCES);
  },
);

test('one damaged setting leaves the others', async () => {
  await store.setItem('settings', JSON.stringify({ language: 'xx', unit: 'oz' }));

  expect(await readPreferences(store)).toMatchObject({ settings: { language: null, unit: 'oz' } });
});

test('a store that cannot be read falls back to the defaults', async () => {
  store.getItem = () => Promise.reject(new Error('disk I/O error'));

  expect(await readPreferences(store)).toEqual(DEFAULT_PREFERENCES);
});
