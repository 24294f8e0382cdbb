import fs from 'node:fs';
import path from 'node:path';
import { directories, listFiles, nativeFiles } from './simulators/file.simulator';
import { OPERATING_SYSTEMS, startPlatform } from './simulators/phone.simulator';

function createFile(filePath) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, 'content');
}

/** Resolves to the names of all files in the cache. An export waits for the cleanup. */
async function startAndExport(os, fileName) {
  await startPlatform(os).files.writeTextFile(fileName, 'application/json', '{}');
  return listFiles(directories.cache).map(file => path.basename(file));
}

describe.each(OPERATING_SYSTEMS)('a start on %s', os => {
  test('removes the exports of the previous run', async () => {
    await startAndExport(os, 'old.json');

    expect(await startAndExport(os, 'new.json')).toEqual(['new.json']);
  });

  test.each([
    'PDF_123.pdf',
    'rn_image_picker_lib_temp_123.jpg',
    'E621E1F8-C36C-495A-93FC-0C247A3E6E5F/document',
  ])('removes the library file %s', async name => {
    createFile(`${directories.cache}/${name}`);

    expect(await startAndExport(os, 'new.json')).toEqual(['new.json']);
  });

  test("keeps the system's cache files", async () => {
    createFile(`${directories.cache}/WebView/index`);

    expect(await startAndExport(os, 'new.json')).toContain('index');
  });

  test('can export although the cleanup failed', async () => {
    jest.spyOn(nativeFiles, 'ls').mockRejectedValue(new Error('I/O error'));

    expect(await startAndExport(os, 'new.json')).toEqual(['new.json']);
  });
});

test('a start on iOS empties the temporary directory', async () => {
  createFile(`${directories.temporary}/app.lupini-Inbox/backup.json`);

  await startAndExport('ios', 'new.json');

  expect(listFiles(directories.temporary)).toEqual([]);
});
