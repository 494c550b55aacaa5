// The memberships table.

import type { Member, Role } from '@kickstand/shared';
import { toIso } from '../time';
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

/** By contact, not by name: a name would tell who has an account. */
export function listMembers(db: Db, vehicleId: string): Member[] {
  const rows = db.all<Omit<Member, 'createdAt'> & { createdAt: number }>(
    `SELECT userId, coalesce(email, phone) AS contact, role,
            memberships.createdAt
     FROM memberships JOIN users ON users.id = userId
     WHERE vehicleId = ? ORDER BY role = 'owner' DESC, memberships.rowid`,
    vehicleId
  );
  return rows.map(row => ({ ...row, createdAt: toIso(row.createdAt) }));
}

export function setRole(
  db: Db,
  vehicleId: string,
  userId: string,
  role: Role
): void {
  db.run(
    'UPDATE memberships SET role = ? WHERE vehicleId = ? AND userId = ?',
    role,
    vehicleId,
    userId
  );
}

export function setProximityUnlock(
  db: Db,
  vehicleId: string,
  userId: string,
  on: boolean
): void {
  db.run(
    `UPDATE memberships SET proximityUnlock = ?
     WHERE vehicleId = ? AND userId = ?`,
    Number(on),
    vehicleId,
    userId
  );
}

export function deleteMembership(
  db: Db,
  vehicleId: string,
  userId: string
): void {
  db.run(
    'DELETE FROM memberships WHERE vehicleId = ? AND userId = ?',
    vehicleId,
    userId
  );
}
