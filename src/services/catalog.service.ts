import { partition } from 'es-toolkit';
import type { SqlExecutor } from '../platform/database.interface';
import { createEverydayPlan, createRecordPlan, type SearchPlan } from '../rules/searchPlan.rule';
import { splitQuery } from '../rules/searchText.rule';
import {
  selectFoodKeys,
  selectFoodsByIds,
  selectFoodsByNumbers,
  selectReadyToEatFoods,
} from '../storage/catalogFood.storage';
import type { Food } from '../types/food.type';
import type { Language } from '../types/language.type';
import { executePlan, findMatches } from './catalogMatch.service';
import { resolveQuery } from './catalogQuery.service';

interface CatalogQuery {
  query: string;
  language: Language;
}

/** Returns the best `limit` matches. A higher `limit` appends to the same list. */
export async function searchCatalog(
  catalog: SqlExecutor,
  { query, language, limit }: CatalogQuery & { limit: number },
): Promise<Food[]> {
  if (splitQuery(query).length === 0) return [];
  const matches = await findMatches({ catalog, language, limit }, query);
  const foodNumbers = matches.map(match => match.foodNumber);
  return selectFoodsByNumbers(catalog, foodNumbers);
}

/** Returns the foods in the order of `ids`, without those that the catalog lacks. */
export function findCatalogFoods(catalog: SqlExecutor, ids: string[]): Promise<Food[]> {
  return selectFoodsByIds(catalog, ids);
}

/**
 * Returns the `ids` whose foods match `query` without a correction, the best match first.
 * An everyday food does not match by its record's name, so "salt" does not return unsalted lentils.
 */
export async function filterCatalogIds(
  catalog: SqlExecutor,
  { query, language, ids }: CatalogQuery & { ids: string[] },
): Promise<string[]> {
  const words = splitQuery(query);
  if (words.length === 0 || ids.length === 0) return [];

  const [resolvedQuery, foodKeys] = await Promise.all([
    resolveQuery(catalog, words, language),
    selectFoodKeys(catalog, ids),
  ]);
  const filterIds = async (keys: typeof foodKeys, plan: SearchPlan) => {
    if (keys.length === 0) return [];
    const idsByNumber = new Map(keys.map(key => [key.foodNumber, key.id]));
    const allowedFoods = new Set(idsByNumber.keys());
    const matches = await executePlan(catalog, plan, { language, allowedFoods });
    return matches.flatMap(match => idsByNumber.get(match.foodNumber) ?? []);
  };
  const [everydayKeys, recordKeys] = partition(foodKeys, key => key.rank !== null);
  const idLists = await Promise.all([
    filterIds(everydayKeys, createEverydayPlan(resolvedQuery)),
    filterIds(recordKeys, createRecordPlan(resolvedQuery)),
  ]);
  return idLists.flat();
}

/** Lists the everyday foods that need no cooking, the best (lowest) rank first. */
export function listReadyToEatFoods(catalog: SqlExecutor): Promise<{ food: Food; rank: number }[]> {
  return selectReadyToEatFoods(catalog);
}
