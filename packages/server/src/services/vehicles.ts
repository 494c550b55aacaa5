// A member's vehicles, and the settings that their owner chooses.

import type { Vehicle, VehicleChanges } from '@kickstand/shared';
import type { Context } from '../context';
import { listMemberVehicles } from '../db/memberVehicles';
import { raiseSettingsVersion } from '../db/modules';
import { updateVehicle, type BoundVehicle } from '../db/vehicles';
import { vehicleNotFound } from './access';

export function listVehicles(
  { db, clock }: Context,
  userId: string
): Vehicle[] {
  return listMemberVehicles(db, userId, clock.now());
}

export function getVehicle(ctx: Context, userId: string, id: string): Vehicle {
  const vehicle = listVehicles(ctx, userId).find(own => own.id === id);
  if (!vehicle) throw vehicleNotFound();
  return vehicle;
}

export function changeVehicle(
  { db, events }: Context,
  vehicle: BoundVehicle,
  changes: VehicleChanges
): void {
  const changed = { ...vehicle, ...changes };
  const concernsModule =
    changed.lostMode !== vehicle.lostMode ||
    changed.alarmSensitivity !== vehicle.alarmSensitivity;

  db.transaction(() => {
    updateVehicle(db, changed);
    if (concernsModule) raiseSettingsVersion(db, vehicle.deviceId);
  });
  if (concernsModule) events.emit('moduleSettingsChanged', vehicle.deviceId);
}
