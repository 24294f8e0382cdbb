import type { SqlExecutor } from '../platform/database.interface';
import { createItems, validateItems } from '../rules/meal.rule';
import { parseName } from '../rules/name.rule';
import { createSavedMeal, validatePortionCount } from '../rules/savedMeal.rule';
import { findFolders } from '../storage/folder.storage';
import { deleteSavedMeals, selectSavedMeals, upsertSavedMeals } from '../storage/savedMeal.storage';
import type { SavedMeal } from '../types/savedMeal.type';
import type { ServiceContext } from './context.service';
import { pinUserFood, refreshSavedMeals } from './userFood.service';
import { assertValid } from './validation.service';

export function listSavedMeals({ diary }: ServiceContext): Promise<SavedMeal[]> {
  return diary.read(async sql => refreshSavedMeals(sql, await selectSavedMeals(sql)));
}

/** Inserts or updates `savedMeal` within a transaction. Its items do not become recents. */
export async function writeSavedMeal(sql: SqlExecutor, savedMeal: SavedMeal, now: Date) {
  assertValid(parseName(savedMeal.name).error);
  assertValid(validateItems(savedMeal.items));
  assertValid(validatePortionCount(savedMeal.portions));
  const name = savedMeal.name.trim();
  await storeSavedMeal(sql, { ...savedMeal, name, updatedAt: now.toISOString() });
}

export function updateSavedMeal(context: ServiceContext, savedMeal: SavedMeal): Promise<void> {
  return context.diary.write(sql =>
    writeSavedMeal(sql, savedMeal, context.platform.clock.getNow()),
  );
}

export function createFavorite(
  context: ServiceContext,
  { name, items }: Pick<SavedMeal, 'name' | 'items'>,
): Promise<void> {
  const favorite = createSavedMeal('favorite', context.platform.clock.getNow());
  return updateSavedMeal(context, { ...favorite, name, items: createItems(items) });
}

export function removeSavedMeal({ diary }: ServiceContext, id: string): Promise<void> {
  return diary.write(async sql => {
    await pinUserFood(sql, { kind: 'recipe', id });
    await deleteSavedMeals(sql, [id]);
  });
}

/** Undoes `removeSavedMeal`. */
export function restoreSavedMeal({ diary }: ServiceContext, savedMeal: SavedMeal): Promise<void> {
  return diary.write(sql => storeSavedMeal(sql, savedMeal));
}

/** Clears a `folderId` whose folder has been deleted, which would violate the foreign key. */
async function storeSavedMeal(sql: SqlExecutor, savedMeal: SavedMeal): Promise<void> {
  const [folder] = savedMeal.folderId === null ? [] : await findFolders(sql, [savedMeal.folderId]);
  await upsertSavedMeals(sql, [{ ...savedMeal, folderId: folder?.id ?? null }]);
}
