import { getDayGaps } from '../services/gap.service';
import { baseApi, callService, KEEP_UNTIL_INVALIDATED } from './base.api';

export const gapApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getDayGaps: build.query({
      queryFn: callService(getDayGaps),
      ...KEEP_UNTIL_INVALIDATED,
      providesTags: ['Meals', 'Goals', 'Recents', 'LabelFoods', 'SavedMeals'],
    }),
  }),
});

export const { useGetDayGapsQuery } = gapApi;
