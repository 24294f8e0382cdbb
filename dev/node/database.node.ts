import { readFile } from 'node:fs/promises';
import { DATABASE_PATH } from '../../catalog/paths.constant';
import type { DatabaseProvider } from '../../src/platform/database.interface';
import type { CoverStore } from '../../src/platform/image.interface';
import { type NodeDatabase, openNodeDatabase } from './sqlite.node';

interface ArchivedDiary {
  bytes: Uint8Array;
  base64ByCoverName: Record<string, string>;
}

export interface MemoryDatabaseProvider extends DatabaseProvider {
  archivedDiaries: ArchivedDiary[];
  /** Replaces the diary file that the next `openDiary` opens. */
  writeDiaryFile(bytes: Uint8Array): Promise<void>;
}

/**
 * Keeps the diary file in memory between connections. Opening a diary that is already open
 * closes the earlier connection, as a restart of the app would.
 */
export function createMemoryDatabaseProvider(covers: CoverStore): MemoryDatabaseProvider {
  const archivedDiaries: ArchivedDiary[] = [];
  let diaryBytes: Uint8Array = new Uint8Array();
  let activeDiary: NodeDatabase | null = null;

  async function closeDiary(diary: NodeDatabase | null): Promise<void> {
    if (diary && diary === activeDiary) {
      activeDiary = null;
      diaryBytes = await exportCommittedBytes(diary).catch(() => diaryBytes);
      await diary.close();
    }
  }

  return {
    archivedDiaries,
    async openDiary() {
      await closeDiary(activeDiary);
      const diary = await openNodeDatabase(diaryBytes);
      activeDiary = diary;
      return { execute: diary.execute, close: () => closeDiary(diary) };
    },
    async openCatalog() {
      sharedCatalog ??= loadCatalog();
      return { execute: (await sharedCatalog).execute, close: async () => {} };
    },
    async archiveDiary() {
      await closeDiary(activeDiary);
      archivedDiaries.push({ bytes: diaryBytes, base64ByCoverName: await extractCovers(covers) });
      diaryBytes = new Uint8Array();
    },
    async writeDiaryFile(bytes) {
      await closeDiary(activeDiary);
      diaryBytes = bytes;
    },
  };
}

/** The catalog is large and query-only, so all providers share one connection. */
let sharedCatalog: Promise<NodeDatabase> | undefined;

async function loadCatalog(): Promise<NodeDatabase> {
  const catalog = await openNodeDatabase(await readFile(DATABASE_PATH));
  await catalog.execute('PRAGMA query_only = ON');
  return catalog;
}

/** Rolls back any open transaction first. Rejects if `database` is not an SQLite file. */
async function exportCommittedBytes(database: NodeDatabase): Promise<Uint8Array> {
  // The savepoint makes ROLLBACK valid when no transaction is open.
  await database.execute('SAVEPOINT before_export');
  await database.execute('ROLLBACK');
  await database.execute('PRAGMA schema_version');
  return database.exportBytes();
}

async function extractCovers(covers: CoverStore): Promise<Record<string, string>> {
  const base64ByCoverName: Record<string, string> = {};
  for (const fileName of await covers.listCovers()) {
    base64ByCoverName[fileName] = await covers.readCover(fileName);
    await covers.removeCover(fileName);
  }
  return base64ByCoverName;
}
