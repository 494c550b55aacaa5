// A fence's active hours, read on the wall clock of their time zone.

import { tzOffset } from '@date-fns/tz';
import type { ActiveHours } from '@kickstand/shared';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

/**
 * The number of the local day on which the hours around `at` began, so that a
 * night counts as one day. Null outside the hours.
 */
export function activeDayAt(
  { from, to, timeZone }: ActiveHours,
  at: number
): number | null {
  const wallClock = at + tzOffset(timeZone, new Date(at)) * MINUTE_MS;
  const sinceFirstStart = wallClock - sinceMidnight(from);
  const length = (sinceMidnight(to) - sinceMidnight(from) + DAY_MS) % DAY_MS;
  return sinceFirstStart % DAY_MS < length
    ? Math.floor(sinceFirstStart / DAY_MS)
    : null;
}

function sinceMidnight(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * HOUR_MS + minutes * MINUTE_MS;
}
