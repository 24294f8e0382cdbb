import type { SqlExecutor } from '../platform/database.interface';
import type { Folder } from '../types/savedMeal.type';
import { defineTable } from './table.storage';

const table = defineTable<Folder>('folders', ['id', 'name', 'updatedAt']);

export function selectFolders(sql: SqlExecutor): Promise<Folder[]> {
  return table.selectRows(sql, 'ORDER BY name COLLATE NOCASE, id');
}

export const findFolders = table.findRows;
export const upsertFolders = table.upsertRows;
export const deleteFolders = table.deleteRows;
