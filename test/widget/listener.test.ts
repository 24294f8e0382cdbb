import { parseBackup } from '../../src/rules/backupReader.rule';
import { createMeal } from '../../src/rules/meal.rule';
import { createAppStore } from '../../src/store/app.store';
import { shareBackup } from '../../src/store/backup.thunk';
import '../../src/store/diary.api';
import { submitDraft } from '../../src/store/draft.thunk';
import { readEnvironment, setEnvironment } from '../../src/store/environment.slice';
import { resumeApp } from '../../src/store/lifecycle.action';
import { saveSettings } from '../../src/store/preference.thunk';
import { buildGoals, buildItem, TODAY } from '../support/diary.support';
import { createTestPlatform } from '../support/platform.support';
import { callEndpoint, dispatchAction } from '../support/store.support';

let platform;
let store;
let meal;

function getLastSnapshot() {
  return platform.widget.snapshots.at(-1);
}

// Once SQLite has loaded, no operation waits for real I/O.
beforeAll(() => createTestPlatform().databases.openDiary());

beforeEach(async () => {
  jest.useFakeTimers();
  platform = createTestPlatform();
  meal = { ...createMeal(TODAY, platform.clock.getNow()), items: [buildItem({ protein: 12.5 })] };
  store = await createAppStore(platform);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => jest.useRealTimers());

test('publishes at start', () => {
  expect(platform.widget.snapshots).toMatchObject([{ date: TODAY, protein: 0, goals: null }]);
});

test('publishes after a draft is saved', async () => {
  await dispatchAction(store, submitDraft({ kind: 'meal', record: meal, isNew: true }));

  expect(getLastSnapshot().protein).toBe(12.5);
});

test.each([
  ['a save', ['saveMeal'], 12.5],
  ['a delete', ['saveMeal', 'removeMeal'], 0],
  ['an undo', ['saveMeal', 'removeMeal', 'restoreMeal'], 12.5],
])('publishes after %s', async (_change, endpointNames, expectedProtein) => {
  for (const name of endpointNames) {
    await callEndpoint(store, name, name === 'removeMeal' ? meal.id : meal);
  }

  expect(platform.widget.snapshots).toHaveLength(endpointNames.length + 1);
  expect(getLastSnapshot().protein).toBe(expectedProtein);
});

test('publishes after a backup is restored', async () => {
  await callEndpoint(store, 'saveMeal', meal);
  const writeTextFile = jest.spyOn(platform.files, 'writeTextFile');
  await dispatchAction(store, shareBackup());
  const { backup } = parseBackup(writeTextFile.mock.lastCall[2]);
  await callEndpoint(store, 'removeMeal', meal.id);

  await callEndpoint(store, 'restoreBackup', { backup, mode: 'replace' });

  expect(platform.widget.snapshots.slice(-2)).toMatchObject([{ protein: 0 }, { protein: 12.5 }]);
});

test('publishes after the goals change', async () => {
  await callEndpoint(store, 'saveGoals', buildGoals(84, 30));

  expect(getLastSnapshot().goals).toEqual({ protein: 84, fiber: 30 });
});

test('publishes after the language changes', async () => {
  await dispatchAction(store, saveSettings({ language: 'es' }));

  expect(getLastSnapshot().content.title).toBe('Hoy');
});

test("publishes after the phone's locale changes", async () => {
  const deviceLocale = { languageCodes: ['de'], regionCode: 'DE', uses24HourClock: true };
  await callEndpoint(store, 'saveMeal', meal);

  await dispatchAction(store, setEnvironment({ ...readEnvironment(platform), deviceLocale }));

  expect(getLastSnapshot().content.proteinRing.figure).toBe('12,5');
});

test('publishes after the date changes', async () => {
  await callEndpoint(store, 'saveMeal', meal);
  platform.clock.setNow('2027-01-08T00:01');

  await dispatchAction(store, setEnvironment(readEnvironment(platform)));

  expect(getLastSnapshot()).toMatchObject({ date: '2027-01-08', protein: 0 });
});

test('does not publish after a read or a change of the hour', async () => {
  platform.clock.setNow('2027-01-07T18:00');

  await callEndpoint(store, 'getDay', TODAY);
  await dispatchAction(store, setEnvironment(readEnvironment(platform)));

  expect(platform.widget.snapshots).toHaveLength(1);
});

describe('when writing the snapshot fails', () => {
  beforeEach(() => {
    jest.spyOn(platform.widget, 'writeSnapshot').mockRejectedValueOnce(new Error('No app group'));
  });

  test('the save succeeds', async () => {
    await callEndpoint(store, 'saveMeal', meal);

    expect((await callEndpoint(store, 'getDay', TODAY)).meals).toHaveLength(1);
  });

  test('the next resume publishes it', async () => {
    await callEndpoint(store, 'saveMeal', meal);

    await dispatchAction(store, resumeApp());

    expect(getLastSnapshot().protein).toBe(12.5);
  });
});
