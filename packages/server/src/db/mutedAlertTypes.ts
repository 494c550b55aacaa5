// The mutedAlertTypes table. Every type notifies until it has a row here.

import type { AlertType } from '@kickstand/shared';
import type { Db } from './database';

export function isMuted(db: Db, userId: string, type: AlertType): boolean {
  const row = db.get(
    'SELECT 1 FROM mutedAlertTypes WHERE userId = ? AND type = ?',
    userId,
    type
  );
  return row !== undefined;
}

export function mute(db: Db, userId: string, type: AlertType): void {
  db.run(
    'INSERT OR IGNORE INTO mutedAlertTypes (userId, type) VALUES (?, ?)',
    userId,
    type
  );
}

export function unmute(db: Db, userId: string, type: AlertType): void {
  db.run(
    'DELETE FROM mutedAlertTypes WHERE userId = ? AND type = ?',
    userId,
    type
  );
}
