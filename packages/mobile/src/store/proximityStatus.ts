import { createSlice } from '@reduxjs/toolkit';

export const proximityStatusSlice = createSlice({
  name: 'proximityStatus',
  initialState: {},
  reducers: {},
});
