// The keyFingerprint table.

import type { Db } from './database';

/** Stores the fingerprint unless there is one, and returns the one stored. */
export function keepFirstFingerprint(db: Db, fingerprint: string): string {
  const stored = db.get<{ fingerprint: string }>(
    'SELECT fingerprint FROM keyFingerprint'
  );
  if (stored) return stored.fingerprint;

  db.run('INSERT OR IGNORE INTO keyFingerprint VALUES (1, ?)', fingerprint);
  return fingerprint;
}
