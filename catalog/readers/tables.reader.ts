import type { TableRecord } from '../catalog.type';
import { readCiqual } from './ciqual.reader';
import { readFineli } from './fineli.reader';
import { readFndds } from './fndds.reader';
import { readSr28 } from './sr28.reader';
import { readSwiss } from './swiss.reader';
import { readUk } from './uk.reader';

/** Reads all six tables, or only SR28 (from its npm package) if `tablesDirectory` is `null`. */
export async function readTables(tablesDirectory: string | null): Promise<TableRecord[]> {
  if (tablesDirectory === null) {
    return readSr28(null);
  }

  const readers = [readSr28, readFndds, readCiqual, readSwiss, readUk, readFineli];
  const tables = await Promise.all(readers.map(readTable => readTable(tablesDirectory)));
  return tables.flat();
}
