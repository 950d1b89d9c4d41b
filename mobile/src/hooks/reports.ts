export {
  useCountOpenReportsQuery,
  useCreateReportMutation,
  useGetOpenReportsInfiniteQuery,
  useResolveReportMutation,
} from '../store/endpoints/reports';
