// Deletes rows that can no longer matter.

import type { Context } from '../context';
import { deleteExpiredAttempts } from '../db/attempts';
import { deleteOldPushes } from '../db/pushes';
import { deleteExpiredSessions } from '../db/sessions';
import { deleteExpiredCodes } from '../db/signInCodes';

export function clearExpired({ db, clock }: Context): void {
  const now = clock.now();
  db.transaction(() => {
    deleteExpiredCodes(db, now);
    deleteExpiredAttempts(db, now);
    deleteExpiredSessions(db, now);
    deleteOldPushes(db, now);
  });
}
