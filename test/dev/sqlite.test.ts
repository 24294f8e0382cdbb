import { openNodeDatabase } from '../../dev/node/sqlite.node';

describe('SQLite in Node', () => {
  let database;

  beforeEach(async () => {
    database = await openNodeDatabase();
    await database.execute('CREATE TABLE note (id INTEGER PRIMARY KEY, text TEXT)');
    await database.execute('INSERT INTO note VALUES (?, ?)', [1, 'first']);
  });

  afterEach(() => database.close());

  test.each([7, 1_799_325_000_000, 2.5, 'Müsli 🥣', '', null])(
    'returns the parameter %p unchanged',
    async value => {
      expect(await database.execute('SELECT ? AS value', [value])).toStrictEqual([{ value }]);
    },
  );

  test('opens exported bytes as a writable copy', async () => {
    const copy = await openNodeDatabase(Buffer.from(database.exportBytes()));
    await copy.execute('INSERT INTO note VALUES (?, ?)', [2, 'x'.repeat(100_000)]);

    expect(await copy.execute('SELECT id FROM note')).toEqual([{ id: 1 }, { id: 2 }]);
  });

  test('rejects invalid SQL with an Error', async () => {
    await expect(database.execute('SELECT * FROM missing')).rejects.toBeInstanceOf(Error);
  });

  test('reuses a statement after it has failed', async () => {
    const sql = 'INSERT INTO note VALUES (?, ?) RETURNING id';
    await expect(database.execute(sql, [1, 'duplicate'])).rejects.toThrow('UNIQUE');

    expect(await database.execute(sql, [2, 'second'])).toEqual([{ id: 2 }]);
  });

  test('returns a column that was added after the statement was cached', async () => {
    await database.execute('SELECT * FROM note');
    await database.execute('ALTER TABLE note ADD COLUMN rank INTEGER DEFAULT 3');

    expect(await database.execute('SELECT * FROM note')).toEqual([
      { id: 1, text: 'first', rank: 3 },
    ]);
  });

  test('applies a cached pragma again', async () => {
    await database.execute('PRAGMA foreign_keys = ON');
    await database.execute('PRAGMA foreign_keys = OFF');
    await database.execute('PRAGMA foreign_keys = ON');

    expect(await database.execute('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });
});
