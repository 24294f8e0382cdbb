import { Platform } from 'react-native';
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
      const { success } = await Share.open({ url: uri, type: mimeType, failOnCancel: false });
      if (success) {
        return 'shared';
      }
      // Android gives RESULT_CANCELED both for a dismissed sheet and for an app that sets no result.
      return Platform.OS === 'android' ? 'unconfirmed' : 'cancelled';
    },
  };
}
