import { delay } from 'es-toolkit';
import { Linking, Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { PHOTO_QUALITY } from '../../constants/phone.constant';
import type { PhotoPicker } from '../image.interface';

const IOS_PICKER_DISMISSAL_MS = 500;

export const photoPicker: PhotoPicker = {
  async pickPhoto(maxDimension) {
    const { assets, didCancel, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      quality: PHOTO_QUALITY,
      includeBase64: true,
      // Converts HEIC, so that a cover in a backup displays on every phone.
      assetRepresentationMode: 'compatible',
      // This option makes iOS request photo library permission. Android's picker needs none.
      includeExtra: Platform.OS === 'ios',
    });

    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    const base64 = assets?.[0]?.base64;
    if (!base64) {
      throw new Error(`The photo picker failed: ${errorMessage ?? errorCode ?? 'no image data'}`);
    }
    if (Platform.OS === 'ios') {
      // The library resolves during its picker's dismissal, when the sheet below cannot close yet.
      await delay(IOS_PICKER_DISMISSAL_MS);
    }
    return { status: 'picked', base64 };
  },
  openPermissionSettings: () => Linking.openSettings(),
};
