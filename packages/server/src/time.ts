// The database holds epoch milliseconds; the API speaks ISO 8601.

import type { IsoTime } from '@kickstand/shared';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toIso(ms: number): IsoTime {
  return new Date(ms).toISOString();
}

export function toIsoOrNull(ms: number | null): IsoTime | null {
  return ms === null ? null : toIso(ms);
}
