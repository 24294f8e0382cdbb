/** The native half of react-native-nitro-sqlite, on real SQLite. */
import fs from 'node:fs';
import { openNodeDatabase } from '../../../dev/node/sqlite.node';
import { directories } from './file.simulator';

const handles = new Map();

function getHandle(name) {
  if (!handles.has(name)) {
    throw new Error(`${name} is not open`);
  }
  return handles.get(name);
}

export const nativeSqlite = {
  open(name, location) {
    if (handles.has(name)) {
      throw new Error(`${name} is already open`);
    }
    const path = `${directories.documents}/${location}/${name}`;
    // A missing file opens as an empty database.
    const bytes = fs.existsSync(path) ? fs.readFileSync(path) : undefined;
    handles.set(name, { path, opening: openNodeDatabase(bytes) });
  },
  close(name) {
    getHandle(name);
    handles.delete(name);
  },
  async executeAsync(name, sql, parameters) {
    const { path, opening } = getHandle(name);
    const database = await opening;
    const results = await database.execute(sql, parameters);
    fs.writeFileSync(path, database.exportBytes());
    return { results };
  },
};
