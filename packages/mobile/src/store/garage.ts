// The person's vehicles in their last known state, and the one Home shows.

import type { Vehicle } from '@kickstand/shared';
import {
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { vehiclesApi } from '../services/api/vehicles';

/** A lock state that the vehicle itself confirmed to this phone. */
interface LockConfirmation {
  vehicleId: string;
  locked: boolean;
  armed: boolean;
  /** By the server's clock. */
  at: number;
}

interface GarageState {
  /** Null until the server has answered once. */
  vehicles: Vehicle[] | null;
  selectedId: string | null;
  confirmations: Partial<Record<string, LockConfirmation>>;
}

const initialState: GarageState = {
  vehicles: null,
  selectedId: null,
  confirmations: {},
};

const {
  getVehicles,
  bindVehicle,
  updateVehicle,
  updateMembership,
  unbindVehicle,
  leaveVehicle,
} = vehiclesApi.endpoints;

export const garageSlice = createSlice({
  name: 'garage',
  initialState,
  reducers: {
    vehicleSelected(garage, { payload }: PayloadAction<string>) {
      garage.selectedId = payload;
    },
    lockConfirmed(garage, { payload }: PayloadAction<LockConfirmation>) {
      garage.confirmations[payload.vehicleId] = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(getVehicles.matchFulfilled, (garage, { payload }) => {
        garage.vehicles = copyWithStructuralSharing(garage.vehicles, payload);
      })
      .addMatcher(bindVehicle.matchFulfilled, (garage, { payload }) => {
        garage.vehicles = [...without(garage, payload.id), payload];
        garage.selectedId = payload.id;
      })
      .addMatcher(
        isAnyOf(updateVehicle.matchFulfilled, updateMembership.matchFulfilled),
        (garage, { payload }) => {
          const vehicle = garage.vehicles?.find(({ id }) => id === payload.id);
          if (vehicle) Object.assign(vehicle, payload);
        }
      )
      .addMatcher(
        isAnyOf(unbindVehicle.matchFulfilled, leaveVehicle.matchFulfilled),
        (garage, { meta }) => {
          garage.vehicles = without(garage, meta.arg.originalArgs);
        }
      ),
});

export const { vehicleSelected, lockConfirmed } = garageSlice.actions;

function without(garage: GarageState, id: string): Vehicle[] {
  return garage.vehicles?.filter(vehicle => vehicle.id !== id) ?? [];
}

/** A confirmation stands until the server knows something newer. */
function withConfirmation(
  vehicle: Vehicle,
  confirmation?: LockConfirmation
): Vehicle {
  if (!confirmation) return vehicle;

  const { locked, armed, at } = confirmation;
  const overtaken = [vehicle.statusAt, vehicle.lockChangedAt].some(
    time => time && Date.parse(time) > at
  );
  return overtaken ? vehicle : { ...vehicle, locked, armed };
}

interface State {
  garage: GarageState;
}

export const selectVehiclesLoaded = (state: State) =>
  state.garage.vehicles !== null;

export const selectVehicles = createSelector(
  [
    (state: State) => state.garage.vehicles,
    (state: State) => state.garage.confirmations,
  ],
  (vehicles, confirmations) =>
    (vehicles ?? []).map(vehicle =>
      withConfirmation(vehicle, confirmations[vehicle.id])
    )
);

export function selectVehicle(
  state: State,
  id: string | null
): Vehicle | undefined {
  return selectVehicles(state).find(vehicle => vehicle.id === id);
}

export function selectShownVehicle(state: State): Vehicle | undefined {
  return (
    selectVehicle(state, state.garage.selectedId) ?? selectVehicles(state)[0]
  );
}
