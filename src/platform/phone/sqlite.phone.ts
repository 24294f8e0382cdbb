import { attempt, noop, once } from 'es-toolkit';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import type { SqlConnection, SqlValue } from '../database.interface';

/** nitro-sqlite identifies a connection by its file name, and allows one for each name. */
const latestConnections = new Map<string, SqlConnection>();

/**
 * `executeAsync` runs statements in order on one SQLite handle and adds no transaction of its
 * own, so BEGIN, COMMIT and ROLLBACK work as ordinary statements.
 */
function createConnection(name: string, location: string): SqlConnection {
  const database = open({ name, location });
  let lastStatement: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      // The library would send the statement to a newer connection of the same name.
      if (isClosed) {
        throw new Error(`The connection to ${name} is closed`);
      }
      const statement = database.executeAsync(sql, parameters);
      lastStatement = statement.catch(noop);
      return (await statement).rows._array as Row[];
    },
    close: once(async () => {
      isClosed = true;
      // The library's `close` throws while a statement is pending.
      await lastStatement;
      database.close();
    }),
  };
}

/** Opens or creates the database `name` in `location`, closing any earlier connection to it. */
export async function openConnection(name: string, location: string): Promise<SqlConnection> {
  await latestConnections.get(name)?.close();
  // A native handle survives a JavaScript reload. `close` throws if there is none.
  attempt(() => NitroSQLite.native.close(name));

  const connection = createConnection(name, location);
  latestConnections.set(name, connection);
  // SQLite's default directories for temporary files are not writable by an Android app.
  await connection.execute('PRAGMA temp_store = MEMORY');
  return connection;
}
