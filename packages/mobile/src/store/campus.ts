// The campus that the server covers, kept so that maps work offline.

import type { CampusInfo } from '@kickstand/shared';
import { createSlice } from '@reduxjs/toolkit';
import { campusApi } from '../services/api/campus';

export const campusSlice = createSlice({
  name: 'campus',
  initialState: null as CampusInfo | null,
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(
      campusApi.endpoints.getCampus.matchFulfilled,
      (_campus, { payload }) => payload
    ),
  selectors: { selectCampus: campus => campus },
});

export const { selectCampus } = campusSlice.selectors;
