// The pushTokens table.

import type { Db } from './database';

export interface PushToken {
  sessionHash: string;
  tokenHash: string;
  userId: string;
  platform: string;
  acknowledgedSeq: number;
  updatedAt: number;
}

/** A new session starts after the newest alert; a known one keeps its place. */
export function savePushToken(
  db: Db,
  token: Omit<PushToken, 'acknowledgedSeq'>
): void {
  db.run(
    `REPLACE INTO pushTokens
       (sessionHash, tokenHash, userId, platform, updatedAt, acknowledgedSeq)
     VALUES (:sessionHash, :tokenHash, :userId, :platform, :updatedAt, coalesce(
       (SELECT acknowledgedSeq FROM pushTokens WHERE sessionHash = :sessionHash),
       (SELECT max(seq) FROM alerts),
       0))`,
    token
  );
}

export function findLivePushToken(
  db: Db,
  tokenHash: string,
  now: number
): PushToken | undefined {
  return db.get(
    `SELECT pushTokens.* FROM pushTokens
     JOIN sessions ON sessions.tokenHash = sessionHash
     WHERE pushTokens.tokenHash = ? AND expiresAt > ?`,
    tokenHash,
    now
  );
}

export function listPushTokens(db: Db, userId: string): PushToken[] {
  return db.all('SELECT * FROM pushTokens WHERE userId = ?', userId);
}

export function advancePushToken(
  db: Db,
  tokenHash: string,
  alertSeq: number
): void {
  db.run(
    `UPDATE pushTokens SET acknowledgedSeq = max(acknowledgedSeq, ?)
     WHERE tokenHash = ?`,
    alertSeq,
    tokenHash
  );
}
