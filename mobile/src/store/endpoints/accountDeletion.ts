import { baseApi, createCallableQueryFn } from './baseApi';

export const { useDeleteAccountMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    deleteAccount: build.mutation({ queryFn: createCallableQueryFn('deleteAccount') }),
  }),
});
