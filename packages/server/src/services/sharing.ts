// Who rides a vehicle besides its owner.

import type { Member } from '@kickstand/shared';
import type { Context } from '../context';
import {
  deleteMembership,
  findRole,
  insertMembership,
  listMembers,
  setRole,
} from '../db/memberships';
import type { BoundVehicle } from '../db/vehicles';
import { Refusal } from '../refusal';
import { toIso } from '../time';
import type { Access } from './access';
import { withNewKeys } from './keys';
import { findOrCreateUser } from './users';

const MAX_RIDERS = 10;

/** A newcomer gets an account now, and finds the vehicle at first sign-in. */
export function addRider(
  ctx: Context,
  vehicleId: string,
  contact: string
): Member {
  const { db, clock } = ctx;
  const [owner, ...riders] = listMembers(db, vehicleId);
  if (owner.contact === contact) throw alreadyOwner();

  const known = riders.find(rider => rider.contact === contact);
  if (known) return known;

  if (riders.length >= MAX_RIDERS) {
    throw new Refusal(
      409,
      'too_many_riders',
      `A vehicle can be shared with at most ${MAX_RIDERS} riders`
    );
  }
  return db.transaction(() => {
    const userId = findOrCreateUser(ctx, contact).id;
    const createdAt = clock.now();
    insertMembership(db, { vehicleId, userId, role: 'rider', createdAt });
    return { userId, contact, role: 'rider', createdAt: toIso(createdAt) };
  });
}

export function removeRider(
  ctx: Context,
  vehicle: BoundVehicle,
  userId: string
): void {
  const role = findRole(ctx.db, vehicle.id, userId);
  if (!role) throw riderNotFound();
  if (role === 'owner') {
    throw new Refusal(
      409,
      'owner_cannot_leave',
      'The owner cannot leave; transfer or unbind the vehicle'
    );
  }
  withNewKeys(ctx, [vehicle], () =>
    deleteMembership(ctx.db, vehicle.id, userId)
  );
}

export function transferVehicle(
  ctx: Context,
  { vehicle, userId: ownerId }: Access,
  riderId: string
): void {
  const role = findRole(ctx.db, vehicle.id, riderId);
  if (!role) throw riderNotFound();
  if (role === 'owner') throw alreadyOwner();

  withNewKeys(ctx, [vehicle], () => {
    setRole(ctx.db, vehicle.id, ownerId, 'rider');
    setRole(ctx.db, vehicle.id, riderId, 'owner');
  });
}

function alreadyOwner(): Refusal {
  return new Refusal(409, 'already_owner', 'You already own this vehicle');
}

function riderNotFound(): Refusal {
  return new Refusal(404, 'rider_not_found', 'Rider not found');
}
