// The command under way for each vehicle, or how its last one ended.

import type { CommandChannel, CommandType } from '@kickstand/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Outcome } from '../services/control/outcome';
import { restored } from './actions';

export interface Order {
  vehicleId: string;
  type: CommandType;
  channel: CommandChannel;
}

export interface Run extends Order {
  commandId: string;
  proximity: boolean;
  /** By the server's clock. */
  startedAt: number;
  /** Null while pending. */
  outcome: Outcome | null;
}

const initialState: Partial<Record<string, Run>> = {};

export const controlSlice = createSlice({
  name: 'control',
  initialState,
  reducers: {
    runStarted(runs, { payload }: PayloadAction<Run>) {
      runs[payload.vehicleId] = payload;
    },
    runEnded(runs, { payload }: PayloadAction<Run>) {
      if (runs[payload.vehicleId]?.commandId === payload.commandId) {
        runs[payload.vehicleId] = payload;
      }
    },
    runDismissed(runs, { payload }: PayloadAction<Run>) {
      if (runs[payload.vehicleId]?.commandId === payload.commandId) {
        delete runs[payload.vehicleId];
      }
    },
  },
  extraReducers: builder =>
    // Only what was still pending when the app closed is news.
    builder.addCase(restored, runs =>
      Object.fromEntries(
        Object.entries(runs).filter(([, run]) => !run?.outcome)
      )
    ),
  selectors: {
    selectRun: (runs, vehicleId: string) => runs[vehicleId],
    selectBusy: (runs, vehicleId: string) => runs[vehicleId]?.outcome === null,
  },
});

export const { runStarted, runEnded, runDismissed } = controlSlice.actions;
export const { selectRun, selectBusy } = controlSlice.selectors;
