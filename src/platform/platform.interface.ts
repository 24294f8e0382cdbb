import type { DeviceLocale } from '../types/language.type';
import type { WidgetSnapshot } from '../types/widget.type';
import type { DatabaseProvider } from './database.interface';
import type { DocumentPicker, FileSharer, PdfGenerator } from './file.interface';
import type { CoverStore, ImageCapturer, PhotoPicker } from './image.interface';
import type { PurchaseService } from './purchase.interface';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface WidgetBridge {
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}

export interface LocaleProvider {
  getDeviceLocale(): DeviceLocale;
}

export interface Clock {
  getNow(): Date;
}

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface AppPlatform {
  databases: DatabaseProvider;
  keyValueStore: KeyValueStore;
  files: FileSharer;
  documents: DocumentPicker;
  photos: PhotoPicker;
  covers: CoverStore;
  pdf: PdfGenerator;
  images: ImageCapturer;
  widget: WidgetBridge;
  locale: LocaleProvider;
  clock: Clock;
  /** `null` in a build that has no store. */
  purchases: PurchaseService | null;
}
