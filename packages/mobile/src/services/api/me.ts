// The signed-in person's profile.

import type { User } from '@kickstand/shared';
import { api } from './base';

export const meApi = api.injectEndpoints({
  endpoints: build => ({
    getMe: build.query<User, void>({ query: () => '/me' }),
    updateMe: build.mutation<User, Pick<User, 'displayName'>>({
      query: body => ({ url: '/me', method: 'PATCH', body }),
    }),
  }),
});

export const { useGetMeQuery, useUpdateMeMutation } = meApi;
