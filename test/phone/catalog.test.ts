import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { openNodeDatabase } from '../../dev/node/sqlite.node';
import {
  directories,
  isExcludedFromBackup,
  listFiles,
  nativeFiles,
} from './simulators/file.simulator';
import { OPERATING_SYSTEMS, startPlatform } from './simulators/phone.simulator';

const ASSET_PATH = `${directories.assets}/catalog.sqlite`;

async function bundleCatalog(foodName) {
  const database = await openNodeDatabase();
  await database.execute('CREATE TABLE food (name)');
  await database.execute('INSERT INTO food VALUES (?)', [foodName]);
  const bytes = database.exportBytes();
  const manifest = {
    sha256: createHash('sha256').update(bytes).digest('hex'),
    byteCount: bytes.length,
  };
  fs.writeFileSync(ASSET_PATH, bytes);
  fs.writeFileSync(`${directories.assets}/catalog.json`, JSON.stringify(manifest));
}

async function startAndReadFood(os) {
  const catalog = await startPlatform(os).databases.openCatalog();
  const [food] = await catalog.execute('SELECT name FROM food');
  await catalog.close();
  return food.name;
}

beforeEach(() => bundleCatalog('Lentils'));

describe.each(OPERATING_SYSTEMS)('the catalog on %s', os => {
  test('opens at the first start', async () => {
    expect(await startAndReadFood(os)).toBe('Lentils');
  });

  test('refuses writes', async () => {
    const catalog = await startPlatform(os).databases.openCatalog();

    await expect(catalog.execute('DELETE FROM food')).rejects.toThrow('readonly');
  });

  test('is copied once for a version', async () => {
    const copy = jest.spyOn(nativeFiles, 'cp');

    await startAndReadFood(os);
    await startAndReadFood(os);

    expect(copy).toHaveBeenCalledTimes(1);
  });

  test('is copied once for concurrent calls', async () => {
    const copy = jest.spyOn(nativeFiles, 'cp');
    const { databases } = startPlatform(os);

    await Promise.all([databases.openCatalog(), databases.openDiary(), databases.openCatalog()]);

    expect(copy).toHaveBeenCalledTimes(1);
  });

  test('replaces the previous version after an update', async () => {
    await startAndReadFood(os);
    await bundleCatalog('Lupins');

    expect(await startAndReadFood(os)).toBe('Lupins');
    expect(listFiles(directories.documents)).toHaveLength(1);
  });

  test('recovers from an interrupted copy at the next start', async () => {
    jest.spyOn(nativeFiles, 'cp').mockImplementationOnce((_source, destination, callback) => {
      fs.writeFileSync(destination, 'SQLite format');
      callback('No space left on device');
    });
    await expect(startAndReadFood(os)).rejects.toThrow('No space left');

    expect(await startAndReadFood(os)).toBe('Lentils');
    expect(listFiles(directories.documents)).toHaveLength(1);
  });

  test('replaces an installed copy that was truncated', async () => {
    await startAndReadFood(os);
    fs.truncateSync(listFiles(directories.documents)[0], 100);

    expect(await startAndReadFood(os)).toBe('Lentils');
  });

  test('rejects a copy with the wrong checksum', async () => {
    fs.writeFileSync(ASSET_PATH, fs.readFileSync(ASSET_PATH).reverse());

    await expect(startAndReadFood(os)).rejects.toThrow('SHA-256');
  });

  test('rejects a missing asset instead of opening an empty database', async () => {
    fs.rmSync(ASSET_PATH);

    await expect(startPlatform(os).databases.openCatalog()).rejects.toThrow('ENOENT');
  });
});

test('the catalog is excluded from iOS backups', async () => {
  await startAndReadFood('ios');

  expect(listFiles(directories.documents).map(isExcludedFromBackup)).toEqual([true]);
});
