// Who may do what to a vehicle.

import type { Role } from '@kickstand/shared';
import type { Context } from '../context';
import { findRole } from '../db/memberships';
import { findVehicle, type BoundVehicle } from '../db/vehicles';
import { Refusal } from '../refusal';

/** Proof that a person is a member of a vehicle. */
export interface Access {
  userId: string;
  role: Role;
  vehicle: BoundVehicle;
}

/** To a stranger, a vehicle looks the same as one that does not exist. */
export function vehicleNotFound(): Refusal {
  return new Refusal(404, 'vehicle_not_found', 'Vehicle not found');
}

export function requireMember(
  { db }: Context,
  userId: string,
  vehicleId: string
): Access {
  const role = findRole(db, vehicleId, userId);
  const vehicle = findVehicle(db, vehicleId);
  if (!role || !vehicle) throw vehicleNotFound();
  return { userId, role, vehicle };
}

export function requireOwner(
  ctx: Context,
  userId: string,
  vehicleId: string
): Access {
  const access = requireMember(ctx, userId, vehicleId);
  if (access.role !== 'owner') {
    throw new Refusal(403, 'owner_only', 'Only the owner can do this');
  }
  return access;
}
