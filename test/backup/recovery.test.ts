import { parseBackup } from '../../src/rules/backupReader.rule';
import {
  archiveUnreadableDiary,
  recoverFromBackup,
} from '../../src/services/backupRecovery.service';
import { loadDraft } from '../../src/services/draft.service';
import { EXPECTED_RECORDS } from '../fixtures/v1/expected';
import {
  createRestoredContext,
  FIXTURE_BACKUP_TEXT,
  readFixture,
  readRecords,
} from '../support/backup.support';
import { createTestContext } from '../support/diary.support';
import { DISK_FULL_MESSAGE } from '../support/fault.support';

const { backup } = parseBackup(FIXTURE_BACKUP_TEXT);

const SQLITE_HEADER_LENGTH = 100;
const DAMAGED_BYTES = readFixture('diary.sqlite').fill(0, 0, SQLITE_HEADER_LENGTH);

describe('a diary that does not open', () => {
  let context;

  beforeEach(async () => {
    context = createTestContext();
    await context.platform.databases.writeDiaryFile(DAMAGED_BYTES);
    await context.platform.covers.writeCover('old.jpg', 'b2xk');
    await expect(loadDraft(context)).rejects.toThrow('SQLITE_NOTADB');
  });

  test('is archived unchanged, with its covers, by a restore', async () => {
    await recoverFromBackup(context, { backup });

    expect(context.platform.databases.archivedDiaries).toEqual([
      { bytes: DAMAGED_BYTES, base64ByCoverName: { 'old.jpg': 'b2xk' } },
    ]);
  });

  test('is replaced by the diary in the backup', async () => {
    await recoverFromBackup(context, { backup });

    expect(await readRecords(context)).toEqual(EXPECTED_RECORDS);
  });

  test('is restored without the settings of the backup', async () => {
    const { preferences } = await recoverFromBackup(context, { backup });

    expect(preferences.settings).toEqual({ language: null, unit: 'g', theme: 'system' });
  });

  test('is replaced by an empty diary if it is only archived', async () => {
    await archiveUnreadableDiary(context);

    expect(await readRecords(context)).toEqual(await readRecords(createTestContext()));
  });

  test('is archived only once if the first restore fails', async () => {
    jest
      .spyOn(context.platform.covers, 'writeCover')
      .mockRejectedValueOnce(new Error(DISK_FULL_MESSAGE));
    await expect(recoverFromBackup(context, { backup })).rejects.toThrow(DISK_FULL_MESSAGE);

    await recoverFromBackup(context, { backup });

    expect(context.platform.databases.archivedDiaries).toHaveLength(1);
  });
});

test('a diary that opens after all is not archived', async () => {
  const context = await createRestoredContext();

  await archiveUnreadableDiary(context);

  expect(await readRecords(context)).toEqual(EXPECTED_RECORDS);
});
