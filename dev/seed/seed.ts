// Fills an empty database with people, vehicles and five weeks of riding.

import { LOW_BATTERY_PCT } from '@kickstand/shared';
import type { Context } from '../../packages/server/src/context';
import { markAllRead } from '../../packages/server/src/db/unreadAlerts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../packages/server/src/time';
import { findSpots } from '../vehicle/spots';
import type { Readings } from '../vehicle/state';
import { MODULES } from './cast';
import { enrol } from './enrol';
import { backdated, startHistory } from './history';

const DAYS = 35;

/** Returns where each vehicle's past has left it. */
export function seed(
  ctx: Context
): Record<keyof typeof MODULES, Partial<Readings>> {
  const midnight = new Date(ctx.clock.now()).setHours(0, 0, 0, 0);
  const { owner, rider, spareOwner } = enrol(
    backdated(ctx, midnight - DAYS * DAY_MS)
  );
  const shared = startHistory(ctx, MODULES.shared.deviceId, {
    odometerKm: 1184,
    batteryPct: 55,
  });
  const spare = startHistory(ctx, MODULES.spare.deviceId, {
    odometerKm: 312,
    batteryPct: 70,
  });
  const spots = findSpots(ctx.campus);
  const home = ctx.campus.center;

  // Remainders vary the days, and in the same way on every start.
  for (let daysAgo = DAYS; daysAgo >= 1; daysAgo--) {
    const lateMs = ((daysAgo * 17) % 50) * MINUTE_MS;
    const at = (hour: number) =>
      midnight - daysAgo * DAY_MS + hour * HOUR_MS + lateMs;
    const spot = (step: number) => spots[(daysAgo * step) % spots.length];
    const kmh = 13 + (daysAgo % 6);
    const member = daysAgo % 5 === 3 ? rider : owner;

    if (daysAgo % 12 === 1) shared.report(at(2), 'vibration');
    if (daysAgo % 7 === 6) {
      spare.ride(spareOwner, at(11), [spot(2), spot(5), home], kmh - 2);
    } else {
      shared.ride(member, at(8), [spot(4), spot(1)], kmh);
      shared.ride(member, at(17), [spot(3), home], kmh + 2);
    }
    if (daysAgo % 20 === 3) {
      shared.carry(at(19), spots[0]);
      shared.carry(at(20), home);
    }
    if (
      Math.round(shared.readings.batteryPct) < LOW_BATTERY_PCT ||
      daysAgo === 7
    ) {
      shared.readings.batteryPct = 100;
    }
    if (daysAgo > 3) {
      for (const { userId } of [owner, rider]) markAllRead(ctx.db, userId);
    }
  }

  return {
    shared: shared.readings,
    spare: spare.readings,
    unbound: { batteryPct: 96, odometerKm: 0.4, locked: false },
  };
}
