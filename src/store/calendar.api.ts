import { listLoggedDates } from '../services/meal.service';
import type { DateKey } from '../types/date.type';
import { baseApi, callService } from './base.api';

const calendarApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listLoggedDates: build.query<DateKey[], void>({
      queryFn: callService(listLoggedDates),
      providesTags: ['Meals'],
    }),
  }),
});

export const { useListLoggedDatesQuery } = calendarApi;
