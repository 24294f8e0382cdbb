import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { once } from 'es-toolkit';
import BlobUtil from 'react-native-blob-util';
import type { DocumentPicker, PickedDocument } from '../file.interface';
import { convertUriToPath } from './path.phone';

const { fs } = BlobUtil;

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`The picked document could not be copied: ${copy.copyError}`);
  }
  return convertUriToPath(copy.localUri);
}

async function readUtf8File(path: string): Promise<string> {
  // Android replaces invalid UTF-8 with U+FFFD. On iOS the call resolves without a value.
  return (await fs.readFile(path, 'utf8')) ?? '\uFFFD';
}

/** Copies the document only when it is needed, so that an oversized one is refused unread. */
async function openDocument({ uri, size }: DocumentPickerResponse): Promise<PickedDocument> {
  const getLocalPath = once(() => copyToCache(uri));
  // An Android document provider may omit the size.
  const byteCount = size ?? (await fs.stat(await getLocalPath())).size;

  return {
    byteCount,
    // On Android, copying an empty file fails.
    readText: async () => (byteCount === 0 ? '' : readUtf8File(await getLocalPath())),
  };
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // No type filter: providers report a backup file under various MIME types.
      const [response] = await pick();
      return await openDocument(response);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
