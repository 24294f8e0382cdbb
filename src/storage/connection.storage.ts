import type { DatabaseProvider, SqlConnection, SqlExecutor } from '../platform/database.interface';
import { selectRecords } from './backup.storage';
import { CorruptionError } from './corruption.storage';
import { migrateDiary } from './migration.storage';

/** Opens and migrates the diary. On failure the file is closed and left as it is. */
export async function openDiaryConnection(
  databases: DatabaseProvider,
  { shouldVerify }: { shouldVerify: boolean },
): Promise<SqlConnection> {
  const connection = await databases.openDiary();
  try {
    await connection.execute('PRAGMA foreign_keys = ON');
    await connection.execute('PRAGMA journal_mode = WAL');
    // In WAL mode, only FULL makes a commit survive a power loss.
    await connection.execute('PRAGMA synchronous = FULL');
    await migrateDiary(connection);
    if (shouldVerify) {
      await verifyDiary(connection);
    }
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Reads every page and decodes every record, which is too slow for each start. */
async function verifyDiary(sql: SqlExecutor): Promise<void> {
  const [row] = await sql.execute<{ integrity_check: string }>('PRAGMA integrity_check(1)');
  if (row?.integrity_check !== 'ok') {
    throw new CorruptionError(`integrity_check returned "${row?.integrity_check}"`);
  }
  await selectRecords(sql);
}
