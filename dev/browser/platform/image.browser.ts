import html2canvas from 'html2canvas-pro';
import type { ImageCapturer } from '../../../src/platform/image.interface';

const PIXEL_RATIO = 2;
const MIME_TYPE = 'image/png';

// react-native-view-shot uses the same renderer on the web, but has no option for its scale.
export const browserImageCapturer: ImageCapturer = {
  async captureImage(viewRef, baseName) {
    const element: unknown = viewRef.current;
    if (!(element instanceof HTMLElement)) {
      throw new Error(`Cannot capture "${baseName}": viewRef is not attached to a view`);
    }
    const canvas = await html2canvas(element, {
      scale: PIXEL_RATIO,
      backgroundColor: null,
      logging: false,
    });
    return { uri: canvas.toDataURL(MIME_TYPE), fileName: `${baseName}.png`, mimeType: MIME_TYPE };
  },
};
