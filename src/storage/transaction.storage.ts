import { noop } from 'es-toolkit';
import type { SqlExecutor } from '../platform/database.interface';

export type Operation<Result> = (sql: SqlExecutor) => Promise<Result>;

/** Rolls back if `operation` or the commit fails. */
export async function runTransaction<Result>(sql: SqlExecutor, operation: Operation<Result>) {
  try {
    await sql.execute('BEGIN IMMEDIATE');
    const result = await operation(sql);
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already, and ROLLBACK fails.
    await sql.execute('ROLLBACK').catch(noop);
    throw error;
  }
}
