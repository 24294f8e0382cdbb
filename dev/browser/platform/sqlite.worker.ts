import initializeSqlite from '@sqlite.org/sqlite-wasm';
import type { Database, SAHPoolUtil, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { expose, proxy } from 'comlink';
import catalogUrl from '../../../catalog/output/catalog.sqlite?url';
import { openMemoryDatabase } from '../../sqlite/memory.database';
import { createStatementRunner } from '../../sqlite/statement.runner';
import { eraseAllFiles, getDirectory, waitUntilUnlocked } from './opfs.browser';

export interface StorageOptions {
  /** Erases every diary and cover first. */
  shouldEraseFiles: boolean;
}

export type OpenStorage = typeof openStorage;

const POOL_DIRECTORY = 'sqlite';

/** The database, its log, its journal and temporary files. */
const FILES_PER_DIARY = 6;

// SQLite warns that its other OPFS driver, which is not used, needs cross-origin isolation.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

async function installFilePool(
  sqlite3: Sqlite3Static,
  options: StorageOptions,
): Promise<SAHPoolUtil> {
  // After a reload the previous worker can still have the files open, and SQLite deletes a pool
  // that it fails to open.
  await waitUntilUnlocked(await getDirectory(POOL_DIRECTORY));
  if (options.shouldEraseFiles) {
    await eraseAllFiles();
  }
  return sqlite3.installOpfsSAHPoolVfs({ directory: POOL_DIRECTORY });
}

async function loadCatalog(sqlite3: Sqlite3Static): Promise<Database> {
  const response = await fetch(catalogUrl);
  if (!response.ok) {
    throw new Error(`Request for ${catalogUrl} failed with status ${response.status}`);
  }
  const catalog = openMemoryDatabase(sqlite3, new Uint8Array(await response.arrayBuffer()));
  return catalog.exec('PRAGMA query_only = ON');
}

async function openDiaryFile(pool: SAHPoolUtil, filePath: string): Promise<Database> {
  await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DIARY);
  const diary = new pool.OpfsSAHPoolDb(filePath);
  try {
    // The pool's driver never replays a rollback journal, so only a write-ahead log keeps a
    // transaction atomic when the page closes. The log requires exclusive locking here.
    return diary.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL');
  } catch (error) {
    diary.close();
    throw error;
  }
}

async function openStorage(options: StorageOptions) {
  const sqlite3 = await initializeSqlite();
  const [pool, catalog] = await Promise.all([
    installFilePool(sqlite3, options),
    loadCatalog(sqlite3),
  ]);
  let activeDiary: Database | undefined;

  return proxy({
    queryCatalog: createStatementRunner(sqlite3, catalog),
    async openDiary(filePath: string) {
      // The pool does not lock files, so two connections could corrupt the diary.
      activeDiary?.close();
      const diary = await openDiaryFile(pool, filePath);
      activeDiary = diary;
      return proxy({ execute: createStatementRunner(sqlite3, diary), close: () => diary.close() });
    },
  });
}

expose(openStorage);
