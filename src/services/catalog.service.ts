import type { SqlExecutor } from '../platform/database.interface';
import { splitQuery } from '../rules/searchText.rule';
import {
  selectFoodKeys,
  selectFoodsByIds,
  selectFoodsByNumbers,
  selectReadyToEatFoods,
} from '../storage/catalogFood.storage';
import type { Food } from '../types/food.type';
import type { Language } from '../types/language.type';
import { filterMatchingIds, removeDerivedFoods } from './catalogFilter.service';
import { findMatches } from './catalogMatch.service';
import { resolveQuery } from './catalogQuery.service';

const MAX_RANK = 5;

interface CatalogQuery {
  query: string;
  language: Language;
}

interface IdFilter extends CatalogQuery {
  ids: string[];
  /** Whether "milk" also keeps milk chocolate. */
  keepsDerivedFoods?: boolean;
}

/** Returns the best `limit` matches. A higher `limit` appends to the same list. */
export async function searchCatalog(
  catalog: SqlExecutor,
  { query, language, limit }: CatalogQuery & { limit: number },
): Promise<Food[]> {
  if (splitQuery(query).length === 0) {
    return [];
  }
  const matches = await findMatches({ catalog, language, limit }, query);
  const foodNumbers = matches.map(match => match.foodNumber);
  return selectFoodsByNumbers(catalog, foodNumbers);
}

/** Returns the foods in the order of `ids`, without those that the catalog lacks. */
export function findCatalogFoods(catalog: SqlExecutor, ids: string[]): Promise<Food[]> {
  return selectFoodsByIds(catalog, ids);
}

/** Returns the `ids` whose foods are good matches of `query` as it is typed, the best first. */
export async function filterCatalogIds(
  catalog: SqlExecutor,
  { query, language, ids, keepsDerivedFoods }: IdFilter,
): Promise<string[]> {
  const words = splitQuery(query);
  if (words.length === 0 || ids.length === 0) {
    return [];
  }

  const [resolvedQuery, foodKeys] = await Promise.all([
    resolveQuery(catalog, words, language),
    selectFoodKeys(catalog, ids),
  ]);
  const matchingIds = await filterMatchingIds(catalog, resolvedQuery, foodKeys);
  return keepsDerivedFoods
    ? matchingIds
    : removeDerivedFoods(catalog, resolvedQuery, matchingIds, foodKeys);
}

/** Lists the everyday foods up to `maxRank` that need no cooking, the best (lowest) rank first. */
export function listReadyToEatFoods(
  catalog: SqlExecutor,
  maxRank = MAX_RANK,
): Promise<{ food: Food; rank: number }[]> {
  return selectReadyToEatFoods(catalog, maxRank);
}
