// The pushes table: alerts on their way to a person.

import { DAY_MS } from '../time';
import type { AlertRow } from './alerts';
import type { Db } from './database';

/** A phone that is away for longer finds its alerts in the list alone. */
const PUSH_LIFE_MS = 7 * DAY_MS;

interface Push {
  userId: string;
  alertSeq: number;
  queuedAt: number;
  needsFallback: boolean;
}

export type UnshownTheft = Omit<AlertRow, 'read'> & {
  userId: string;
  contact: string;
  queuedAt: number;
};

export function insertPush(db: Db, push: Push): void {
  db.run(
    `INSERT INTO pushes (userId, alertSeq, queuedAt, needsFallback)
     VALUES (:userId, :alertSeq, :queuedAt, :needsFallback)`,
    { ...push, needsFallback: Number(push.needsFallback) }
  );
}

export function listPushesAfter(
  db: Db,
  userId: string,
  alertSeq: number
): AlertRow[] {
  return db.all(
    `SELECT alerts.*, nickname AS vehicleName, FALSE AS read
     FROM pushes
     JOIN alerts ON seq = alertSeq
     JOIN vehicles ON vehicles.id = vehicleId
     WHERE userId = ? AND alertSeq > ? ORDER BY alertSeq`,
    userId,
    alertSeq
  );
}

/** The newest for each person and vehicle, unless their fallback is paused. */
export function listUnshownThefts(
  db: Db,
  query: { queuedFrom: number; queuedTo: number; now: number; limit: number }
): UnshownTheft[] {
  return db.all(
    `SELECT max(seq), alerts.*, nickname AS vehicleName,
            pushes.userId, queuedAt, coalesce(phone, email) AS contact
     FROM pushes
     JOIN alerts ON seq = alertSeq
     JOIN vehicles ON vehicles.id = alerts.vehicleId
     JOIN users ON users.id = pushes.userId
     LEFT JOIN fallbackPauses USING (vehicleId, userId)
     WHERE needsFallback AND queuedAt BETWEEN :queuedFrom AND :queuedTo
       AND coalesce(until, 0) <= :now
     GROUP BY alerts.vehicleId, pushes.userId
     ORDER BY until LIMIT :limit`,
    query
  );
}

export function settleShownPush(
  db: Db,
  userId: string,
  alertSeq: number
): void {
  db.run(
    'UPDATE pushes SET needsFallback = FALSE WHERE userId = ? AND alertSeq = ?',
    userId,
    alertSeq
  );
}

/** One message stands for this alert and the vehicle's earlier ones. */
export function settleTheftsUpTo(db: Db, theft: UnshownTheft): void {
  db.run(
    `UPDATE pushes SET needsFallback = FALSE FROM alerts
     WHERE userId = :userId AND alertSeq <= :seq
       AND seq = alertSeq AND vehicleId = :vehicleId`,
    theft
  );
}

/** Deletes what every phone has acknowledged, and what waited too long. */
export function deleteOldPushes(db: Db, now: number): void {
  db.run(
    `DELETE FROM pushes
     WHERE queuedAt < ? OR NOT (needsFallback OR EXISTS (
       SELECT 1 FROM pushTokens
       WHERE userId = pushes.userId AND acknowledgedSeq < alertSeq))`,
    now - PUSH_LIFE_MS
  );
}
