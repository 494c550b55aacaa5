// When a message counts as sent, and whether it is news. A module's clock may
// run ahead for good, or leap ahead for a single message.

import type { StatusMessage } from '@kickstand/shared';
import type { Status } from '../../db/statuses';

/**
 * A future `ts` counts as now. Within a backlog it takes the time of the next
 * believable message instead, which would otherwise look old beside it.
 */
export function timeOf(
  batch: StatusMessage[],
  index: number,
  now: number
): number {
  return batch.slice(index).find(({ ts }) => ts <= now)?.ts ?? now;
}

export function isNews(
  { statusAt, lastTs, highestTs }: Status,
  { ts, at, now }: { ts: number; at: number; now: number }
): boolean {
  if (at < statusAt || ts === highestTs) return false;
  // A step back that lands nearer to our clock than to the module's last
  // reading is its clock being put right, not an old message.
  const clockWasCorrected = Math.abs(now - ts) < lastTs - ts;
  return ts > lastTs || clockWasCorrected;
}
