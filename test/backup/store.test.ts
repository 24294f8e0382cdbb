import { parseBackup } from '../../src/rules/backupReader.rule';
import { createAppStore } from '../../src/store/app.store';
import { backupApi } from '../../src/store/backup.api';
import { selectLastReplaceReceipt } from '../../src/store/backup.slice';
import { shareBackup, undoLastReplace } from '../../src/store/backup.thunk';
import { baseApi } from '../../src/store/base.api';
import { readPreferences } from '../../src/storage/preference.storage';
import { FIXTURE_BACKUP_TEXT, readRecords } from '../support/backup.support';
import { buildItem, logMeal } from '../support/diary.support';
import { DISK_FULL_MESSAGE } from '../support/fault.support';
import { createTestPlatform } from '../support/platform.support';

const { backup } = parseBackup(FIXTURE_BACKUP_TEXT);

let store;
let context;

beforeEach(async () => {
  store = await createAppStore(createTestPlatform());
  context = store.dispatch((_dispatch, _getState, serviceContext) => serviceContext);
});

afterEach(() => {
  store.dispatch(baseApi.util.resetApiState());
});

function replaceDiary() {
  const request = { backup, mode: 'replace' };
  return store.dispatch(backupApi.endpoints.restoreBackup.initiate(request)).unwrap();
}

async function readLastExportedAt() {
  const { settings } = await readPreferences(context.platform.keyValueStore);
  return settings.lastExportedAt;
}

test('a completed share is recorded as the last export', async () => {
  await store.dispatch(shareBackup());

  expect(await readLastExportedAt()).toBe(context.platform.clock.getNow().toISOString());
});

test.each(['cancelled', 'unconfirmed'])('a share that is %s is not recorded', async outcome => {
  context.platform.files.shareFile = async () => outcome;

  await store.dispatch(shareBackup());

  expect(await readLastExportedAt()).toBeNull();
});

test('two replaces in a row can both be undone', async () => {
  const meal = await logMeal(context, [buildItem()]);
  await replaceDiary();
  await replaceDiary();

  await store.dispatch(undoLastReplace());
  await store.dispatch(undoLastReplace());

  expect(await readRecords(context)).toMatchObject({ meals: [meal] });
  expect(selectLastReplaceReceipt(store.getState())).toBeUndefined();
});

test('an undo that fails can be tried again', async () => {
  const meal = await logMeal(context, [buildItem()]);
  await replaceDiary();
  jest.spyOn(context.diary, 'write').mockRejectedValueOnce(new Error(DISK_FULL_MESSAGE));
  await expect(store.dispatch(undoLastReplace())).rejects.toBeDefined();

  await store.dispatch(undoLastReplace());

  expect(await readRecords(context)).toMatchObject({ meals: [meal] });
});
