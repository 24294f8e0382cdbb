import { memoize } from 'es-toolkit';
import type { SqlExecutor, SqlValue } from '../platform/database.interface';
import type { CatalogMatches, SearchScope } from '../types/foodList.type';
import type { Language } from '../types/language.type';
import { filterCatalogIds, searchCatalog } from './catalog.service';
import type { ServiceContext } from './context.service';

export interface FoodSearchOptions {
  scope: SearchScope;
  language: Language;
  /** The ids of the user's recent catalog foods. */
  recentIds: string[];
}

export interface FoodSearchPage {
  query: string;
  limit: number;
}

export type FoodSearchRequest = FoodSearchOptions & FoodSearchPage;

export async function searchFoods(
  context: ServiceContext,
  { query, scope, language, limit, recentIds }: FoodSearchRequest,
): Promise<CatalogMatches> {
  const catalog = deduplicateStatements(context.catalog);
  const [foods, matchingIds] = await Promise.all([
    searchCatalog(catalog, { query, language, limit }),
    filterCatalogIds(catalog, {
      query,
      language,
      ids: recentIds,
      keepsDerivedFoods: scope === 'recent',
    }),
  ]);
  return { query, limit, foods, recentIds: matchingIds };
}

/** The search and the filter of recents look up the same words in the read-only catalog. */
function deduplicateStatements(catalog: SqlExecutor): SqlExecutor {
  const executeOnce = memoize(
    ([sql, parameters]: [string, SqlValue[]?]) => catalog.execute(sql, parameters),
    { getCacheKey: statement => JSON.stringify(statement) },
  );
  return {
    execute: <Row>(sql: string, parameters?: SqlValue[]) =>
      executeOnce([sql, parameters]) as Promise<Row[]>,
  };
}
