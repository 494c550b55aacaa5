// The unreadAlerts table: a row for each member who has yet to read an alert.

import type { Db } from './database';

/** Counting stops here, so that years of unread alerts cost no more. */
const UNREAD_COUNT_LIMIT = 100;

export function markUnreadForMembers(
  db: Db,
  vehicleId: string,
  alertSeq: number
): void {
  db.run(
    `INSERT INTO unreadAlerts (userId, alertSeq, vehicleId)
     SELECT userId, ?, vehicleId FROM memberships WHERE vehicleId = ?`,
    alertSeq,
    vehicleId
  );
}

export function countUnread(db: Db, userId: string): number {
  return db.all(
    'SELECT 1 FROM unreadAlerts WHERE userId = ? LIMIT ?',
    userId,
    UNREAD_COUNT_LIMIT
  ).length;
}

export function markRead(db: Db, userId: string, alertSeq: number): void {
  db.run(
    'DELETE FROM unreadAlerts WHERE userId = ? AND alertSeq = ?',
    userId,
    alertSeq
  );
}

export function markAllRead(db: Db, userId: string): void {
  db.run('DELETE FROM unreadAlerts WHERE userId = ?', userId);
}
