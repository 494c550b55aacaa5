// Sign-in codes and sessions.

import type { SignedIn } from '@kickstand/shared';
import { api } from './base';

export const authApi = api.injectEndpoints({
  endpoints: build => ({
    sendCode: build.mutation<void, { contact: string }>({
      query: body => ({ url: '/auth/code', method: 'POST', body }),
    }),
    verifyCode: build.mutation<SignedIn, { contact: string; code: string }>({
      query: body => ({ url: '/auth/verify', method: 'POST', body }),
    }),
    signOut: build.mutation<void, void>({
      query: () => ({ url: '/auth/sign-out', method: 'POST' }),
    }),
    signOutOthers: build.mutation<void, void>({
      query: () => ({ url: '/auth/sign-out-others', method: 'POST' }),
      // Each vehicle's key changes too.
      invalidatesTags: ['Vehicles'],
    }),
  }),
});

export const {
  useSendCodeMutation,
  useVerifyCodeMutation,
  useSignOutOthersMutation,
} = authApi;
