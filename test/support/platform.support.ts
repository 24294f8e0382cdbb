import { createSettableClock } from '../../dev/node/clock.node';
import { createMemoryCoverStore } from '../../dev/node/cover.node';
import { createMemoryDatabaseProvider } from '../../dev/node/database.node';
import {
  createMemoryFile,
  createRecordingFileSharer,
  createRecordingPdfGenerator,
} from '../../dev/node/file.node';
import { createMemoryKeyValueStore } from '../../dev/node/keyValue.node';
import { createRecordingWidgetBridge } from '../../dev/node/widget.node';
import { createFakePurchaseService } from '../../dev/purchases/purchase.fake';
import type { AppPlatform } from '../../src/platform/platform.interface';

/** A Thursday, in local time. */
export const TEST_DATE_TIME = '2027-01-07T12:30';

/**
 * Creates a new en-US install in memory, on real SQLite and the built catalog. Pickers cancel.
 * Beyond `AppPlatform` it has `clock.setNow`, `files.sharedFiles`, `pdf.requests`,
 * `widget.snapshots`, `databases.archivedDiaries` and `databases.writeDiaryFile`.
 */
export function createTestPlatform(overrides: Partial<AppPlatform> = {}) {
  const clock = createSettableClock(TEST_DATE_TIME);
  const covers = createMemoryCoverStore();
  const keyValueStore = createMemoryKeyValueStore();

  const platform = {
    databases: createMemoryDatabaseProvider(overrides.covers ?? covers),
    keyValueStore,
    files: createRecordingFileSharer(),
    documents: { pickDocument: async () => null },
    photos: {
      pickPhoto: async () => ({ status: 'cancelled' }),
      openPermissionSettings: async () => {},
    },
    covers,
    pdf: createRecordingPdfGenerator(),
    images: {
      captureImage: async (_viewRef, baseName) => createMemoryFile(`${baseName}.png`, 'image/png'),
    },
    widget: createRecordingWidgetBridge(),
    locale: {
      getDeviceLocale: () => ({ languageCodes: ['en'], regionCode: 'US', uses24HourClock: false }),
    },
    clock,
    purchases: createFakePurchaseService({ keyValueStore, clock, ...overrides }),
  } satisfies AppPlatform;

  return Object.assign(platform, overrides);
}
