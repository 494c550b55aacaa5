// The fallbackPauses table.

import type { Db } from './database';

export function pauseFallback(
  db: Db,
  { vehicleId, userId }: { vehicleId: string; userId: string },
  until: number
): void {
  db.run(
    'REPLACE INTO fallbackPauses (vehicleId, userId, until) VALUES (?, ?, ?)',
    vehicleId,
    userId,
    until
  );
}
