import type { DatabaseProvider } from '../platform/database.interface';
import { createDatabase, type Database } from './database.storage';
import { migrateDiary } from './migration.storage';

/** Opens and migrates the diary. On failure the file is closed and left as it is. */
export async function openDiary(databases: DatabaseProvider): Promise<Database> {
  const connection = await databases.openDiary();
  try {
    await connection.execute('PRAGMA foreign_keys = ON');
    await connection.execute('PRAGMA journal_mode = WAL');
    // In WAL mode, only FULL makes a commit survive a power loss.
    await connection.execute('PRAGMA synchronous = FULL');
    const diary = createDatabase(connection);
    await migrateDiary(diary);
    return diary;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
