import { searchFoods, type FoodSearchRequest } from '../services/foodSearch.service';
import { getRecentFoods, type RecentFoods } from '../services/recent.service';
import type { CatalogMatches } from '../types/foodList.type';
import { baseApi, callService, KEEP_UNTIL_INVALIDATED } from './base.api';
import type { AppThunk } from './root.reducer';

export const searchApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getRecentFoods: build.query<RecentFoods, void>({
      queryFn: callService(getRecentFoods),
      ...KEEP_UNTIL_INVALIDATED,
      providesTags: ['Recents', 'LabelFoods', 'SavedMeals'],
    }),
  }),
});

export const { useGetRecentFoodsQuery } = searchApi;

/** Not an endpoint: nothing is worth caching, and each keystroke would notify the whole store. */
export function runFoodSearch(request: FoodSearchRequest): AppThunk<Promise<CatalogMatches>> {
  return (_dispatch, _getState, context) => searchFoods(context, request);
}
