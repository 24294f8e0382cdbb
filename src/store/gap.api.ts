import { getDayGaps, type GapRequest } from '../services/gap.service';
import type { DayGaps } from '../types/gap.type';
import { baseApi, callService, KEEP_UNTIL_INVALIDATED } from './base.api';
import { labelFoodApi } from './labelFood.api';
import { searchApi } from './search.api';

export const gapApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getDayGaps: build.query<DayGaps | null, GapRequest>({
      queryFn(request, { dispatch, extra, forced }) {
        // A retry must also repeat a cached read that has failed.
        const options = { subscribe: false, forceRefetch: forced };
        const readCachedUserFoods = () =>
          Promise.all([
            dispatch(searchApi.endpoints.getRecentFoods.initiate(undefined, options)).unwrap(),
            dispatch(labelFoodApi.endpoints.listLabelFoods.initiate(undefined, options)).unwrap(),
          ]);
        const readGaps = callService(context => getDayGaps(context, request, readCachedUserFoods));
        return readGaps(request, { extra });
      },
      ...KEEP_UNTIL_INVALIDATED,
      providesTags: ['Meals', 'Goals', 'Recents', 'LabelFoods', 'SavedMeals'],
    }),
  }),
});

export const { useGetDayGapsQuery } = gapApi;
