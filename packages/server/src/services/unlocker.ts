// Who answers for an unlocked vehicle.

import type { Db } from '../db/database';
import { listMemberships } from '../db/memberships';
import { findUnlockSender } from '../db/unlocks';

/** The member who unlocked at about that time, else the owner. */
export function findUnlocker(
  db: Db,
  vehicleId: string,
  unlockedAt: number
): string {
  const senderId = findUnlockSender(db, vehicleId, unlockedAt);
  const [owner, ...riders] = listMemberships(db, vehicleId);
  return (riders.find(rider => rider.userId === senderId) ?? owner).userId;
}
