// The signInCodes table.

import type { Db } from './database';

interface SignInCode {
  contact: string;
  codeHash: string;
  triesLeft: number;
  expiresAt: number;
}

export function replaceCode(db: Db, code: SignInCode): void {
  db.run(
    `REPLACE INTO signInCodes (contact, codeHash, triesLeft, expiresAt)
     VALUES (:contact, :codeHash, :triesLeft, :expiresAt)`,
    code
  );
}

export function findLiveCode(
  db: Db,
  contact: string,
  now: number
): SignInCode | undefined {
  return db.get(
    `SELECT * FROM signInCodes
     WHERE contact = ? AND triesLeft > 0 AND expiresAt > ?`,
    contact,
    now
  );
}

export function spendTry(db: Db, contact: string): void {
  db.run(
    'UPDATE signInCodes SET triesLeft = triesLeft - 1 WHERE contact = ?',
    contact
  );
}

export function deleteCode(db: Db, contact: string): void {
  db.run('DELETE FROM signInCodes WHERE contact = ?', contact);
}

export function deleteExpiredCodes(db: Db, now: number): void {
  db.run('DELETE FROM signInCodes WHERE expiresAt <= ?', now);
}
