import { chunk } from 'es-toolkit';
import { openNodeDatabase } from '../dev/node/sqlite.node';
import type { SqlExecutor, SqlValue } from '../src/platform/database.interface';
import { SCHEMA } from './database.schema';

const ROWS_PER_STATEMENT = 5000;

/** Rows by table name. A row has its values in the order of the table's columns. */
export type TableRows = Record<string, SqlValue[][]>;

/** Returns the bytes of an SQLite file with the catalog's schema and `tableRows`. */
export async function writeDatabase(tableRows: TableRows): Promise<Uint8Array> {
  const database = await openNodeDatabase();
  try {
    for (const statement of SCHEMA) {
      await database.execute(statement);
    }
    for (const [table, rows] of Object.entries(tableRows)) {
      await insertRows(database, table, rows);
    }
    await database.execute('VACUUM');
    return database.exportBytes();
  } finally {
    await database.close();
  }
}

async function insertRows(database: SqlExecutor, table: string, rows: SqlValue[][]) {
  const columns = rows[0]?.map((_, index) => `value ->> ${index}`).join(', ');
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await database.execute(`INSERT INTO ${table} SELECT ${columns} FROM json_each(?)`, [
      JSON.stringify(batch),
    ]);
  }
}
