import { wrap } from 'comlink';
import type { DatabaseProvider, SqlValue } from '../../../src/platform/database.interface';
import { diaryGeneration } from '../state/diary.state';
import { changePreviewSettings, previewSettings } from '../state/settings.state';
import type { OpenStorage, StorageOptions } from './sqlite.worker';

const WRITE_STATEMENT_PATTERN = /\b(ALTER|CREATE|DELETE|DROP|INSERT|REPLACE INTO|UPDATE)\b/i;

const worker = new Worker(new URL('./sqlite.worker.ts', import.meta.url), { type: 'module' });
const openStorage = wrap<OpenStorage>(worker);

function assertDiskSpace(sql: string): void {
  if (WRITE_STATEMENT_PATTERN.test(sql) && previewSettings.read().isDiskFull) {
    throw new Error('SQLITE_FULL: database or disk is full');
  }
}

function assertDiaryIntact(): void {
  if (previewSettings.read().isDiaryDamaged) {
    throw new Error('SQLITE_CORRUPT: database disk image is malformed');
  }
}

/** Resolves once SQLite and the catalog are loaded, so that no later call needs the network. */
export async function openBrowserDatabases(options: StorageOptions): Promise<DatabaseProvider> {
  const storage = await openStorage(options);

  return {
    async openDiary() {
      assertDiaryIntact();
      const diary = await storage.openDiary(`/diary-${diaryGeneration.read()}.sqlite`);
      return {
        async execute<Row>(sql: string, parameters?: SqlValue[]) {
          assertDiaryIntact();
          assertDiskSpace(sql);
          return (await diary.execute(sql, parameters)) as Row[];
        },
        close: () => diary.close(),
      };
    },
    async openCatalog() {
      return {
        async execute<Row>(sql: string, parameters?: SqlValue[]) {
          return (await storage.queryCatalog(sql, parameters)) as Row[];
        },
        // The worker keeps the catalog, so that it can be reopened offline.
        close: async () => {},
      };
    },
    async archiveDiary() {
      diaryGeneration.write(diaryGeneration.read() + 1);
      changePreviewSettings({ isDiaryDamaged: false });
    },
  };
}
