import { getReportPreview } from '../services/report.service';
import { baseApi, callService } from './base.api';

const reportApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getReportPreview: build.query({
      queryFn: callService(getReportPreview),
      providesTags: ['Meals', 'Goals'],
    }),
  }),
});

export const { useGetReportPreviewQuery } = reportApi;
