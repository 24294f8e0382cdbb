import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { ShareableFile } from './file.interface';

export type PhotoPickResult =
  { status: 'picked'; base64: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Picks one photo, downsized so that neither side exceeds `maxDimension` pixels. */
  pickPhoto(maxDimension: number): Promise<PhotoPickResult>;
  openPermissionSettings(): Promise<void>;
}

/** Cover image files, kept in the diary's directory. */
export interface CoverStore {
  writeCover(fileName: string, base64: string): Promise<void>;
  /** Resolves to base64. Rejects if the file is missing. */
  readCover(fileName: string): Promise<string>;
  removeCover(fileName: string): Promise<void>;
  listCovers(): Promise<string[]>;
  /** Resolves to a URI that `Image` can display. */
  getCoverUri(fileName: string): Promise<string>;
}

export interface ImageCapturer {
  /** Renders a laid-out view, at its full height, to a PNG named `baseName`.png. */
  captureImage(viewRef: RefObject<View | null>, baseName: string): Promise<ShareableFile>;
}
