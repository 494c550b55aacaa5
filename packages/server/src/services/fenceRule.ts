// When a vehicle has crossed a fence, and whether that is worth an alert.

import { haversineM, type GeofenceInput, type LatLng } from '@kickstand/shared';
import type { FenceState } from '../db/geofences';
import { MINUTE_MS } from '../time';
import { activeDayAt } from './activeHours';

const DRIFT_RADIUS_M = 100;
const DRIFT_WAIT_MS = 10 * MINUTE_MS;

export type Circle = Pick<GeofenceInput, 'centerLat' | 'centerLng' | 'radiusM'>;
export type WatchedFence = Omit<GeofenceInput, 'name' | 'enabled'> & FenceState;

export interface Sighting {
  at: number;
  fix: LatLng | null;
  vibration: boolean;
  /** Locked now and at the previous report, so that nobody rode it between. */
  stayedLocked: boolean;
  /**
   * Where the locked vehicle was left. The fix that sets this cannot vouch for
   * itself, and is given the position before it.
   */
  parkedSpot: LatLng | null;
}

interface Verdict {
  state: FenceState;
  alert: 'fence_exit' | 'fence_enter' | null;
}

export function isInside(circle: Circle, position: LatLng): boolean {
  const center = { lat: circle.centerLat, lng: circle.centerLng };
  return haversineM(center, position) <= circle.radiusM;
}

export function judgeFence(fence: WatchedFence, sighting: Sighting): Verdict {
  const { insideNow, crossingSince } = nextSide(fence, sighting);
  const day = fence.activeHours && activeDayAt(fence.activeHours, sighting.at);
  const hoursBegan = day !== null && day > (fence.lastActiveDay ?? 0);
  const lastActiveDay = hoursBegan ? day : fence.lastActiveDay;

  const direction = insideNow ? 'enter' : 'exit';
  const due = insideNow !== fence.insideNow || (hoursBegan && !insideNow);
  const wanted = fence.alertOn === direction || fence.alertOn === 'both';
  const outOfHours = fence.activeHours !== null && day === null;
  const muted = outOfHours || isExcusedRide(fence, sighting);

  return {
    state: { insideNow, crossingSince, lastActiveDay },
    alert: due && wanted && !muted ? `fence_${direction}` : null,
  };
}

function nextSide(fence: WatchedFence, sighting: Sighting) {
  const { at, fix, vibration, parkedSpot } = sighting;
  if (!fix) return fence;

  const inside = isInside(fence, fix);
  const crossingSince = fence.crossingSince ?? at;
  const mayBeDrift =
    inside !== fence.insideNow &&
    !vibration &&
    // Held back, the end of a ride would alert later, once it is locked.
    !isExcusedRide(fence, sighting) &&
    parkedSpot !== null &&
    haversineM(parkedSpot, fix) <= DRIFT_RADIUS_M &&
    at - crossingSince < DRIFT_WAIT_MS;

  return mayBeDrift
    ? { insideNow: fence.insideNow, crossingSince }
    : { insideNow: inside, crossingSince: null };
}

function isExcusedRide(fence: WatchedFence, sighting: Sighting): boolean {
  return fence.onlyWhileLocked && !sighting.stayedLocked;
}
