export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs exactly one statement with positional parameters, and returns its rows. */
  execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** A plain SQLite connection. `storage/diary.storage.ts` adds queueing and transactions. */
export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface DatabaseProvider {
  /** Opens the diary, creating an empty file if there is none. */
  openDiary(): Promise<SqlConnection>;
  /** Opens the bundled food catalog, query-only. */
  openCatalog(): Promise<SqlConnection>;
  /**
   * Moves the closed diary, its side files and its covers to a new name, so that the next
   * `openDiary` creates an empty diary. Nothing is deleted.
   */
  archiveDiary(): Promise<void>;
}
