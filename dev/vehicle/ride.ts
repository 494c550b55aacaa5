// Rides a vehicle to and fro along the campus's paths.

import { every, haversineM, type Cancel, type LatLng } from '@kickstand/shared';
import type { ModuleSetup } from './simulatedModule';
import { farthestSpot } from './spots';
import { KM_PER_BATTERY_PCT, type Readings } from './state';

const SPEED_KMH = 18;
const STEP_MS = 2000;
const STEP_M = (SPEED_KMH * STEP_MS) / 3600;

export function startRide(
  { campus, clock }: ModuleSetup,
  readings: Readings,
  onStep: () => void
): Cancel {
  let ahead: LatLng[] = [];
  readings.speedKmh = SPEED_KMH;

  const cancel = every(clock, STEP_MS, () => {
    const from = readings.position;
    if (ahead.length < 2) {
      const to = farthestSpot(campus, from);
      ahead = campus.findWalk(from, to)?.points ?? [from, to];
    }
    ahead = skipAlong(ahead, STEP_M);
    travel(readings, ahead[0], STEP_M);
    onStep();
  });

  return () => {
    cancel();
    readings.speedKmh = 0;
  };
}

export function travel(readings: Readings, to: LatLng, metres: number): void {
  const usedPct = metres / 1000 / KM_PER_BATTERY_PCT;
  readings.position = to;
  readings.odometerKm += metres / 1000;
  readings.batteryPct = Math.max(0, readings.batteryPct - usedPct);
}

/** What is left of a path after its first metres. */
function skipAlong(path: LatLng[], metres: number): LatLng[] {
  const [from, ...rest] = path;
  if (rest.length === 0) return path;
  const legM = haversineM(from, rest[0]);
  if (legM <= metres) return skipAlong(rest, metres - legM);
  const share = metres / legM;
  const lat = from.lat + (rest[0].lat - from.lat) * share;
  const lng = from.lng + (rest[0].lng - from.lng) * share;
  return [{ lat, lng }, ...rest];
}
