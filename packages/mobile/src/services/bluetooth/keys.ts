// Keeps one Bluetooth key in the keychain for each of the person's vehicles,
// fetched ahead of need so that it is there when the network is not.

import type { Cancel, PhoneKey, Vehicle } from '@kickstand/shared';
import { selectConnectionProblem } from '../../store/connection';
import { selectVehicle, selectVehicles } from '../../store/garage';
import { selectSignedIn } from '../../store/session';
import { vehiclesApi } from '../api/vehicles';
import { cancelAll, during, watch, type Core } from '../core';

const secretName = (vehicleId: string) => `key.${vehicleId}`;

/**
 * The key for the vehicle's epoch, which also rises when a role changes.
 * Failing that, the last one held.
 */
export async function currentKey(
  { device, store }: Core,
  vehicle: Vehicle
): Promise<PhoneKey | null> {
  const secret = await device.keychain.get(secretName(vehicle.id));
  const held = secret === null ? null : (JSON.parse(secret) as PhoneKey);
  if (held && held.epoch >= vehicle.keyEpoch) return held;

  const { data: fresh } = await store.dispatch(
    vehiclesApi.endpoints.fetchKey.initiate(vehicle.id, { track: false })
  );
  if (!fresh || !selectVehicle(store.getState(), vehicle.id)) return held;

  await device.keychain.set(secretName(vehicle.id), JSON.stringify(fresh));
  return fresh;
}

export function keepKeys(core: Core): Cancel {
  let known: Vehicle[] = [];

  function dropKeysOfFormer(vehicles: Vehicle[]) {
    for (const { id } of known) {
      if (!vehicles.some(vehicle => vehicle.id === id)) {
        void core.device.keychain.remove(secretName(id));
      }
    }
    known = vehicles;
  }

  function fetchKeysOf(vehicles: Vehicle[]) {
    for (const vehicle of vehicles) void currentKey(core, vehicle);
  }

  return cancelAll(
    watch(core, selectVehicles, dropKeysOfFormer),
    during(
      core,
      state => selectSignedIn(state) && !selectConnectionProblem(state),
      () => watch(core, selectVehicles, fetchKeysOf)
    )
  );
}
