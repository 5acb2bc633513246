import type { CodeAnswer, CodeRequest, SignedIn, User, UserChanges } from '@farm/shared/contracts';
import type { Dispatch } from '@reduxjs/toolkit';
import { api } from '@/api';
import type { AppThunk } from '@/store';
import { userChanged } from './session-slice';

async function keepUser(
  _: unknown,
  call: { dispatch: Dispatch; queryFulfilled: Promise<{ data: User }> },
): Promise<void> {
  const reply = await call.queryFulfilled.catch(() => null);
  if (reply) call.dispatch(userChanged(reply.data));
}

export const accountApi = api.enhanceEndpoints({ addTagTypes: ['Me'] }).injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<unknown, CodeRequest>({
      query: (body) => ({ url: '/auth/otp/request', method: 'POST', body }),
    }),
    verifyCode: build.mutation<SignedIn, CodeAnswer>({
      query: (body) => ({ url: '/auth/otp/verify', method: 'POST', body }),
    }),
    revokeSession: build.mutation<unknown, void>({
      query: () => ({ url: '/auth/sign-out', method: 'POST' }),
    }),
    getMe: build.query<User, void>({
      query: () => '/me',
      providesTags: ['Me'],
      onQueryStarted: keepUser,
    }),
    changeMe: build.mutation<User, UserChanges>({
      query: (body) => ({ url: '/me', method: 'PATCH', body }),
      onQueryStarted: keepUser,
    }),
    requestDeletion: build.mutation<unknown, void>({
      query: () => ({ url: '/me/deletion', method: 'POST' }),
      invalidatesTags: ['Me'],
    }),
  }),
});

export const {
  useChangeMeMutation,
  useGetMeQuery,
  useRequestCodeMutation,
  useRequestDeletionMutation,
  useVerifyCodeMutation,
} = accountApi;

/** Asks the server for the signed-in person again. A failure leaves the known one in place. */
export function refreshUser(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const options = { subscribe: false, forceRefetch: true };
    await dispatch(accountApi.endpoints.getMe.initiate(undefined, options));
  };
}
