import { isPlainObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { MAX_BACKUP_BYTES } from '../../src/constants/backup.constant';
import { parseBackup } from '../../src/rules/backupReader.rule';
import { pickBackup } from '../../src/services/backupPicker.service';
import { EXPECTED_PREFERENCES, EXPECTED_RECORDS } from '../fixtures/v1/expected';
import { FIXTURE_BACKUP_TEXT } from '../support/backup.support';
import { createTestContext } from '../support/diary.support';

const FILE = JSON.parse(FIXTURE_BACKUP_TEXT);

function parseEditedBackup(path, value) {
  return parseBackup(JSON.stringify(set(JSON.parse(FIXTURE_BACKUP_TEXT), path, value)));
}

function reverseKeys(_key, value) {
  return isPlainObject(value) ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function pickDocument(document) {
  return pickBackup(createTestContext({ documents: { pickDocument: async () => document } }));
}

describe('a backup that was saved again', () => {
  test.each([
    ['a byte-order mark', `\uFEFF${FIXTURE_BACKUP_TEXT}`],
    ['tab indentation', JSON.stringify(FILE, null, '\t')],
    ['Windows line ends', `${JSON.stringify(FILE, null, 2)}\n`.replaceAll('\n', '\r\n')],
    ['another key order', JSON.stringify(FILE, reverseKeys)],
    ['escaped characters', FIXTURE_BACKUP_TEXT.replaceAll('🍫', '\\ud83c\\udf6b')],
    ['timestamps without milliseconds', FIXTURE_BACKUP_TEXT.replaceAll('.000Z', 'Z')],
    [
      'timestamps in local time',
      FIXTURE_BACKUP_TEXT.replaceAll('T08:00:00.000Z', 'T09:00:00+01:00'),
    ],
  ])('with %s holds the same diary', (_description, text) => {
    expect(parseBackup(text).backup.records).toEqual(EXPECTED_RECORDS);
  });

  test.each([
    ['little-endian', Buffer.from(`\uFEFF${FIXTURE_BACKUP_TEXT}`, 'utf16le')],
    ['big-endian', Buffer.from(`\uFEFF${FIXTURE_BACKUP_TEXT}`, 'utf16le').swap16()],
  ])('as %s UTF-16 names the encoding', (_description, bytes) => {
    expect(parseBackup(bytes.toString('utf8')).error).toEqual({ code: 'utf16' });
  });
});

describe('a refused file names its cause', () => {
  test.each([
    ['an empty file', ' \n', 'empty'],
    ['a text file', 'Milk, eggs, lentils', 'notABackup'],
    ['other JSON', '{"meals":[]}', 'notABackup'],
    ['a cut-off backup', FIXTURE_BACKUP_TEXT.slice(0, -100), 'malformed'],
    ['a newer backup', '{"schemaVersion":2}', 'newerVersion'],
  ])('for %s', (_description, text, code) => {
    expect(parseBackup(text).error).toEqual({ code });
  });

  test.each([
    ['meals', undefined, 'invalidValue'],
    ['meals[0].date', '2027-02-30', 'invalidValue'],
    ['meals[0].updatedAt', 'yesterday', 'invalidValue'],
    ['meals[0].minuteOfDay', 1440, 'invalidValue'],
    ['meals[0].name', 'x'.repeat(61), 'invalidValue'],
    ['meals[0].items', [], 'invalidValue'],
    ['meals[0].items[0].quantity', 0, 'invalidValue'],
    ['meals[0].items[0].quantity', 26, 'invalidValue'],
    ['savedMeals[1].items[0].quantity', 5001, 'invalidValue'],
    ['savedMeals[1].portions', 51, 'invalidValue'],
    ['labelFoods[0].protein', -1, 'invalidValue'],
    ['goalHistory[0].fiber', 81, 'invalidValue'],
    ['covers[0].fileName', '../diary.jpg', 'invalidValue'],
    ['covers[0].base64', 'not base64!', 'invalidValue'],
    ['meals[0].items[0].unit', 'slice', 'unknownUnit'],
    ['meals[0].items[1].unit', 'g', 'unknownUnit'],
    ['meals[0].items[0].snapshotId', 99, 'danglingReference'],
    ['savedMeals[0].folderId', 'missing', 'danglingReference'],
    ['savedMeals[0].coverFileName', 'missing.jpg', 'danglingReference'],
  ])('when %s is %j', (path, value, code) => {
    expect(parseEditedBackup(path, value).error).toEqual({ code, path });
  });

  test.each([
    ['labelFoods[0]', 'protein', 501, 'invalidValue'],
    ['foodSnapshots[0]', 'food.nutrients.protein', 120, 'invalidValue'],
    ['foodSnapshots[0]', 'food.nutrients.kcal', 1500, 'invalidValue'],
    ['foodSnapshots[0]', 'food.defaultAmount.unit', 'slice', 'unknownUnit'],
  ])('when %s has a %s of %j', (path, field, value, code) => {
    expect(parseEditedBackup(`${path}.${field}`, value).error).toEqual({ code, path });
  });

  test.each([
    'goalHistory',
    'meals',
    'savedMeals',
    'labelFoods',
    'folders',
    'recents',
    'foodSnapshots',
    'covers',
  ])('when %s has one id twice', key => {
    const path = `${key}[${FILE[key].length}]`;

    expect(parseEditedBackup(path, FILE[key][0]).error).toEqual({ code: 'duplicateId', path });
  });
});

test('an entitlement that was added to the file is ignored', () => {
  const parsed = parseEditedBackup('entitlement', EXPECTED_PREFERENCES.entitlement);

  expect(parsed).toEqual(parseBackup(FIXTURE_BACKUP_TEXT));
});

describe('picking a file', () => {
  test('a file over 100 MB is refused before it is read', async () => {
    const readText = jest.fn();

    const { error } = await pickDocument({ byteCount: MAX_BACKUP_BYTES + 1, readText });

    expect(error).toEqual({ code: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  test('a file that cannot be read says so', async () => {
    const readText = () => Promise.reject(new Error('The picked document is not valid UTF-8'));

    expect(await pickDocument({ byteCount: 10, readText })).toEqual({
      error: { code: 'unreadable' },
    });
  });

  test('cancelling the picker is not an error', async () => {
    expect(await pickDocument(null)).toBeNull();
  });
});
