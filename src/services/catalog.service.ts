import { uniq, uniqBy } from 'es-toolkit';
import type { SqlExecutor } from '../platform/database.interface';
import { removeDescriptiveWords } from '../rules/searchCorrection.rule';
import { splitQuery } from '../rules/searchText.rule';
import { selectFoodsByIds, selectReadyToEatFoods } from '../storage/catalogFood.storage';
import { selectEverydayMatches, selectRecordMatches } from '../storage/catalogMatch.storage';
import type { Food } from '../types/food.type';
import type { Language } from '../types/language.type';
import type { ResolvedQuery } from '../types/search.type';
import { listCorrectedQueries, resolveQuery } from './catalogQuery.service';

interface CatalogQuery {
  query: string;
  language: Language;
}

/** Returns the best `limit` matches. A higher `limit` appends to the same list. */
export async function searchCatalog(
  catalog: SqlExecutor,
  { query, language, limit }: CatalogQuery & { limit: number },
): Promise<Food[]> {
  const words = splitQuery(query);
  return words.length === 0 ? [] : searchWords(catalog, words, language, limit);
}

/** Returns the foods in the order of `ids`, without those that the catalog lacks. */
export function findCatalogFoods(catalog: SqlExecutor, ids: string[]): Promise<Food[]> {
  return selectFoodsByIds(catalog, ids);
}

/** Returns the `ids` whose foods match `query` without a correction, the best match first. */
export async function filterCatalogIds(
  catalog: SqlExecutor,
  { query, language, ids }: CatalogQuery & { ids: string[] },
): Promise<string[]> {
  const words = splitQuery(query);
  if (words.length === 0 || ids.length === 0) return [];

  const resolvedQuery = await resolveQuery(catalog, words, language);
  const options = { limit: ids.length, ids };
  const matches = await Promise.all([
    selectEverydayMatches(catalog, resolvedQuery, options),
    selectRecordMatches(catalog, resolvedQuery, options),
  ]);
  return uniq(matches.flat().map(food => food.ref.id));
}

/** Lists the everyday foods that need no cooking, the best (lowest) rank first. */
export function listReadyToEatFoods(catalog: SqlExecutor): Promise<{ food: Food; rank: number }[]> {
  return selectReadyToEatFoods(catalog);
}

async function searchWords(
  catalog: SqlExecutor,
  words: string[],
  language: Language,
  limit: number,
): Promise<Food[]> {
  const query = await resolveQuery(catalog, words, language);
  const everydayFoods = await selectEverydayMatches(catalog, query, { limit });

  if (everydayFoods.length === 0 && words.length > 1) {
    const essentialWords = removeDescriptiveWords(words, language);
    if (essentialWords.length > 0 && essentialWords.length < words.length) {
      return searchWords(catalog, essentialWords, language, limit);
    }
  }

  const foods = await appendRecordMatches(catalog, query, everydayFoods, limit);
  return foods.length > 0 ? foods : searchCorrections(catalog, words, query, limit);
}

async function searchCorrections(
  catalog: SqlExecutor,
  words: string[],
  originalQuery: ResolvedQuery,
  limit: number,
): Promise<Food[]> {
  for (const correctedWords of await listCorrectedQueries(catalog, words, originalQuery)) {
    const query = await resolveQuery(catalog, correctedWords, originalQuery.language);
    const everydayFoods = await selectEverydayMatches(catalog, query, { limit });
    const foods = await appendRecordMatches(catalog, query, everydayFoods, limit);
    if (foods.length > 0) return foods;
  }
  return [];
}

async function appendRecordMatches(
  catalog: SqlExecutor,
  query: ResolvedQuery,
  everydayFoods: Food[],
  limit: number,
): Promise<Food[]> {
  if (everydayFoods.length >= limit) return everydayFoods;
  const recordFoods = await selectRecordMatches(catalog, query, { limit });
  return uniqBy([...everydayFoods, ...recordFoods], food => food.ref.id).slice(0, limit);
}
