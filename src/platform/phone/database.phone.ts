import { limitAsync } from 'es-toolkit';
import BlobUtil from 'react-native-blob-util';
import { v7 as createSortableUuid } from 'uuid';
import type { DatabaseProvider, SqlConnection } from '../database.interface';
import { installCatalog } from './catalog.phone';
import {
  CATALOG_LOCATION,
  DIARY_LOCATION,
  prepareLocation,
  resolveLocation,
} from './directory.phone';
import { openConnection } from './sqlite.phone';

async function openDiary(): Promise<SqlConnection> {
  await prepareLocation(DIARY_LOCATION);
  return openConnection('diary.sqlite', DIARY_LOCATION);
}

async function openCatalog(): Promise<SqlConnection> {
  const connection = await openConnection(await installCatalog(), CATALOG_LOCATION);
  await connection.execute('PRAGMA query_only = ON');
  return connection;
}

async function archiveDiary(): Promise<void> {
  const directory = resolveLocation(DIARY_LOCATION);
  await BlobUtil.fs.mv(directory, `${directory}-archive-${createSortableUuid()}`);
}

export const databaseProvider: DatabaseProvider = {
  openDiary: limitAsync(openDiary, 1),
  openCatalog: limitAsync(openCatalog, 1),
  archiveDiary,
};
