import type initializeSqlite from '@sqlite.org/sqlite-wasm';
import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection, SqlValue } from '../../src/platform/database.interface';
import { openMemoryDatabase } from '../sqlite/memory.database';
import { createStatementRunner } from '../sqlite/statement.runner';

export interface NodeDatabase extends SqlConnection {
  /** Returns the contents of the database as an SQLite file. */
  exportBytes(): Uint8Array;
}

let sqlitePromise: Promise<Sqlite3Static> | undefined;

function loadSqlite(): Promise<Sqlite3Static> {
  // The package is an ES module that uses `import.meta`. Node's loader accepts it; Jest's does not.
  const requireWithNode = process.getBuiltinModule('module').createRequire(__filename);
  const sqliteModule: { default: typeof initializeSqlite } =
    requireWithNode('@sqlite.org/sqlite-wasm');
  return sqliteModule.default();
}

/** Opens an in-memory database that is empty, or a writable copy of the file in `bytes`. */
export async function openNodeDatabase(bytes?: Uint8Array): Promise<NodeDatabase> {
  sqlitePromise ??= loadSqlite();
  const sqlite3 = await sqlitePromise;
  const database = openMemoryDatabase(sqlite3, bytes);
  const runStatement = createStatementRunner(sqlite3, database);

  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      try {
        return runStatement(sql, parameters) as Row[];
      } catch (error) {
        // Under Jest the library runs in another realm, so its errors fail `instanceof Error`.
        throw new Error((error as Error).message, { cause: error });
      }
    },
    close: async () => database.close(),
    exportBytes: () => sqlite3.capi.sqlite3_js_db_export(database),
  };
}
