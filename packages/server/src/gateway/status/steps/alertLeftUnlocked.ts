// Reminds whoever unlocked a vehicle, once, when it has been left standing.

import { raiseAlert } from '../../../services/raiseAlert';
import { findUnlocker } from '../../../services/unlocker';
import { MINUTE_MS } from '../../../time';
import type { Step } from '../step';

/** Or a report that comes a moment early would put it off by a whole interval. */
const REPORT_JITTER_MS = 10_000;
const LEFT_AFTER_MS = 10 * MINUTE_MS - REPORT_JITTER_MS;

export const alertLeftUnlocked: Step = (ctx, report) => {
  const { vehicle, status, previous, at, position, memory } = report;
  if (status.locked) {
    delete memory.standing;
    return;
  }

  // Only the odometer tells riding: a parked receiver reports speed and drifts.
  if (!memory.standing || status.odometerKm !== previous?.odometerKm) {
    memory.standing = { since: at, alerted: false };
  }
  const { standing } = memory;
  if (standing.alerted || at - standing.since < LEFT_AFTER_MS) return;

  standing.alerted = true;
  const unlockedAt = status.lockChangedAt ?? standing.since;
  raiseAlert(ctx, {
    vehicleId: vehicle.id,
    type: 'left_unlocked',
    at,
    position,
    recipientId: findUnlocker(ctx.db, vehicle.id, unlockedAt),
  });
};
