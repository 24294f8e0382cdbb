import type { DocumentPicker } from '../../../src/platform/file.interface';
import type { PhotoPicker } from '../../../src/platform/image.interface';
import { changePreviewSettings, previewSettings } from '../state/settings.state';

const JPEG_QUALITY = 0.8;

/** Resolves to `null` when the user cancels. */
function pickFile(acceptedTypes = ''): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = acceptedTypes;
  input.hidden = true;
  document.body.append(input);

  return new Promise<File | null>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

async function encodeAsJpegBase64(file: File, maxDimension: number): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(bitmap.width * scale));
  canvas.height = Math.max(1, Math.round(bitmap.height * scale));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY).replace('data:image/jpeg;base64,', '');
}

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const file = await pickFile();
    return file && { byteCount: file.size, readText: () => file.text() };
  },
};

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto(maxDimension) {
    if (previewSettings.read().photoPermission === 'denied') {
      return { status: 'denied' };
    }
    const file = await pickFile('image/*');
    if (!file) {
      return { status: 'cancelled' };
    }
    return { status: 'picked', base64: await encodeAsJpegBase64(file, maxDimension) };
  },
  async openPermissionSettings() {
    if (window.confirm('Phone settings: allow Lupini to use your photos?')) {
      changePreviewSettings({ photoPermission: 'granted' });
    }
  },
};
