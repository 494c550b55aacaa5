// The signed-in person, as the server last described them.

import type { User } from '@kickstand/shared';
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { meApi } from '../services/api/me';
import { signedIn } from './actions';

const { getMe, updateMe } = meApi.endpoints;

export const profileSlice = createSlice({
  name: 'profile',
  initialState: null as User | null,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(signedIn, (_user, { payload }) => payload.user)
      .addMatcher(
        isAnyOf(getMe.matchFulfilled, updateMe.matchFulfilled),
        (_user, { payload }) => payload
      ),
  selectors: { selectUser: user => user },
});

export const { selectUser } = profileSlice.selectors;
