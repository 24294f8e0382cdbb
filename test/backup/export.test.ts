import { MAX_BACKUP_BYTES } from '../../src/constants/backup.constant';
import { exportBackup } from '../../src/services/backupExport.service';
import { persistDraft } from '../../src/services/draft.service';
import { writePreferences } from '../../src/storage/preference.storage';
import { COVER_FILE_NAME, EXPECTED_DRAFT, EXPECTED_PREFERENCES } from '../fixtures/v1/expected';
import { createRestoredContext, exportBackupText, readRecords } from '../support/backup.support';

let context;

beforeEach(async () => {
  context = await createRestoredContext();
});

async function exportFile() {
  return JSON.parse(await exportBackupText(context));
}

test('one JSON file, named after the day, goes to the share sheet', async () => {
  expect(await exportBackup(context)).toBe('shared');
  expect(context.platform.files.sharedFiles).toMatchObject([
    { fileName: 'lupini-backup-2027-01-07.json', mimeType: 'application/json' },
  ]);
});

test('the file has the documented top-level keys', async () => {
  expect(Object.keys(await exportFile())).toEqual([
    'schemaVersion',
    'exportedAt',
    'settings',
    'reviewUnlock',
    'goals',
    'goalHistory',
    'meals',
    'savedMeals',
    'labelFoods',
    'folders',
    'recents',
    'foodSnapshots',
    'covers',
  ]);
});

test('goals holds the goals in force on the day of the export', async () => {
  const { goals } = await exportFile();

  expect(goals).toEqual({ protein: 90.5, fiber: 30, proteinSource: null, fiberSource: null });
});

test('each meal has its rounded totals, with lower bounds marked', async () => {
  const { meals } = await exportFile();

  expect(meals[0].totals).toEqual({
    protein: 47.9,
    fiber: 15.6,
    kcal: 545,
    lowerBounds: ['fiber'],
  });
});

test('a food that meals and saved meals share is stored once', async () => {
  const { foodSnapshots } = await exportFile();

  expect(foodSnapshots.map(({ food }) => food.ref.kind)).toEqual(['catalog', 'label', 'recipe']);
});

test('the file never holds the entitlement', async () => {
  const { entitlement } = EXPECTED_PREFERENCES;
  await writePreferences(context.platform.keyValueStore, { entitlement });

  expect(await exportBackupText(context)).not.toMatch(/entitlement|plusActive|lifetime/);
});

test('the file never holds the draft', async () => {
  await persistDraft(context, EXPECTED_DRAFT);

  expect(await exportBackupText(context)).not.toContain(EXPECTED_DRAFT.record.id);
});

test('a saved meal whose cover file is lost is backed up without a cover', async () => {
  await context.platform.covers.removeCover(COVER_FILE_NAME);

  const restoredContext = await createRestoredContext(await exportBackupText(context));

  const { savedMeals } = await readRecords(restoredContext);
  expect(savedMeals[0]).toMatchObject({ name: 'Sunday supper', coverFileName: null });
});

test('a cancelled share is not reported as a backup', async () => {
  context.platform.files.shareFile = async () => 'cancelled';

  expect(await exportBackup(context)).toBe('cancelled');
});

test('a file that restore would refuse for its size is not shared', async () => {
  await context.platform.covers.writeCover(COVER_FILE_NAME, 'A'.repeat(MAX_BACKUP_BYTES));

  expect(await exportBackup(context)).toBe('tooLarge');
  expect(context.platform.files.sharedFiles).toHaveLength(0);
});
