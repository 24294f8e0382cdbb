import { flattenObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { parseBackup } from '../../src/rules/backupReader.rule';
import { upsertRecords } from '../../src/storage/backup.storage';
import {
  createRestoredContext,
  exportBackupText,
  FIXTURE_BACKUP_TEXT,
  readStoredData,
  restoreBackupText,
} from '../support/backup.support';
import { createTestContext } from '../support/diary.support';
import { recordsArbitrary } from './records.arbitrary';

fc.configureGlobal({ seed: 2027, numRuns: 60 });

/** The fixture backup with any JSON in place of one of its values. */
const editedBackupText = fc
  .tuple(
    fc.constantFrom(...Object.keys(flattenObject(JSON.parse(FIXTURE_BACKUP_TEXT)))),
    fc.jsonValue({ maxDepth: 1 }),
  )
  .map(([path, value]) => JSON.stringify(set(JSON.parse(FIXTURE_BACKUP_TEXT), path, value)));

const truncatedBackupText = fc
  .nat(FIXTURE_BACKUP_TEXT.length)
  .map(length => FIXTURE_BACKUP_TEXT.slice(0, length));

async function createFilledContext(records) {
  const context = createTestContext();
  await context.diary.write(sql => upsertRecords(sql, records));
  return context;
}

test('export then restore is the identity', async () => {
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async records => {
      const context = await createFilledContext(records);

      const restoredContext = await createRestoredContext(await exportBackupText(context));

      expect(await readStoredData(restoredContext)).toEqual(await readStoredData(context));
    }),
  );
});

test('merging twice equals merging once', async () => {
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, recordsArbitrary, async (phoneRecords, backupRecords) => {
      const text = await exportBackupText(await createFilledContext(backupRecords));
      const context = await createFilledContext(phoneRecords);
      await restoreBackupText(context, text, 'merge');
      const dataAfterOneMerge = await readStoredData(context);

      await restoreBackupText(context, text, 'merge');

      expect(await readStoredData(context)).toEqual(dataAfterOneMerge);
    }),
  );
});

test('the reader never throws', () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    editedBackupText,
    truncatedBackupText,
  );

  fc.assert(
    fc.property(anyText, text => {
      expect(() => parseBackup(text)).not.toThrow();
    }),
    { numRuns: 1000 },
  );
});

test('an edited file that the reader accepts restores, and exports as a valid backup', async () => {
  const acceptedText = editedBackupText.filter(text => !parseBackup(text).error);

  await fc.assert(
    fc.asyncProperty(acceptedText, async text => {
      const exportedText = await exportBackupText(await createRestoredContext(text));

      expect(parseBackup(exportedText).error).toBeUndefined();
    }),
  );
});
