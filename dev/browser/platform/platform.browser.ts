import type { AppPlatform } from '../../../src/platform/platform.interface';
import { seedSampleDiary } from '../../sample/diary.sample';
import { pendingReinstall, type ReinstallRequest } from '../state/reinstall.state';
import { widgetSnapshot } from '../state/widget.state';
import { browserClock } from './clock.browser';
import { browserCoverStore } from './cover.browser';
import { openBrowserDatabases } from './database.browser';
import { browserFileSharer, browserPdfGenerator } from './file.browser';
import { browserImageCapturer } from './image.browser';
import { browserKeyValueStore, clearKeyValueStore } from './keyValue.browser';
import { browserLocaleProvider } from './locale.browser';
import { browserDocumentPicker, browserPhotoPicker } from './picker.browser';
import { browserPurchaseService } from './purchase.browser';

async function initializeAppData(platform: AppPlatform, request: ReinstallRequest): Promise<void> {
  clearKeyValueStore();
  widgetSnapshot.write(null);
  for (const [key, value] of Object.entries(request.storedValues)) {
    await platform.keyValueStore.setItem(key, value);
  }
  if (request.sampleDayCount > 0) {
    await seedSampleDiary(platform, { dayCount: request.sampleDayCount });
  }
}

export async function openBrowserPlatform(): Promise<AppPlatform> {
  const reinstallRequest = pendingReinstall.read();
  pendingReinstall.write(null);

  const platform: AppPlatform = {
    databases: await openBrowserDatabases({ shouldEraseFiles: reinstallRequest !== null }),
    keyValueStore: browserKeyValueStore,
    files: browserFileSharer,
    documents: browserDocumentPicker,
    photos: browserPhotoPicker,
    covers: browserCoverStore,
    pdf: browserPdfGenerator,
    images: browserImageCapturer,
    widget: { writeSnapshot: async snapshot => widgetSnapshot.write(snapshot) },
    locale: browserLocaleProvider,
    clock: browserClock,
    purchases: browserPurchaseService,
  };
  if (reinstallRequest) {
    await initializeAppData(platform, reinstallRequest);
  }
  return platform;
}
