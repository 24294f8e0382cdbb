import { openNodeDatabase } from '../../dev/node/sqlite.node';
import { parseBackup } from '../../src/rules/backupReader.rule';
import { createSavedMeal } from '../../src/rules/savedMeal.rule';
import { recoverFromBackup } from '../../src/services/backupRecovery.service';
import { loadDraft, persistDraft } from '../../src/services/draft.service';
import { createAppStore } from '../../src/store/app.store';
import { baseApi } from '../../src/store/base.api';
import { selectIsDiaryCorrupt } from '../../src/store/corruption.slice';
import { reopenDiary } from '../../src/store/recovery.thunk';
import { EXPECTED_RECORDS } from '../fixtures/v1/expected';
import { FIXTURE_BACKUP_TEXT, readFixture, readRecords } from '../support/backup.support';
import { createTestPlatform } from '../support/platform.support';

const { backup } = parseBackup(FIXTURE_BACKUP_TEXT);

const PHONE_ERROR_PREFIX = '[NativeNitroSQLiteException][SqlExecutionError]';

let store;
let context;

async function startApp(diaryBytes = readFixture('diary.sqlite')) {
  const platform = createTestPlatform();
  await platform.databases.writeDiaryFile(diaryBytes);
  store = await createAppStore(platform);
  context = store.dispatch((_dispatch, _getState, serviceContext) => serviceContext);
}

/** Returns the fixture diary with the first page of `tableName` overwritten. */
async function corruptTable(tableName) {
  const bytes = readFixture('diary.sqlite');
  const database = await openNodeDatabase(bytes);
  const [{ pageNumber, pageSize }] = await database.execute(
    `SELECT rootpage AS pageNumber, page_size AS pageSize
     FROM sqlite_schema, pragma_page_size WHERE name = ?`,
    [tableName],
  );
  await database.close();
  return bytes.fill(0xff, (pageNumber - 1) * pageSize, pageNumber * pageSize);
}

function executeSql(statement) {
  return context.diary.write(sql => sql.execute(statement));
}

async function failRead(sqliteMessage) {
  const error = new Error(`${PHONE_ERROR_PREFIX} ${sqliteMessage}`);
  await expect(context.diary.read(() => Promise.reject(error))).rejects.toBe(error);
}

afterEach(() => {
  store.dispatch(baseApi.util.resetApiState());
});

describe('a diary with a valid header and a corrupt page of meals', () => {
  beforeEach(async () => {
    await startApp(await corruptTable('meals'));
    await expect(readRecords(context)).rejects.toThrow();
  });

  test('leads to recovery', () => {
    expect(selectIsDiaryCorrupt(store.getState())).toBe(true);
  });

  test('does not open on a retry', async () => {
    await expect(store.dispatch(reopenDiary())).rejects.toBeDefined();
  });

  test('accepts no further write', async () => {
    await expect(executeSql('DELETE FROM goals')).rejects.toThrow();
  });

  test('is archived unchanged by a restore', async () => {
    await recoverFromBackup(context, { backup });

    const [{ bytes }] = context.platform.databases.archivedDiaries;
    expect(Buffer.compare(bytes, await corruptTable('meals'))).toBe(0);
  });

  test('is replaced by the diary in the backup', async () => {
    await recoverFromBackup(context, { backup });
    await store.dispatch(reopenDiary());

    expect(selectIsDiaryCorrupt(store.getState())).toBe(false);
    expect(await readRecords(context)).toEqual(EXPECTED_RECORDS);
  });
});

test.each([
  ['cut-off items', 'UPDATE meals SET items = substr(items, 1, 20)'],
  ['a missing food snapshot', 'DELETE FROM food_snapshots'],
])('a backup restores a diary with %s', async (_description, statement) => {
  await startApp();
  await executeSql(statement);
  await expect(readRecords(context)).rejects.toThrow();

  await recoverFromBackup(context, { backup });

  expect(await readRecords(context)).toEqual(EXPECTED_RECORDS);
});

test.each([
  ['database disk image is malformed', true],
  ['malformed database schema (meals)', true],
  ['file is not a database', true],
  ['database or disk is full', false],
  ['disk I/O error', false],
])('the phone’s error "%s" leads to recovery: %s', async (sqliteMessage, isCorrupt) => {
  await startApp();

  await failRead(sqliteMessage);

  expect(selectIsDiaryCorrupt(store.getState())).toBe(isCorrupt);
});

test('an intact diary opens on a retry after a spurious corruption error', async () => {
  await startApp();
  await failRead('database disk image is malformed');

  await store.dispatch(reopenDiary());

  expect(selectIsDiaryCorrupt(store.getState())).toBe(false);
  expect(await readRecords(context)).toEqual(EXPECTED_RECORDS);
});

test('a diary from a newer release does not open', async () => {
  const database = await openNodeDatabase(readFixture('diary.sqlite'));
  await database.execute('PRAGMA user_version = 999');

  await startApp(database.exportBytes());

  await expect(loadDraft(context)).rejects.toThrow('user_version 999 is newer');
});

describe('the diary opens whole, without its draft,', () => {
  test.each([
    ['is cut off', 'substr(content, 1, 20)'],
    ['has no items', "json_remove(content, '$.record.items')"],
    ['has a food without nutrients', "json_remove(content, '$.record.items[0].food.nutrients')"],
  ])('if the draft %s', async (_description, expression) => {
    await startApp();
    await executeSql(`UPDATE draft SET content = ${expression}`);

    expect(await loadDraft(context)).toBeNull();
    expect(await readRecords(context)).toEqual(EXPECTED_RECORDS);
  });

  test('if the page of the draft is corrupt', async () => {
    await startApp(await corruptTable('draft'));

    expect(await loadDraft(context)).toBeNull();
    expect(await readRecords(context)).toEqual(EXPECTED_RECORDS);
  });
});

test('a draft with unfinished fields does not count as damaged', async () => {
  await startApp();
  const record = { ...createSavedMeal('batch', new Date(0)), name: 'x'.repeat(61), portions: 0 };
  const draft = { kind: 'savedMeal', record, isNew: true };

  await persistDraft(context, draft);

  expect(await loadDraft(context)).toEqual(draft);
});
