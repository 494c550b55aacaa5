// Turns one vehicle's signal into warmer or colder, for the last metres.

import { every, type Cancel, type Clock } from '@kickstand/shared';
import type { Scanner } from '../bluetooth/scanner';
import { cancelAll } from '../core';
import { addReading, type Signal } from './rule/signal';

const UPDATE_INTERVAL_MS = 500;
/** About half or twice the distance. A smaller change is mostly noise. */
const STEP_DB = 6;
const TREND_LASTS_MS = 4000;
/** Readings are sparse at the edge of the range. */
const OUT_OF_RANGE_AFTER_MS = 6000;

export interface Warmth {
  /** In dBm. */
  level: number;
  trend: 'warmer' | 'colder' | null;
  changedAt: number;
}

/** The listener gets null while the vehicle is out of range. */
export function watchWarmth(
  clock: Clock,
  scanner: Scanner,
  vehicleId: string,
  listener: (warmth: Warmth | null) => void
): Cancel {
  let signal: Signal | null = null;
  let warmth: Warmth | null = null;

  return cancelAll(
    scanner.listen(reading => {
      if (reading.vehicleId !== vehicleId) return;
      signal = addReading(signal, reading.rssi, clock.now()) ?? signal;
    }),
    every(clock, UPDATE_INTERVAL_MS, () => {
      warmth = nextWarmth(warmth, signal, clock.now());
      listener(warmth);
    })
  );
}

function nextWarmth(
  shown: Warmth | null,
  signal: Signal | null,
  now: number
): Warmth | null {
  if (!signal || now - signal.heardAt > OUT_OF_RANGE_AFTER_MS) return null;

  const { level } = signal;
  if (!shown) return { level, trend: null, changedAt: now };
  if (Math.abs(level - shown.level) >= STEP_DB) {
    const trend = level > shown.level ? 'warmer' : 'colder';
    return { level, trend, changedAt: now };
  }
  const hasSettled = shown.trend && now - shown.changedAt >= TREND_LASTS_MS;
  return hasSettled ? { ...shown, trend: null } : shown;
}
