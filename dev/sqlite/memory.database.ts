import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

/** Opens an in-memory database that is empty, or a writable copy of the file in `bytes`. */
export function openMemoryDatabase(sqlite3: Sqlite3Static, bytes?: Uint8Array): Database {
  const { capi, oo1, wasm } = sqlite3;
  const database = new oo1.DB(':memory:');
  if (bytes?.byteLength) {
    // `wasm.allocFromTypedArray` rejects a Node Buffer.
    const pointer = wasm.alloc(bytes.byteLength);
    wasm.heap8u().set(bytes, pointer);
    const resultCode = capi.sqlite3_deserialize(
      database,
      'main',
      pointer,
      bytes.byteLength,
      bytes.byteLength,
      capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE,
    );
    database.checkRc(resultCode);
  }
  return database;
}
