import { attemptAsync, Mutex, noop } from 'es-toolkit';
import type { DatabaseProvider, SqlConnection } from '../platform/database.interface';
import { openDiaryConnection } from './connection.storage';
import { isCorruptionError } from './corruption.storage';
import { runTransaction, type Operation } from './transaction.storage';

/** Runs one call at a time. Calling a method inside an operation deadlocks. */
export interface Diary {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
  /** Moves a diary that does not open to a new name, so that the next call creates an empty one. */
  archiveIfUnreadable(): Promise<void>;
}

/**
 * The file opens on first use, and again after a failure to open. An operation that finds it
 * corrupt closes it and calls `onCorruption`. It then opens only if it passes a full verification.
 */
export function createDiary(databases: DatabaseProvider, onCorruption: () => void): Diary {
  const mutex = new Mutex();
  let connection: SqlConnection | null = null;
  let shouldVerify = false;

  async function getConnection(): Promise<SqlConnection> {
    connection ??= await openDiaryConnection(databases, { shouldVerify });
    return connection;
  }

  async function closeCorruptDiary(): Promise<void> {
    await connection?.close().catch(noop);
    connection = null;
    shouldVerify = true;
    onCorruption();
  }

  async function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    try {
      return await task();
    } catch (error) {
      if (isCorruptionError(error)) {
        await closeCorruptDiary();
      }
      throw error;
    } finally {
      mutex.release();
    }
  }

  async function archiveIfUnreadable(): Promise<void> {
    const [openError] = await attemptAsync(getConnection);
    if (openError) {
      await databases.archiveDiary();
    }
  }

  return {
    read: operation => runExclusively(async () => operation(await getConnection())),
    write: operation =>
      runExclusively(async () => runTransaction(await getConnection(), operation)),
    archiveIfUnreadable: () => runExclusively(archiveIfUnreadable),
  };
}
