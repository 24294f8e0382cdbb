import { createMeal } from '../../src/rules/meal.rule';
import { saveCover } from '../../src/services/cover.service';
import { commitDraft, loadDraft, persistDraft } from '../../src/services/draft.service';
import {
  createFolder,
  removeFolder,
  renameFolder,
  restoreFolder,
} from '../../src/services/folder.service';
import { saveGoals } from '../../src/services/goal.service';
import {
  removeLabelFood,
  restoreLabelFood,
  saveLabelFood,
} from '../../src/services/labelFood.service';
import { removeMeal, restoreMeal, saveMeal } from '../../src/services/meal.service';
import { quickLog, undoQuickLog } from '../../src/services/quickLog.service';
import {
  changeSavedMeal,
  createFavorite,
  removeSavedMeal,
  restoreSavedMeal,
} from '../../src/services/savedMeal.service';
import { getStreaks } from '../../src/services/streak.service';
import { migrateDiary } from '../../src/storage/migration.storage';
import { EXPECTED_RECORDS } from '../fixtures/v1/expected';
import { FIXTURE_BACKUP_TEXT, readRecords, restoreBackupText } from '../support/backup.support';
import { buildGoals, buildItem, createTestContext, logMeal, TODAY } from '../support/diary.support';
import { createFaultInjector, expectAtomicWrite } from '../support/fault.support';

const [meal] = EXPECTED_RECORDS.meals;
const [folder] = EXPECTED_RECORDS.folders;
const [labelFood] = EXPECTED_RECORDS.labelFoods;
const favorite = EXPECTED_RECORDS.savedMeals.find(({ kind }) => kind === 'favorite');
const batch = EXPECTED_RECORDS.savedMeals.find(({ kind }) => kind === 'batch');
const items = [buildItem()];
const foodLog = { kind: 'food', date: TODAY, foodAmount: items[0], joinsRecentMeal: true };
const favoriteLog = { kind: 'favorite', date: TODAY, savedMealId: favorite.id, servings: 0.5 };

let context;
let faults;

beforeEach(() => {
  context = createTestContext();
  faults = createFaultInjector(context.platform);
});

describe('a failure of any statement or of the commit changes nothing when', () => {
  beforeEach(() => restoreBackupText(context, FIXTURE_BACKUP_TEXT, 'replace'));

  test.each([
    ['moving a meal', () => saveMeal(context, { ...meal, date: TODAY })],
    ['deleting a meal', () => removeMeal(context, meal.id)],
    ['logging a food with one tap', () => quickLog(context, foodLog)],
    ['logging a favorite', () => quickLog(context, favoriteLog)],
    ['logging a meal again', () => quickLog(context, { kind: 'meal', date: TODAY, meal })],
    ['saving goals', () => saveGoals(context, buildGoals(120, 40))],
    ['editing a label food', () => saveLabelFood(context, { ...labelFood, name: 'Renamed' })],
    ['deleting a label food', () => removeLabelFood(context, labelFood.id)],
    ['creating a favorite', () => createFavorite(context, { name: 'Oats', items })],
    ['tagging a batch', () => changeSavedMeal(context, { id: batch.id, changes: { tags: ['a'] } })],
    ['changing a cover', () => saveCover(context, { savedMealId: favorite.id, base64: 'bmV3' })],
    ['deleting a batch', () => removeSavedMeal(context, batch.id)],
    ['creating a folder', () => createFolder(context, { name: 'New', savedMealId: batch.id })],
    ['renaming a folder', () => renameFolder(context, { id: folder.id, name: 'Renamed' })],
    ['deleting a folder', () => removeFolder(context, folder)],
  ])('%s', async (_description, write) => {
    await expectAtomicWrite(context, faults, write);
  });

  test.each([
    ['a new meal', { kind: 'meal', isNew: true, record: createMeal(TODAY, new Date(0)) }],
    ['an edited meal', { kind: 'meal', isNew: false, record: meal }],
    ['an edited batch', { kind: 'savedMeal', isNew: false, record: batch }],
  ])('saving the draft of %s', async (_description, openedDraft) => {
    const draft = { ...openedDraft, record: { ...openedDraft.record, items } };
    await persistDraft(context, draft);
    expect(await loadDraft(context)).toEqual(draft);

    await expectAtomicWrite(context, faults, () => commitDraft(context, draft));
  });

  test.each([
    ['a one-tap log', () => quickLog(context, foodLog), undoQuickLog],
    ['the delete of a meal', () => removeMeal(context, meal.id), restoreMeal],
    ['the delete of a favorite', () => removeSavedMeal(context, favorite.id), restoreSavedMeal],
    ['the delete of a folder', () => removeFolder(context, folder), restoreFolder],
  ])('undoing %s', async (_description, write, undo) => {
    const receipt = await write();

    await expectAtomicWrite(context, faults, () => undo(context, receipt));
  });

  test('undoing a one-tap log that joined a meal', async () => {
    await logMeal(context, items);
    const receipt = await quickLog(context, foodLog);

    await expectAtomicWrite(context, faults, () => undoQuickLog(context, receipt));
  });

  test('undoing the delete of a label food', async () => {
    await removeLabelFood(context, labelFood.id);

    await expectAtomicWrite(context, faults, () => restoreLabelFood(context, labelFood));
  });
});

test('a migration that fails at any statement leaves the schema and its version', async () => {
  const connection = await context.platform.databases.openDiary();

  const failedStatements = await faults.failEachStatement(
    () => migrateDiary(connection),
    async () => {
      expect(await connection.execute('SELECT name FROM sqlite_schema')).toEqual([]);
      expect(await connection.execute('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
    },
  );

  expect(failedStatements.at(-1)).toBe('COMMIT');
});

test('a save that SQLite itself rolls back for lack of space can be repeated', async () => {
  const manyItems = Array.from({ length: 100 }, (_, index) => buildItem({ name: `Food ${index}` }));
  await context.diary.read(sql => sql.execute('PRAGMA max_page_count = 1'));
  await expect(logMeal(context, manyItems)).rejects.toThrow('SQLITE_FULL');

  await context.diary.read(sql => sql.execute('PRAGMA max_page_count = 1000'));
  const savedMeal = await logMeal(context, manyItems);

  expect(await readRecords(context)).toMatchObject({ meals: [savedMeal] });
});

test('streaks are counted while the diary cannot be written', async () => {
  await saveGoals(context, buildGoals(10, 5));
  for (const date of [TODAY, '2027-01-06', '2027-01-04', '2027-01-08']) {
    await logMeal(context, items, { date });
  }
  await context.diary.read(sql => sql.execute('PRAGMA query_only = ON'));

  expect(await getStreaks(context, TODAY)).toEqual({ current: 2, best: 2 });
});
