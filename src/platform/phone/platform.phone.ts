import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppPlatform } from '../platform.interface';
import { openFileCache } from './cache.phone';
import { createImageCapturer } from './capture.phone';
import { coverStore } from './cover.phone';
import { databaseProvider } from './database.phone';
import { documentPicker } from './document.phone';
import { localeProvider } from './locale.phone';
import { createPdfGenerator } from './pdf.phone';
import { photoPicker } from './photo.phone';
import { createFileSharer } from './share.phone';
import NativeWidget from './specs/NativeWidget';

/** Call once at start: it also clears the files that earlier runs left in the cache. */
export function createPhonePlatform(): AppPlatform {
  const cache = openFileCache();

  return {
    databases: databaseProvider,
    // The default store is the one that the library excludes from iOS backups.
    keyValueStore: AsyncStorage,
    files: createFileSharer(cache),
    documents: documentPicker,
    photos: photoPicker,
    covers: coverStore,
    pdf: createPdfGenerator(cache),
    images: createImageCapturer(cache),
    widget: { writeSnapshot: snapshot => NativeWidget.writeSnapshot(JSON.stringify(snapshot)) },
    locale: localeProvider,
    clock: { getNow: () => new Date() },
    purchases: null,
  };
}
