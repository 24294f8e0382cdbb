import { parseBackup } from '../../src/rules/backupReader.rule';
import { loadDraft } from '../../src/services/draft.service';
import {
  COVER_FILE_NAME,
  EXPECTED_DRAFT,
  EXPECTED_PREFERENCES,
  EXPECTED_RECORDS,
} from '../fixtures/v1/expected';
import {
  createRestoredContext,
  FIXTURE_BACKUP_TEXT,
  readFixture,
  readStoredData,
} from '../support/backup.support';
import { createTestContext } from '../support/diary.support';

const COVER_BASE64 = readFixture(`covers/${COVER_FILE_NAME}`).toString('base64');

async function installFixtureFiles() {
  const context = createTestContext();
  const { databases, covers, keyValueStore } = context.platform;
  await databases.writeDiaryFile(readFixture('diary.sqlite'));
  await covers.writeCover(COVER_FILE_NAME, COVER_BASE64);
  for (const [key, value] of Object.entries(JSON.parse(readFixture('preferences.json')))) {
    await keyValueStore.setItem(key, value);
  }
  return context;
}

describe('data stored in the version 1 formats', () => {
  test('the diary, its cover and the preferences open whole', async () => {
    const context = await installFixtureFiles();

    expect(await readStoredData(context)).toEqual({
      records: EXPECTED_RECORDS,
      preferences: EXPECTED_PREFERENCES,
      base64ByCoverName: { [COVER_FILE_NAME]: COVER_BASE64 },
    });
  });

  test('the unsaved draft opens whole', async () => {
    expect(await loadDraft(await installFixtureFiles())).toEqual(EXPECTED_DRAFT);
  });

  test('the backup file restores whole', async () => {
    const context = await createRestoredContext(FIXTURE_BACKUP_TEXT);

    const { records, preferences, base64ByCoverName } = await readStoredData(context);

    expect(records).toEqual(EXPECTED_RECORDS);
    expect(base64ByCoverName).toEqual({ [COVER_FILE_NAME]: COVER_BASE64 });
    expect(preferences).toMatchObject({
      settings: { language: 'de', unit: 'oz', theme: 'dark' },
      reviewUnlock: { weekStart: '2026-12-28', unlockedFree: true },
    });
  });

  test('the backup file keeps its export time', () => {
    expect(parseBackup(FIXTURE_BACKUP_TEXT).backup.exportedAt).toBe('2027-01-07T12:30:00.000Z');
  });
});
