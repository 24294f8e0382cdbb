import { searchFoods, type FoodSearchRequest } from '../services/foodSearch.service';
import { getRecentFoods, type RecentFoods } from '../services/recent.service';
import type { CatalogMatches } from '../types/foodList.type';
import { baseApi, callService } from './base.api';
import type { AppThunk } from './root.reducer';

const searchApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getRecentFoods: build.query<RecentFoods, void>({
      queryFn: callService(getRecentFoods),
      providesTags: ['Recents', 'LabelFoods', 'SavedMeals'],
    }),
  }),
});

export const { useGetRecentFoodsQuery } = searchApi;

/** Not an endpoint: nothing is worth caching, and each keystroke would notify the whole store. */
export function runFoodSearch(request: FoodSearchRequest): AppThunk<Promise<CatalogMatches>> {
  return (_dispatch, _getState, context) => searchFoods(context, request);
}
