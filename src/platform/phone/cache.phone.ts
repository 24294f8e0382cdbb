import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid, validate as isUuid } from 'uuid';
import type { ShareableFile } from '../file.interface';
import { removeEntries } from './directory.phone';
import { convertPathToUri, joinPath } from './path.phone';

const { fs } = BlobUtil;

export interface FileCache {
  /** Calls `writeFile` with an unused path that ends in `fileName`. */
  createFile(
    fileName: string,
    mimeType: string,
    writeFile: (path: string) => Promise<unknown>,
  ): Promise<ShareableFile>;
}

/**
 * `createFile` and the document picker name their directories with a UUID. The PDF library and the
 * photo picker write to the top level. Other entries belong to the system and may be in use.
 */
function isTemporaryEntry(name: string): boolean {
  return isUuid(name) || name.endsWith('.pdf') || name.startsWith('rn_image_picker_lib_temp_');
}

/** Never rejects: what cannot be removed now is removed at a later start. */
async function removeTemporaryEntries(): Promise<void> {
  const removals = [removeEntries(fs.dirs.CacheDir, isTemporaryEntry)];
  if (Platform.OS === 'ios') {
    // On iOS the libraries write to the container's tmp directory, which blob-util does not name.
    removals.push(removeEntries(`${fs.dirs.DocumentDir}/../tmp`, () => true));
  }
  await Promise.allSettled(removals);
}

/**
 * Removes the files of earlier runs. New files go in the cache directory, which is in no backup
 * and is the only private directory that react-native-share can serve on Android.
 */
export function openFileCache(): FileCache {
  const cleanup = removeTemporaryEntries();

  return {
    async createFile(fileName, mimeType, writeFile) {
      await cleanup;
      const directory = `${fs.dirs.CacheDir}/${createUuid()}`;
      const path = joinPath(directory, fileName);
      await fs.mkdir(directory);
      await writeFile(path);
      return { uri: convertPathToUri(path), fileName, mimeType };
    },
  };
}
