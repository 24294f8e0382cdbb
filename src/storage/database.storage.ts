import { Mutex } from 'es-toolkit';
import type { SqlConnection, SqlExecutor } from '../platform/database.interface';

type Operation<Result> = (sql: SqlExecutor) => Promise<Result>;

/** Runs one operation at a time. Calling `read` or `write` inside an operation deadlocks. */
export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction, which is rolled back if it or the commit fails. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
}

export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();

  async function runExclusively<Result>(operation: Operation<Result>): Promise<Result> {
    await mutex.acquire();
    try {
      return await operation(connection);
    } finally {
      mutex.release();
    }
  }

  return {
    read: runExclusively,
    write: operation => runExclusively(sql => runTransaction(sql, operation)),
  };
}

async function runTransaction<Result>(sql: SqlExecutor, operation: Operation<Result>) {
  try {
    await sql.execute('BEGIN IMMEDIATE');
    const result = await operation(sql);
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already, and ROLLBACK fails.
    await sql.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
