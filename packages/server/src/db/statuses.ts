// The statuses table.

import type { Db, Stored } from './database';

export interface Status {
  deviceId: string;
  statusAt: number;
  lastTs: number;
  highestTs: number;
  batteryPct: number;
  rangeKm: number;
  odometerKm: number;
  locked: boolean;
  armed: boolean;
  lockChangedAt: number | null;
  lockConfirmedAt: number | null;
  lat: number | null;
  lng: number | null;
  positionAt: number | null;
}

export function findStatus(db: Db, deviceId: string): Status | undefined {
  const row = db.get<Stored<Status>>(
    'SELECT * FROM statuses WHERE deviceId = ?',
    deviceId
  );
  return row && { ...row, locked: row.locked === 1, armed: row.armed === 1 };
}

export function saveStatus(db: Db, status: Status): void {
  db.run(
    `REPLACE INTO statuses
       (deviceId, statusAt, lastTs, highestTs, batteryPct, rangeKm, odometerKm,
        locked, armed, lockChangedAt, lockConfirmedAt, lat, lng, positionAt)
     VALUES
       (:deviceId, :statusAt, :lastTs, :highestTs, :batteryPct, :rangeKm,
        :odometerKm, :locked, :armed, :lockChangedAt, :lockConfirmedAt,
        :lat, :lng, :positionAt)`,
    { ...status, locked: Number(status.locked), armed: Number(status.armed) }
  );
}

/** Records a lock or unlock that the module has confirmed. Locking arms. */
export function confirmLock(
  db: Db,
  deviceId: string,
  locked: boolean,
  at: number
): void {
  db.run(
    `UPDATE statuses
     SET lockChangedAt = iif(locked = :locked, lockChangedAt, :at),
         locked = :locked, armed = :locked, lockConfirmedAt = :at
     WHERE deviceId = :deviceId`,
    { deviceId, locked: Number(locked), at }
  );
}

export function forgetPosition(db: Db, deviceId: string): void {
  db.run(
    `UPDATE statuses
     SET lat = NULL, lng = NULL, positionAt = NULL, lockChangedAt = NULL
     WHERE deviceId = ?`,
    deviceId
  );
}
