import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { FileSharer } from '../file.interface';
import type { FileCache } from './cache.phone';

export function createFileSharer(cache: FileCache): FileSharer {
  return {
    writeTextFile(fileName, mimeType, text) {
      return cache.createFile(fileName, mimeType, path =>
        BlobUtil.fs.writeFile(path, text, 'utf8'),
      );
    },
    async shareFile({ uri, mimeType }) {
      // On Android, `success` is also false if the chosen app returns no result, as many do.
      const { success } = await Share.open({ url: uri, type: mimeType, failOnCancel: false });
      return success ? 'shared' : 'cancelled';
    },
  };
}
