import { createSlice } from '@reduxjs/toolkit';

export const proximitySlice = createSlice({
  name: 'proximity',
  initialState: {},
  reducers: {},
});
