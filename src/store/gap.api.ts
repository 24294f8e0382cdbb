import { getDayGaps } from '../services/gap.service';
import { baseApi, callService } from './base.api';

const gapApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getDayGaps: build.query({
      queryFn: callService(getDayGaps),
      providesTags: ['Meals', 'Goals', 'Recents', 'LabelFoods', 'SavedMeals'],
    }),
  }),
});

export const { useGetDayGapsQuery } = gapApi;
