import { getInsights } from '../services/insights.service';
import { getStreaks } from '../services/streak.service';
import { baseApi, callService } from './base.api';

const insightsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getInsights: build.query({
      queryFn: callService(getInsights),
      providesTags: ['Meals', 'Goals'],
    }),
    getStreaks: build.query({ queryFn: callService(getStreaks), providesTags: ['Meals', 'Goals'] }),
  }),
});

export const { useGetInsightsQuery, useGetStreaksQuery } = insightsApi;
