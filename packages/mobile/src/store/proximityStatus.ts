// What proximity unlock is doing just now, and whether it has a radio.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '.';
import type { RadioState } from '../device/radio';
import type { Readiness } from '../services/proximity/rule/readiness';
import type { Status } from '../services/proximity/rule/status';
import { selectVehicle, selectVehicles } from './garage';

interface ProximityStatusState {
  /** Null until a toggle is on and the platform has answered. */
  radio: RadioState | null;
  vehicles: Partial<Record<string, Status>>;
}

interface Change {
  vehicleId: string;
  status: Status;
  /** Saved with each change of status, and not with each reading. */
  readiness: Readiness;
}

const initialState: ProximityStatusState = { radio: null, vehicles: {} };

export const proximityStatusSlice = createSlice({
  name: 'proximityStatus',
  initialState,
  reducers: {
    radioChanged(state, { payload }: PayloadAction<RadioState>) {
      state.radio = payload;
    },
    statusChanged(state, { payload }: PayloadAction<Change>) {
      state.vehicles[payload.vehicleId] = payload.status;
    },
  },
  selectors: { selectRadio: state => state.radio },
});

export const { radioChanged, statusChanged } = proximityStatusSlice.actions;
export const { selectRadio } = proximityStatusSlice.selectors;

/** Undefined for a vehicle that is no longer the person's. */
export function selectStatus(state: RootState, id: string): Status | undefined {
  return selectVehicle(state, id) && state.proximityStatus.vehicles[id];
}

export function selectStatuses(state: RootState): Status[] {
  return selectVehicles(state).flatMap(
    ({ id }) => selectStatus(state, id) ?? []
  );
}
