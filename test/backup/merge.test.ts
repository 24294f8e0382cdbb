import { saveGoals } from '../../src/services/goal.service';
import { saveMeal } from '../../src/services/meal.service';
import { readPreferences, writePreferences } from '../../src/storage/preference.storage';
import { EXPECTED_PREFERENCES, EXPECTED_RECORDS } from '../fixtures/v1/expected';
import {
  createRestoredContext,
  FIXTURE_BACKUP_TEXT,
  readRecords,
  restoreBackupText,
} from '../support/backup.support';
import { buildGoals, buildItem, createTestContext, logMeal } from '../support/diary.support';

const [BACKUP_MEAL] = EXPECTED_RECORDS.meals;

describe('a meal that both the phone and the backup have', () => {
  async function mergeAfterRename(offsetMs) {
    const context = await createRestoredContext();
    context.platform.clock.setNow(new Date(Date.parse(BACKUP_MEAL.updatedAt) + offsetMs));
    await saveMeal(context, { ...BACKUP_MEAL, name: 'Renamed on the phone' });
    await restoreBackupText(context, FIXTURE_BACKUP_TEXT, 'merge');
    const { meals } = await readRecords(context);
    return meals[0];
  }

  test('keeps the edit on the phone if that is newer', async () => {
    expect(await mergeAfterRename(1)).toMatchObject({ name: 'Renamed on the phone' });
  });

  test('keeps the edit on the phone in a tie', async () => {
    expect(await mergeAfterRename(0)).toMatchObject({ name: 'Renamed on the phone' });
  });

  test('takes the edit in the backup if that is newer', async () => {
    expect(await mergeAfterRename(-1)).toEqual(BACKUP_MEAL);
  });
});

test('a merge deletes nothing', async () => {
  const context = createTestContext();
  await saveGoals(context, buildGoals(120, 40));
  await logMeal(context, [buildItem()]);
  const phoneRecords = await readRecords(context);

  await restoreBackupText(context, FIXTURE_BACKUP_TEXT, 'merge');

  expect(await readRecords(context)).toEqual({
    ...EXPECTED_RECORDS,
    goalHistory: [...EXPECTED_RECORDS.goalHistory, ...phoneRecords.goalHistory],
    meals: [...EXPECTED_RECORDS.meals, ...phoneRecords.meals],
    recents: expect.arrayContaining([...EXPECTED_RECORDS.recents, ...phoneRecords.recents]),
  });
});

test('a merge into a diary that has only goals takes the settings of the backup', async () => {
  const context = createTestContext();
  await saveGoals(context, buildGoals(84, 30));

  await restoreBackupText(context, FIXTURE_BACKUP_TEXT, 'merge');

  const { settings } = await readPreferences(context.platform.keyValueStore);
  expect(settings).toMatchObject(JSON.parse(FIXTURE_BACKUP_TEXT).settings);
});

test('a merge keeps the settings of a phone that has a meal', async () => {
  const context = createTestContext();
  await logMeal(context, [buildItem()]);

  await restoreBackupText(context, FIXTURE_BACKUP_TEXT, 'merge');

  const { settings } = await readPreferences(context.platform.keyValueStore);
  expect(settings).toMatchObject({ language: null, unit: 'g', theme: 'system' });
});

describe.each(['merge', 'replace'])('a %s', mode => {
  async function restoreOverPreferences(preferences) {
    const context = createTestContext();
    await writePreferences(context.platform.keyValueStore, preferences);
    await restoreBackupText(context, FIXTURE_BACKUP_TEXT, mode);
    return readPreferences(context.platform.keyValueStore);
  }

  test('never moves a free review that the phone has recorded', async () => {
    const reviewUnlock = { weekStart: '2027-01-03', unlockedFree: true };

    expect(await restoreOverPreferences({ reviewUnlock })).toMatchObject({ reviewUnlock });
  });

  test('takes the free review of the backup if the phone has none', async () => {
    const { reviewUnlock } = await restoreOverPreferences({});

    expect(reviewUnlock).toEqual(EXPECTED_PREFERENCES.reviewUnlock);
  });

  test('keeps the entitlement of the phone', async () => {
    const { entitlement } = EXPECTED_PREFERENCES;

    expect(await restoreOverPreferences({ entitlement })).toMatchObject({ entitlement });
  });

  test('does not bring the welcome back', async () => {
    const settings = { hasCompletedWelcome: true };

    expect(await restoreOverPreferences({ settings })).toMatchObject({ settings });
  });
});
