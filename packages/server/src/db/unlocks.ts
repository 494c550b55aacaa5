// Matches an unlock that a module reported with the command that caused it.

import { COMMAND_TIMEOUT_MS } from '@kickstand/shared';
import { MINUTE_MS } from '../time';
import type { Db } from './database';

/** The clocks of a phone, a module and the server never quite agree. */
export const UNLOCK_MATCH_MS = 2 * MINUTE_MS;

/**
 * Who sent the nearest unlock that may have been obeyed, and that no lock has
 * undone. Within seconds the times prove little, so a confirmed unlock comes
 * first there, and one that the server saw before one that a phone reported.
 */
export function findUnlockSender(
  db: Db,
  vehicleId: string,
  unlockedAt: number
): string | undefined {
  return db.get<{ userId: string }>(
    `SELECT userId, abs(createdAt - :unlockedAt) AS gap
     FROM commands AS unlocks
     WHERE vehicleId = :vehicleId AND type = 'unlock'
       AND state IN ('sent', 'succeeded', 'timed_out')
       AND createdAt BETWEEN :unlockedAt - :matchMs AND :unlockedAt + :matchMs
       AND NOT EXISTS (
         SELECT 1 FROM commands
         WHERE vehicleId = :vehicleId AND type = 'lock' AND state = 'succeeded'
           AND createdAt > unlocks.createdAt AND createdAt < :unlockedAt)
     ORDER BY max(gap, :tieMs), state = 'succeeded' DESC,
              channel = 'cloud' DESC, gap, seq
     LIMIT 1`,
    {
      vehicleId,
      unlockedAt,
      matchMs: UNLOCK_MATCH_MS,
      tieMs: COMMAND_TIMEOUT_MS,
    }
  )?.userId;
}
