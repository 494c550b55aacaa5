// The alerts table.

import type { AlertEvent } from '@kickstand/shared';
import type { Cursor } from '../paging';
import { toIso } from '../time';
import type { Db, Stored } from './database';

export type AlertRow = Stored<Omit<AlertEvent, 'at'>> & Cursor;

export const toAlertEvent = (row: AlertRow): AlertEvent => ({
  id: row.id,
  vehicleId: row.vehicleId,
  vehicleName: row.vehicleName,
  type: row.type,
  fenceName: row.fenceName,
  lat: row.lat,
  lng: row.lng,
  at: toIso(row.at),
  read: row.read === 1,
});

/** Returns the alert's row number. */
export function insertAlert(
  db: Db,
  alert: Omit<AlertRow, 'seq' | 'vehicleName' | 'read'>
): number {
  const { lastInsertRowid } = db.run(
    `INSERT INTO alerts (id, vehicleId, type, fenceName, lat, lng, at)
     VALUES (:id, :vehicleId, :type, :fenceName, :lat, :lng, :at)`,
    alert
  );
  return Number(lastInsertRowid);
}

/** Finds an alert only for a member of its vehicle. */
export function findAlertSeq(
  db: Db,
  userId: string,
  alertId: string
): number | undefined {
  return db.get<{ seq: number }>(
    `SELECT seq FROM alerts JOIN memberships USING (vehicleId)
     WHERE userId = ? AND id = ?`,
    userId,
    alertId
  )?.seq;
}

/** Merges one page from each vehicle, so that a long history costs nothing. */
export function listMemberAlerts(
  db: Db,
  userId: string,
  cursor: Cursor,
  limit: number
): AlertRow[] {
  return db.all(
    `SELECT alerts.*, nickname AS vehicleName,
            NOT EXISTS (SELECT 1 FROM unreadAlerts
                        WHERE userId = :userId AND alertSeq = seq) AS read
     FROM memberships
     JOIN vehicles ON vehicles.id = memberships.vehicleId
     JOIN alerts ON seq IN (
       SELECT seq FROM alerts
       WHERE vehicleId = vehicles.id AND (at, seq) < (:at, :seq)
       ORDER BY at DESC, seq DESC LIMIT :limit)
     WHERE userId = :userId
     ORDER BY at DESC, seq DESC LIMIT :limit`,
    { userId, limit, ...cursor }
  );
}
