// The memberships table.

import type { Role } from '@kickstand/shared';
import type { Db } from './database';

export interface Membership {
  vehicleId: string;
  userId: string;
  role: Role;
  createdAt: number;
}

export function insertMembership(db: Db, membership: Membership): void {
  db.run(
    `INSERT INTO memberships (vehicleId, userId, role, createdAt)
     VALUES (:vehicleId, :userId, :role, :createdAt)`,
    membership
  );
}

export function findRole(
  db: Db,
  vehicleId: string,
  userId: string
): Role | undefined {
  return db.get<{ role: Role }>(
    'SELECT role FROM memberships WHERE vehicleId = ? AND userId = ?',
    vehicleId,
    userId
  )?.role;
}

/** The owner comes first. */
export function listMemberships(db: Db, vehicleId: string): Membership[] {
  return db.all(
    `SELECT vehicleId, userId, role, createdAt FROM memberships
     WHERE vehicleId = ? ORDER BY role = 'owner' DESC, createdAt`,
    vehicleId
  );
}
