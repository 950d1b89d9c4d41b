import type { Report, ReportTarget } from '@barsati/domain';

import type { ReportCursor, ReportPage } from '../../api/reports';
import { baseApi, createCallableQueryFn, createQueryFn, CURSOR_PAGING } from './baseApi';

export const {
  useCreateReportMutation,
  useGetOpenReportsInfiniteQuery,
  useCountOpenReportsQuery,
  useResolveReportMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    createReport: build.mutation({
      queryFn: createCallableQueryFn('createReport'),
      invalidatesTags: ['Reports'],
    }),
    getOpenReports: build.infiniteQuery<ReportPage, Report['source'], ReportCursor | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createQueryFn(({ backend }, { queryArg, pageParam }) =>
        backend.reports.fetchOpenReports(queryArg, pageParam),
      ),
      providesTags: ['Reports'],
    }),
    countOpenReports: build.query<number, ReportTarget>({
      queryFn: createQueryFn(({ backend }, target) => backend.reports.countOpenReports(target)),
      providesTags: ['Reports'],
    }),
    resolveReport: build.mutation({
      queryFn: createCallableQueryFn('resolveReport'),
      invalidatesTags: ['Reports', 'Listings', 'Requirements'],
    }),
  }),
});
