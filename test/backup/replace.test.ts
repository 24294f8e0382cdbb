import { parseBackup } from '../../src/rules/backupReader.rule';
import { restoreBackup, undoReplace } from '../../src/services/backupRestore.service';
import { saveMeal } from '../../src/services/meal.service';
import { updateSavedMeal } from '../../src/services/savedMeal.service';
import { EXPECTED_RECORDS } from '../fixtures/v1/expected';
import {
  createRestoredContext,
  exportBackupText,
  FIXTURE_BACKUP_TEXT,
  readRecords,
  readStoredData,
  restoreBackupText,
} from '../support/backup.support';
import { buildItem, createTestContext, logMeal } from '../support/diary.support';

test('a replace removes every record that the backup lacks', async () => {
  const context = await createRestoredContext();
  const emptyContext = createTestContext();

  await restoreBackupText(context, await exportBackupText(emptyContext), 'replace');

  expect(await readRecords(context)).toEqual(await readRecords(emptyContext));
});

test('a replace reports its progress through the covers and the meals', async () => {
  const { backup } = parseBackup(FIXTURE_BACKUP_TEXT);
  const onProgress = jest.fn();

  await restoreBackup(createTestContext(), { backup, mode: 'replace', onProgress });

  expect(onProgress.mock.calls).toEqual([[1 / 3], [1]]);
});

describe('undoing a replace', () => {
  test('brings back the diary, its covers and the settings', async () => {
    const context = await createRestoredContext();
    const dataBefore = await readStoredData(context);
    const emptyBackupText = await exportBackupText(createTestContext());
    const { receipt } = await restoreBackupText(context, emptyBackupText, 'replace');

    await undoReplace(context, receipt);

    expect(await readStoredData(context)).toEqual(dataBefore);
  });

  test('keeps a meal that was logged after the replace', async () => {
    const context = createTestContext();
    await logMeal(context, [buildItem()], { name: 'Before' });
    const { receipt } = await restoreBackupText(context, FIXTURE_BACKUP_TEXT, 'replace');
    context.platform.clock.setNow('2027-01-07T19:00');
    await logMeal(context, [buildItem()], { name: 'After' });

    await undoReplace(context, receipt);

    const { meals } = await readRecords(context);
    expect(meals.map(meal => meal.name)).toEqual(['Before', 'After']);
  });

  test('keeps an edit made on a clock that is behind the backup', async () => {
    const context = createTestContext();
    context.platform.clock.setNow('2020-01-01T12:00');
    const { receipt } = await restoreBackupText(context, FIXTURE_BACKUP_TEXT, 'replace');
    await saveMeal(context, { ...receipt.restoredRecords.meals[0], name: 'Edited' });

    await undoReplace(context, receipt);

    expect(await readRecords(context)).toMatchObject({ meals: [{ name: 'Edited' }] });
  });

  test('keeps the folder of a saved meal that was edited after the replace', async () => {
    const context = createTestContext();
    const { receipt } = await restoreBackupText(context, FIXTURE_BACKUP_TEXT, 'replace');
    await updateSavedMeal(context, { ...EXPECTED_RECORDS.savedMeals[0], name: 'Edited' });

    await undoReplace(context, receipt);

    expect(await readRecords(context)).toMatchObject({
      savedMeals: [{ name: 'Edited' }],
      folders: [{ name: 'Weekend' }],
    });
  });
});
