// Spaces out the alerts that a theft would otherwise raise on every report.

import { MINUTE_MS } from '../../time';

const REPEAT_GAP_MS = 5 * MINUTE_MS;

export function isTooSoon(
  lastAlertAt: number | undefined,
  at: number
): boolean {
  return lastAlertAt !== undefined && at - lastAlertAt < REPEAT_GAP_MS;
}
