// How far the server's clock is ahead of the phone's.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A smaller change is only the time that an answer spent on its way. */
const NOISE_MS = 1000;

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0 },
  reducers: {
    clockOffsetMeasured(clock, { payload }: PayloadAction<number>) {
      if (Math.abs(payload - clock.offsetMs) > NOISE_MS)
        clock.offsetMs = payload;
    },
  },
  selectors: { selectClockOffset: clock => clock.offsetMs },
});

export const { clockOffsetMeasured } = clockSlice.actions;
export const { selectClockOffset } = clockSlice.selectors;
