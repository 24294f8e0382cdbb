import { restoreBackup, undoReplace } from '../../src/services/backupRestore.service';
import { parseBackup } from '../../src/rules/backupReader.rule';
import { saveCover } from '../../src/services/cover.service';
import { saveGoals } from '../../src/services/goal.service';
import { saveLabelFood } from '../../src/services/labelFood.service';
import { createFavorite, listSavedMeals } from '../../src/services/savedMeal.service';
import { COVER_FILE_NAME, EXPECTED_RECORDS } from '../fixtures/v1/expected';
import { FIXTURE_BACKUP_TEXT, readRecords, readStoredData } from '../support/backup.support';
import {
  buildGoals,
  buildItem,
  buildLabel,
  createTestContext,
  logMeal,
} from '../support/diary.support';
import {
  createFaultInjector,
  DISK_FULL_MESSAGE,
  expectAtomicWrite,
} from '../support/fault.support';

const { backup } = parseBackup(FIXTURE_BACKUP_TEXT);

let context;
let faults;

beforeEach(async () => {
  context = createTestContext();
  faults = createFaultInjector(context.platform);
  await saveGoals(context, buildGoals(120, 40));
  await saveLabelFood(context, buildLabel());
  await logMeal(context, [buildItem()]);
  await createFavorite(context, { name: 'Oats', items: [buildItem()] });
  const [savedMeal] = await listSavedMeals(context);
  await saveCover(context, { savedMealId: savedMeal.id, base64: 'cGhvbmU=' });
});

describe.each(['merge', 'replace'])('a %s', mode => {
  test('changes nothing if any statement or the commit fails', async () => {
    await expectAtomicWrite(context, faults, () => restoreBackup(context, { backup, mode }));
  });

  test('that fails keeps a cover which both the phone and the backup have', async () => {
    await context.platform.covers.writeCover(COVER_FILE_NAME, backup.covers[0].base64);

    await expectAtomicWrite(context, faults, () => restoreBackup(context, { backup, mode }));
  });

  test('changes nothing if its second cover is only partly written', async () => {
    const dataBefore = await readStoredData(context);
    const covers = [...backup.covers, { fileName: 'second.jpg', base64: 'c2Vjb25k' }];
    const { writeCover } = context.platform.covers;
    context.platform.covers.writeCover = jest
      .fn()
      .mockImplementationOnce(writeCover)
      .mockImplementationOnce(async (fileName, base64) => {
        await writeCover(fileName, base64.slice(0, 4));
        throw new Error(DISK_FULL_MESSAGE);
      });

    const restore = restoreBackup(context, { backup: { ...backup, covers }, mode });

    await expect(restore).rejects.toThrow(DISK_FULL_MESSAGE);
    expect(await readStoredData(context)).toEqual(dataBefore);
  });

  test('keeps the restored meals and says so if the preferences cannot be stored', async () => {
    context.platform.keyValueStore.setItem = () => Promise.reject(new Error(DISK_FULL_MESSAGE));

    const { arePreferencesStored } = await restoreBackup(context, { backup, mode });

    const { meals } = await readRecords(context);
    expect(arePreferencesStored).toBe(false);
    expect(meals).toEqual(expect.arrayContaining(EXPECTED_RECORDS.meals));
  });
});

test('undoing a replace changes nothing if any statement or the commit fails', async () => {
  const { receipt } = await restoreBackup(context, { backup, mode: 'replace' });

  await expectAtomicWrite(context, faults, () => undoReplace(context, receipt));
});
