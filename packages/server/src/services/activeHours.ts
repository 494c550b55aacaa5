// A fence's active hours, read on the wall clock of their time zone.

import { tzOffset } from '@date-fns/tz';
import type { ActiveHours } from '@kickstand/shared';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

const lastOffsets = new Map<string, { minute: number; offsetMs: number }>();

/**
 * The number of the local day on which the hours around `at` began, so that a
 * night counts as one day. Null outside the hours.
 */
export function activeDayAt(
  { from, to, timeZone }: ActiveHours,
  at: number
): number | null {
  const start = sinceMidnight(from);
  const sinceFirstStart = at + offsetAt(timeZone, at) - start;
  const length = (sinceMidnight(to) - start + DAY_MS) % DAY_MS;
  return sinceFirstStart % DAY_MS < length
    ? Math.floor(sinceFirstStart / DAY_MS)
    : null;
}

/** Kept for the minute, as looking it up costs more than judging the fence. */
function offsetAt(timeZone: string, at: number): number {
  const minute = Math.floor(at / MINUTE_MS);
  const last = lastOffsets.get(timeZone);
  if (last?.minute === minute) return last.offsetMs;

  const offsetMs = tzOffset(timeZone, new Date(at)) * MINUTE_MS;
  lastOffsets.set(timeZone, { minute, offsetMs });
  return offsetMs;
}

function sinceMidnight(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * HOUR_MS + minutes * MINUTE_MS;
}
