import type { CallablePayload } from '@barsati/domain';

import { baseApi, createCallableQueryFn, createQueryFn } from './baseApi';

export const { useRequestCodeMutation, useSignInMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation({ queryFn: createCallableQueryFn('requestCode') }),
    signIn: build.mutation<void, CallablePayload<'verifyCode'>>({
      queryFn: createQueryFn(async ({ backend }, payload) => {
        const { customToken } = await backend.callFunction('verifyCode', payload);
        await backend.auth.signIn(customToken);
      }),
    }),
  }),
});
