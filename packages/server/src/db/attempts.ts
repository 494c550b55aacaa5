// The attempts table.

import type { Db } from './database';

interface Attempt {
  kind: string;
  subject: string;
  expiresAt: number;
}

/** Returns the new row's id. */
export function insertAttempt(db: Db, attempt: Attempt): number {
  const { lastInsertRowid } = db.run(
    `INSERT INTO attempts (kind, subject, expiresAt)
     VALUES (:kind, :subject, :expiresAt)`,
    attempt
  );
  return Number(lastInsertRowid);
}

/** The first to expire comes first. */
export function listLiveAttempts(
  db: Db,
  kind: string,
  subject: string,
  now: number
): Attempt[] {
  return db.all(
    `SELECT kind, subject, expiresAt FROM attempts
     WHERE kind = ? AND subject = ? AND expiresAt > ? ORDER BY expiresAt`,
    kind,
    subject,
    now
  );
}

export function deleteAttempt(db: Db, id: number): void {
  db.run('DELETE FROM attempts WHERE id = ?', id);
}

export function deleteExpiredAttempts(db: Db, now: number): void {
  db.run('DELETE FROM attempts WHERE expiresAt <= ?', now);
}
