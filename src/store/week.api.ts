import { getFirstEligibleWeek, getWeek } from '../services/week.service';
import { baseApi, callService } from './base.api';

export const weekApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getWeek: build.query({ queryFn: callService(getWeek), providesTags: ['Meals', 'Goals'] }),
    getFirstEligibleWeek: build.query({
      queryFn: callService(getFirstEligibleWeek),
      providesTags: ['Meals'],
    }),
  }),
});

export const { useGetWeekQuery } = weekApi;
