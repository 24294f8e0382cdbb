import BlobUtil from 'react-native-blob-util';
import type { CoverStore } from '../image.interface';
import { COVER_LOCATION, prepareLocation, resolveLocation } from './directory.phone';
import { convertPathToUri, joinPath } from './path.phone';

const { fs } = BlobUtil;

function getCoverPath(fileName: string): string {
  return joinPath(resolveLocation(COVER_LOCATION), fileName);
}

export const coverStore: CoverStore = {
  async writeCover(fileName, base64) {
    await prepareLocation(COVER_LOCATION);
    await fs.writeFile(getCoverPath(fileName), base64, 'base64');
  },
  async readCover(fileName) {
    return fs.readFile(getCoverPath(fileName), 'base64');
  },
  async removeCover(fileName) {
    const path = getCoverPath(fileName);
    // On Android `unlink` rejects if the file is missing.
    if (await fs.exists(path)) {
      await fs.unlink(path);
    }
  },
  async listCovers() {
    return fs.ls(await prepareLocation(COVER_LOCATION));
  },
  async getCoverUri(fileName) {
    return convertPathToUri(getCoverPath(fileName));
  },
};
