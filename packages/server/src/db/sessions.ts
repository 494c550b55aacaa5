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
