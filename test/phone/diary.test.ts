import path from 'node:path';
import {
  directories,
  isExcludedFromBackup,
  listFiles,
  nativeFiles,
} from './simulators/file.simulator';
import { OPERATING_SYSTEMS, startPlatform } from './simulators/phone.simulator';
import { nativeSqlite } from './simulators/sqlite.simulator';

async function createDiary(databases) {
  const diary = await databases.openDiary();
  await diary.execute('CREATE TABLE item (name, grams)');
  await diary.execute('INSERT INTO item VALUES (?, ?)', ['Lentils', 198]);
  return diary;
}

async function listNames(diary) {
  return (await diary.execute('SELECT name FROM item')).map(row => row.name);
}

describe.each(OPERATING_SYSTEMS)('the diary on %s', os => {
  test('binds text, numbers and null', async () => {
    const diary = await startPlatform(os).databases.openDiary();

    const rows = await diary.execute('SELECT ? AS name, ? AS grams, ? AS fiber', [
      "Pâte d'amande",
      12.5,
      null,
    ]);

    expect(rows).toEqual([{ name: "Pâte d'amande", grams: 12.5, fiber: null }]);
  });

  test.each([
    ['COMMIT', ['Lentils', 'Rice']],
    ['ROLLBACK', ['Lentils']],
  ])('ends a transaction with %s', async (endStatement, expectedNames) => {
    const diary = await createDiary(startPlatform(os).databases);

    await diary.execute('BEGIN IMMEDIATE');
    await diary.execute("INSERT INTO item VALUES ('Rice', 150)");
    await diary.execute(endStatement);

    expect(await listNames(diary)).toEqual(expectedNames);
  });

  test('rolls back after a failed statement', async () => {
    const diary = await createDiary(startPlatform(os).databases);
    await diary.execute('BEGIN');
    await diary.execute('DELETE FROM item');

    await expect(diary.execute('DELETE FROM missing')).rejects.toThrow('no such table');
    await diary.execute('ROLLBACK');

    expect(await listNames(diary)).toEqual(['Lentils']);
  });

  test('keeps temporary tables in memory', async () => {
    const diary = await startPlatform(os).databases.openDiary();

    expect(await diary.execute('PRAGMA temp_store')).toEqual([{ temp_store: 2 }]);
  });

  test('completes a pending statement before it closes', async () => {
    const { databases } = startPlatform(os);
    const diary = await createDiary(databases);

    await Promise.all([diary.execute("INSERT INTO item VALUES ('Rice', 150)"), diary.close()]);

    expect(await listNames(await databases.openDiary())).toEqual(['Lentils', 'Rice']);
  });

  test('replaces a connection that was left open', async () => {
    const { databases } = startPlatform(os);
    const earlierDiary = await createDiary(databases);

    const diary = await databases.openDiary();

    await expect(listNames(earlierDiary)).rejects.toThrow('is closed');
    expect(await listNames(diary)).toEqual(['Lentils']);
  });

  test('stays open when a replaced connection is closed', async () => {
    const { databases } = startPlatform(os);
    const earlierDiary = await createDiary(databases);
    const diary = await databases.openDiary();

    await earlierDiary.close();

    expect(await listNames(diary)).toEqual(['Lentils']);
  });

  test('opens when a JavaScript reload left the native handle open', async () => {
    const { databases } = startPlatform(os);
    await (await createDiary(databases)).close();
    nativeSqlite.open('diary.sqlite', 'data/diary');

    expect(await listNames(await databases.openDiary())).toEqual(['Lentils']);
  });

  test('opens after a failed attempt', async () => {
    const { databases } = startPlatform(os);
    await createDiary(databases);
    jest.spyOn(nativeSqlite, 'open').mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });

    await expect(databases.openDiary()).rejects.toThrow('unable to open');

    expect(await listNames(await databases.openDiary())).toEqual(['Lentils']);
  });

  test('is empty after it is archived', async () => {
    const { databases } = startPlatform(os);
    await (await createDiary(databases)).close();

    await databases.archiveDiary();

    const diary = await databases.openDiary();
    expect(await diary.execute('SELECT name FROM sqlite_schema')).toEqual([]);
  });

  test('keeps every archive with its covers', async () => {
    const { databases, covers } = startPlatform(os);

    for (const coverName of ['first.jpg', 'second.jpg']) {
      await (await createDiary(databases)).close();
      await covers.writeCover(coverName, 'AAAA');
      await databases.archiveDiary();
    }

    const fileNames = listFiles(directories.documents).map(file => path.basename(file));
    expect(fileNames).toEqual(['first.jpg', 'diary.sqlite', 'second.jpg', 'diary.sqlite']);
  });
});

describe('iOS backups', () => {
  test('contain no diary, cover or archive', async () => {
    const { databases, covers } = startPlatform('ios');
    await (await createDiary(databases)).close();
    await databases.archiveDiary();
    await createDiary(databases);
    await covers.writeCover('cover.jpg', 'AAAA');

    expect(listFiles(directories.documents).map(isExcludedFromBackup)).toEqual([true, true, true]);
  });

  test('no diary is created unless the exclusion succeeds', async () => {
    jest
      .spyOn(nativeFiles, 'excludeFromBackupKey')
      .mockRejectedValue(new Error('read-only volume'));

    await expect(startPlatform('ios').databases.openDiary()).rejects.toThrow('read-only volume');

    expect(listFiles(directories.documents)).toEqual([]);
  });
});
