// The sessions table.

import type { Db } from './database';

export interface Session {
  tokenHash: string;
  userId: string;
  expiresAt: number;
}

export function insertSession(db: Db, session: Session): void {
  db.run(
    `INSERT INTO sessions (tokenHash, userId, expiresAt)
     VALUES (:tokenHash, :userId, :expiresAt)`,
    session
  );
}

export function findLiveSession(
  db: Db,
  tokenHash: string,
  now: number
): Session | undefined {
  return db.get(
    'SELECT * FROM sessions WHERE tokenHash = ? AND expiresAt > ?',
    tokenHash,
    now
  );
}

export function extendSession(
  db: Db,
  tokenHash: string,
  expiresAt: number
): void {
  db.run(
    'UPDATE sessions SET expiresAt = ? WHERE tokenHash = ?',
    expiresAt,
    tokenHash
  );
}

export function deleteSession(db: Db, { tokenHash }: Session): void {
  db.run('DELETE FROM sessions WHERE tokenHash = ?', tokenHash);
}

export function deleteOtherSessions(db: Db, kept: Session): void {
  db.run(
    'DELETE FROM sessions WHERE userId = :userId AND tokenHash <> :tokenHash',
    kept
  );
}

export function deleteExpiredSessions(db: Db, now: number): void {
  db.run('DELETE FROM sessions WHERE expiresAt <= ?', now);
}
