import type { SqlExecutor } from '../platform/database.interface';
import type { SavedMeal } from '../types/savedMeal.type';
import { parseJsonColumn } from './corruption.storage';
import { decodeItems, encodeItems } from './item.storage';
import { defineTable } from './table.storage';

type SavedMealRow = Omit<SavedMeal, 'items' | 'tags'> & { items: string; tags: string };

const table = defineTable<SavedMealRow>('saved_meals', [
  'id',
  'kind',
  'name',
  'items',
  'portions',
  'folderId',
  'tags',
  'coverFileName',
  'createdAt',
  'updatedAt',
]);

async function decodeRows(sql: SqlExecutor, rows: SavedMealRow[]): Promise<SavedMeal[]> {
  const savedMeals = await decodeItems(sql, rows);
  return savedMeals.map(row => ({ ...row, tags: parseJsonColumn<string[]>('tags', row.tags) }));
}

/** Returns all saved meals, newest first. */
export async function selectSavedMeals(sql: SqlExecutor): Promise<SavedMeal[]> {
  return decodeRows(sql, await table.selectRows(sql, 'ORDER BY created_at DESC, id'));
}

export async function findSavedMeals(sql: SqlExecutor, ids: string[]): Promise<SavedMeal[]> {
  return decodeRows(sql, await table.findRows(sql, ids));
}

/** Returns the names of the favorites in `ids` and of the `newestCount` newest ones. */
export function selectFavoriteNames(sql: SqlExecutor, ids: string[], newestCount: number) {
  return sql.execute<Pick<SavedMeal, 'id' | 'name'>>(
    `SELECT id, name FROM saved_meals
     WHERE id IN (
       SELECT value FROM json_each(?)
       UNION
       SELECT id FROM (
         SELECT id FROM saved_meals WHERE kind = 'favorite' ORDER BY created_at DESC LIMIT ?
       )
     )
     ORDER BY created_at DESC`,
    [JSON.stringify(ids), newestCount],
  );
}

export async function selectCoverFileNames(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.execute<{ fileName: string }>(
    'SELECT cover_file_name AS fileName FROM saved_meals WHERE cover_file_name IS NOT NULL',
  );
  return rows.map(row => row.fileName);
}

export async function selectFolderMemberIds(sql: SqlExecutor, folderId: string): Promise<string[]> {
  const rows = await table.selectRows(sql, 'WHERE folder_id = ?', [folderId]);
  return rows.map(row => row.id);
}

/** Sets `folderId` on those saved meals in `ids` that are in no folder. */
export async function addFolderMembers(sql: SqlExecutor, folderId: string, ids: string[]) {
  await sql.execute(
    `UPDATE saved_meals SET folder_id = ?
     WHERE folder_id IS NULL AND id IN (SELECT value FROM json_each(?))`,
    [folderId, JSON.stringify(ids)],
  );
}

export async function upsertSavedMeals(sql: SqlExecutor, savedMeals: SavedMeal[]): Promise<void> {
  const encodedMeals = await encodeItems(sql, savedMeals);
  const rows = encodedMeals.map(row => ({ ...row, tags: JSON.stringify(row.tags) }));
  await table.upsertRows(sql, rows);
}

export const deleteSavedMeals = table.deleteRows;
