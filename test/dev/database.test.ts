import { createTestPlatform } from '../support/platform.support';

describe('the in-memory diary', () => {
  let platform;
  let diary;

  beforeEach(async () => {
    platform = createTestPlatform();
    diary = await platform.databases.openDiary();
    await diary.execute('CREATE TABLE note (text TEXT)');
    await diary.execute("INSERT INTO note VALUES ('committed')");
  });

  test('keeps its rows after it is closed and reopened', async () => {
    await diary.close();
    const reopenedDiary = await platform.databases.openDiary();

    expect(await reopenedDiary.execute('SELECT * FROM note')).toEqual([{ text: 'committed' }]);
  });

  test('discards an open transaction when the app restarts', async () => {
    await diary.execute('BEGIN');
    await diary.execute("INSERT INTO note VALUES ('uncommitted')");
    const reopenedDiary = await platform.databases.openDiary();

    expect(await reopenedDiary.execute('SELECT * FROM note')).toEqual([{ text: 'committed' }]);
  });

  test('has no tables and no covers after it is archived', async () => {
    await platform.covers.writeCover('cover.jpg', 'AAAA');
    await platform.databases.archiveDiary();
    const newDiary = await platform.databases.openDiary();

    expect(await newDiary.execute('SELECT name FROM sqlite_schema')).toEqual([]);
    expect(await platform.covers.listCovers()).toEqual([]);
  });

  test('archives a corrupt file unchanged', async () => {
    const corruptBytes = new Uint8Array(4096).fill(7);
    await platform.databases.writeDiaryFile(corruptBytes);
    await (await platform.databases.openDiary()).close();
    await platform.databases.archiveDiary();

    expect(platform.databases.archivedDiaries[0].bytes).toEqual(corruptBytes);
  });
});
