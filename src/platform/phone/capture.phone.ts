import BlobUtil from 'react-native-blob-util';
import { captureRef } from 'react-native-view-shot';
import type { ImageCapturer } from '../image.interface';
import type { FileCache } from './cache.phone';

export function createImageCapturer(cache: FileCache): ImageCapturer {
  return {
    async captureImage(viewRef, baseName) {
      const base64 = await captureRef(viewRef, {
        format: 'png',
        // On Android, the library may put a file result in external storage.
        result: 'base64',
        // On iOS, the default renderer returns a blank image for a tall view.
        useRenderInContext: true,
      });
      return cache.createFile(`${baseName}.png`, 'image/png', path =>
        BlobUtil.fs.writeFile(path, base64, 'base64'),
      );
    },
  };
}
