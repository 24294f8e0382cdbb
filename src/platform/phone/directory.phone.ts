import { limitAsync } from 'es-toolkit';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

// A location is a path relative to the documents directory, as nitro-sqlite expects it.
const DATA_LOCATION = 'data';
export const CATALOG_LOCATION = `${DATA_LOCATION}/catalog`;
export const DIARY_LOCATION = `${DATA_LOCATION}/diary`;
export const COVER_LOCATION = `${DIARY_LOCATION}/covers`;

export function resolveLocation(location: string): string {
  return `${fs.dirs.DocumentDir}/${location}`;
}

/**
 * Creates the directory at `location` if it is missing, and resolves to its path. On iOS it also
 * excludes the data directory from backups; on Android the manifest does that.
 * Calls run one at a time, because `mkdir` rejects if the directory exists.
 */
export const prepareLocation = limitAsync(async (location: string): Promise<string> => {
  const directory = resolveLocation(location);
  if (!(await fs.exists(directory))) {
    await fs.mkdir(directory);
  }
  if (Platform.OS === 'ios') {
    // The library prefixes `file://` without escaping, and reports success for an invalid URL.
    await BlobUtil.ios.excludeFromBackupKey(encodeURI(resolveLocation(DATA_LOCATION)));
  }
  return directory;
}, 1);

/** Removes the files and subdirectories of `directory` whose name satisfies `predicate`. */
export async function removeEntries(
  directory: string,
  predicate: (name: string) => boolean,
): Promise<void> {
  const names = (await fs.ls(directory)).filter(predicate);
  await Promise.all(names.map(name => fs.unlink(`${directory}/${name}`)));
}
