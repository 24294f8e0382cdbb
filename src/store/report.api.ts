import { getReportSummary } from '../services/report.service';
import { baseApi, callService } from './base.api';

const reportApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getReportSummary: build.query({
      queryFn: callService(getReportSummary),
      providesTags: ['Meals', 'Goals'],
    }),
  }),
});

export const { useGetReportSummaryQuery } = reportApi;
