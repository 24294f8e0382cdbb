import { searchFoods } from '../services/foodSearch.service';
import { getRecentFoods, type RecentFoods } from '../services/recent.service';
import { baseApi, callService } from './base.api';

const searchApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getRecentFoods: build.query<RecentFoods, void>({
      queryFn: callService(getRecentFoods),
      providesTags: ['Recents', 'LabelFoods', 'SavedMeals'],
    }),
    searchFoods: build.query({ queryFn: callService(searchFoods), keepUnusedDataFor: 0 }),
  }),
});

export const { useGetRecentFoodsQuery, useSearchFoodsQuery } = searchApi;
