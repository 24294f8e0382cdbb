/**
 * SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. The phone's driver passes on only the
 * message, without the result code.
 */
const SQLITE_CORRUPTION_PATTERN =
  /database disk image is malformed|malformed database schema|file is not a database/;

/** Damage to the diary that no failed statement reports, such as a value that does not decode. */
export class CorruptionError extends Error {}

export function isCorruptionError(error: unknown): boolean {
  return error instanceof CorruptionError || SQLITE_CORRUPTION_PATTERN.test(String(error));
}

export function parseJsonColumn<Value>(columnName: string, text: string): Value {
  try {
    return JSON.parse(text) as Value;
  } catch {
    // The parser's own message can quote `text`, which holds meal content.
    throw new CorruptionError(`Column "${columnName}" holds invalid JSON`);
  }
}
