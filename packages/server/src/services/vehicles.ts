// A member's vehicles.

import type { Vehicle } from '@kickstand/shared';
import type { Context } from '../context';
import { listMemberVehicles } from '../db/memberVehicles';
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
