import type { PushPermission } from '../../services/push/pushService';
import { baseApi, createQueryFn } from './baseApi';

export const {
  endpoints: pushEndpoints,
  useGetPushPermissionQuery,
  useRequestPushPermissionMutation,
} = baseApi.enhanceEndpoints({ addTagTypes: ['PushPermission'] }).injectEndpoints({
  endpoints: (build) => ({
    getPushPermission: build.query<PushPermission, void>({
      queryFn: createQueryFn(({ pushService }) => pushService.getPermission()),
      providesTags: ['PushPermission'],
    }),
    requestPushPermission: build.mutation<PushPermission, void>({
      queryFn: createQueryFn(({ pushService }) => pushService.requestPermission()),
      invalidatesTags: ['PushPermission'],
    }),
  }),
});
