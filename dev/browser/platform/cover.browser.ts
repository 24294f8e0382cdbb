import type { CoverStore } from '../../../src/platform/image.interface';
import { diaryGeneration } from '../state/diary.state';
import { getDirectory, listEntryNames } from './opfs.browser';

function getCoverDirectory(): Promise<FileSystemDirectoryHandle> {
  return getDirectory(`covers-${diaryGeneration.read()}`);
}

async function readCover(fileName: string): Promise<string> {
  const directory = await getCoverDirectory();
  const fileHandle = await directory.getFileHandle(fileName);
  const file = await fileHandle.getFile();
  return file.text();
}

/** Stores each cover as base64 text in the origin private file system. */
export const browserCoverStore: CoverStore = {
  async writeCover(fileName, base64) {
    const directory = await getCoverDirectory();
    const fileHandle = await directory.getFileHandle(fileName, { create: true });
    const stream = await fileHandle.createWritable();
    await stream.write(base64);
    await stream.close();
  },
  readCover,
  async removeCover(fileName) {
    const directory = await getCoverDirectory();
    // As on the phone, removing a missing file succeeds.
    if ((await listEntryNames(directory)).includes(fileName)) {
      await directory.removeEntry(fileName);
    }
  },
  listCovers: async () => listEntryNames(await getCoverDirectory()),
  getCoverUri: async fileName => `data:image/jpeg;base64,${await readCover(fileName)}`,
};
