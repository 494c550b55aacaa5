// What proximity unlock must remember of each vehicle across a restart.

import type { Vehicle } from '@kickstand/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '.';
import { vehiclesApi } from '../services/api/vehicles';
import type { Readiness } from '../services/proximity/rule/readiness';
import { selectVehicles } from './garage';
import { statusChanged } from './proximityStatus';

interface Memory {
  /**
   * The toggle as set on this phone. It overrules the server until a refresh
   * that began after it was sent, since an earlier one would flip it back.
   */
  choice?: { on: boolean; stage: 'unsent' | 'sent' | 'refreshing' };
  readiness?: Readiness;
  peripheralId?: string;
  /** When a connect began that the vehicle has not answered yet. */
  missingSince?: number;
}

const initialState: Partial<Record<string, Memory>> = {};
const { getVehicles, updateMembership } = vehiclesApi.endpoints;

export const proximitySlice = createSlice({
  name: 'proximity',
  initialState,
  reducers: {
    remembered(
      memories,
      { payload }: PayloadAction<{ vehicleId: string } & Memory>
    ) {
      const { vehicleId, ...changes } = payload;
      memories[vehicleId] = { ...memories[vehicleId], ...changes };
    },
    pendingConnectsLapsed(memories) {
      for (const memory of Object.values(memories)) delete memory?.missingSince;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(statusChanged, (memories, { payload }) => {
        const { vehicleId, readiness } = payload;
        (memories[vehicleId] ??= {}).readiness = readiness;
      })
      .addMatcher(updateMembership.matchFulfilled, (memories, { payload }) => {
        const choice = memories[payload.id]?.choice;
        if (choice?.on === payload.proximityUnlock) choice.stage = 'sent';
      })
      .addMatcher(getVehicles.matchPending, memories => {
        for (const memory of Object.values(memories)) {
          if (memory?.choice?.stage === 'sent')
            memory.choice.stage = 'refreshing';
        }
      })
      .addMatcher(getVehicles.matchFulfilled, (memories, { payload }) => {
        for (const [id, memory] of Object.entries(memories)) {
          if (memory?.choice?.stage === 'refreshing') delete memory.choice;
          if (!payload.some(vehicle => vehicle.id === id)) delete memories[id];
        }
      }),
  selectors: {
    selectMemory: (memories, vehicleId: string) => memories[vehicleId],
    selectUnsentChoice(memories) {
      for (const [id, memory] of Object.entries(memories)) {
        if (memory?.choice?.stage === 'unsent') {
          return { id, proximityUnlock: memory.choice.on };
        }
      }
      return null;
    },
  },
});

export const { remembered, pendingConnectsLapsed } = proximitySlice.actions;
export const { selectMemory, selectUnsentChoice } = proximitySlice.selectors;

export function selectSwitchedOn(state: RootState, vehicle: Vehicle): boolean {
  return selectMemory(state, vehicle.id)?.choice?.on ?? vehicle.proximityUnlock;
}

export function selectAnySwitchedOn(state: RootState): boolean {
  return selectVehicles(state).some(vehicle =>
    selectSwitchedOn(state, vehicle)
  );
}
