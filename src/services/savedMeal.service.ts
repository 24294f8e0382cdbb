import type { SqlExecutor } from '../platform/database.interface';
import { createItems, validateItems } from '../rules/meal.rule';
import { parseName } from '../rules/name.rule';
import { createSavedMeal, validatePortionCount } from '../rules/savedMeal.rule';
import { findFolders } from '../storage/folder.storage';
import {
  deleteSavedMeals,
  findSavedMeals,
  selectSavedMeals,
  upsertSavedMeals,
} from '../storage/savedMeal.storage';
import type { SavedMeal, SavedMealChanges } from '../types/savedMeal.type';
import type { ServiceContext } from './context.service';
import { pinUserFood, refreshSavedMeals } from './userFood.service';
import { assertValid } from './validation.service';

interface ChangeRequest {
  id: string;
  changes: SavedMealChanges;
}

export function listSavedMeals({ diary }: ServiceContext): Promise<SavedMeal[]> {
  return diary.read(async sql => refreshSavedMeals(sql, await selectSavedMeals(sql)));
}

/** Inserts or updates `savedMeal` within a transaction. Its items do not become recents. */
export async function writeSavedMeal(sql: SqlExecutor, savedMeal: SavedMeal, now: Date) {
  assertValid(validateItems(savedMeal.items));
  assertValid(validatePortionCount(savedMeal.portions));
  await storeEditedMeal(sql, savedMeal, now);
}

export function updateSavedMeal(context: ServiceContext, savedMeal: SavedMeal): Promise<void> {
  return context.diary.write(sql =>
    writeSavedMeal(sql, savedMeal, context.platform.clock.getNow()),
  );
}

/** Applies `changes` to the stored record, so that a stale copy on screen reverts nothing. */
export async function writeSavedMealChanges(
  sql: SqlExecutor,
  { id, changes }: ChangeRequest,
  now: Date,
) {
  await storeEditedMeal(sql, { ...(await getSavedMeal(sql, id)), ...changes }, now);
}

export function changeSavedMeal(context: ServiceContext, request: ChangeRequest): Promise<void> {
  return context.diary.write(sql =>
    writeSavedMealChanges(sql, request, context.platform.clock.getNow()),
  );
}

export function createFavorite(
  context: ServiceContext,
  { name, items }: Pick<SavedMeal, 'name' | 'items'>,
): Promise<void> {
  const favorite = createSavedMeal('favorite', context.platform.clock.getNow());
  return updateSavedMeal(context, { ...favorite, name, items: createItems(items) });
}

/** Resolves to the record as it was stored, for `restoreSavedMeal`. */
export function removeSavedMeal({ diary }: ServiceContext, id: string): Promise<SavedMeal> {
  return diary.write(async sql => {
    const savedMeal = await getSavedMeal(sql, id);
    await pinUserFood(sql, { kind: 'recipe', id });
    await deleteSavedMeals(sql, [id]);
    return savedMeal;
  });
}

/** Undoes `removeSavedMeal`. */
export function restoreSavedMeal({ diary }: ServiceContext, savedMeal: SavedMeal): Promise<void> {
  return diary.write(sql => storeSavedMeal(sql, savedMeal));
}

export async function getSavedMeal(sql: SqlExecutor, id: string): Promise<SavedMeal> {
  const [savedMeal] = await findSavedMeals(sql, [id]);
  if (!savedMeal) {
    throw new Error(`No saved meal has id "${id}"`);
  }
  return savedMeal;
}

async function storeEditedMeal(sql: SqlExecutor, savedMeal: SavedMeal, now: Date): Promise<void> {
  assertValid(parseName(savedMeal.name).error);
  const name = savedMeal.name.trim();
  await storeSavedMeal(sql, { ...savedMeal, name, updatedAt: now.toISOString() });
}

/** Clears a `folderId` whose folder has been deleted, which would violate the foreign key. */
async function storeSavedMeal(sql: SqlExecutor, savedMeal: SavedMeal): Promise<void> {
  const [folder] = savedMeal.folderId === null ? [] : await findFolders(sql, [savedMeal.folderId]);
  await upsertSavedMeals(sql, [{ ...savedMeal, folderId: folder?.id ?? null }]);
}
