// The statuses table.

import type { Db } from './database';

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
