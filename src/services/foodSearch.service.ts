import type { CatalogMatches, SearchScope } from '../types/foodList.type';
import type { Language } from '../types/language.type';
import { filterCatalogIds, searchCatalog } from './catalog.service';
import type { ServiceContext } from './context.service';

export interface FoodSearchRequest {
  query: string;
  scope: SearchScope;
  language: Language;
  limit: number;
  /** The ids of the user's recent catalog foods. */
  recentIds: string[];
}

export async function searchFoods(
  { catalog }: ServiceContext,
  { query, scope, language, limit, recentIds }: FoodSearchRequest,
): Promise<CatalogMatches> {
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
