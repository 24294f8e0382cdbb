import { partition } from 'es-toolkit';
import type { SqlExecutor } from '../platform/database.interface';
import {
  createEverydayPlan,
  createNamePlan,
  createRecordPlan,
  type SearchPlan,
} from '../rules/searchPlan.rule';
import { disablePrefixes } from '../rules/searchQuery.rule';
import { createSpellingKey } from '../rules/searchStem.rule';
import { splitWords } from '../rules/searchText.rule';
import {
  selectFoodsByIds,
  selectFoodsByNumbers,
  type FoodKeyRow,
} from '../storage/catalogFood.storage';
import type { Food } from '../types/food.type';
import type { ResolvedQuery } from '../types/search.type';
import { executePlan } from './catalogMatch.service';

/**
 * Returns the ids of the `foodKeys` whose foods match `query`, the best match first.
 * An everyday food does not match by its record's name, so "salt" does not return unsalted lentils.
 */
export async function filterMatchingIds(
  catalog: SqlExecutor,
  query: ResolvedQuery,
  foodKeys: FoodKeyRow[],
): Promise<string[]> {
  const filterIds = async (keys: FoodKeyRow[], plan: SearchPlan) => {
    if (keys.length === 0) {
      return [];
    }
    const idsByNumber = new Map(keys.map(key => [key.foodNumber, key.id]));
    const allowedFoods = new Set(idsByNumber.keys());
    const matches = await executePlan(catalog, plan, { language: query.language, allowedFoods });
    return matches.flatMap(match => idsByNumber.get(match.foodNumber) ?? []);
  };
  const [everydayKeys, recordKeys] = partition(foodKeys, key => key.rank !== null);
  const idLists = await Promise.all([
    filterIds(everydayKeys, createEverydayPlan(query)),
    filterIds(recordKeys, createRecordPlan(query)),
  ]);
  return idLists.flat();
}

/**
 * If `query` names a food, removes the `matchingIds` that are not kinds of it: "milk" keeps skim
 * milk but not milk chocolate. A food stays while its name is being typed: "mil", "milk c".
 */
export async function removeDerivedFoods(
  catalog: SqlExecutor,
  query: ResolvedQuery,
  matchingIds: string[],
  foodKeys: FoodKeyRow[],
): Promise<string[]> {
  if (matchingIds.length === 0) {
    return [];
  }
  const { language } = query;
  const [[spellingMatch], [stemMatch]] = await Promise.all([
    executePlan(catalog, createNamePlan(query, 'spelling'), { language }),
    executePlan(catalog, createNamePlan(query, 'stem'), { language }),
  ]);
  const nameMatch = spellingMatch ?? stemMatch;
  if (!nameMatch) {
    return matchingIds;
  }

  const [[namedFood], foods, wholeWordIds] = await Promise.all([
    selectFoodsByNumbers(catalog, [nameMatch.foodNumber]),
    selectFoodsByIds(catalog, matchingIds),
    filterMatchingIds(
      catalog,
      disablePrefixes(query),
      foodKeys.filter(key => matchingIds.includes(key.id)),
    ),
  ]);
  const isGoodMatch = (food: Food) => {
    if (!wholeWordIds.includes(food.ref.id)) {
      return startsWithQuery(food, query);
    }
    return food.group === namedFood?.group || (!spellingMatch && startsWithQuery(food, query));
  };
  return foods.filter(isGoodMatch).map(food => food.ref.id);
}

function startsWithQuery({ names }: Food, { language, spellingKey }: ResolvedQuery): boolean {
  return createSpellingKey(splitWords(names[language] ?? names.en)).startsWith(spellingKey);
}
