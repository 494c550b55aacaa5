// Smooths one vehicle's signal strength, and tells when the phone has stayed
// near it. Single readings swing by 20 dB, so everything is read on a median.

export const NEAR_DBM = -65;
export const STAY_MS = 3000;
const MEDIAN_OF_MS = 1500;
const LONGEST_GAP_MS = 2000;

export interface Signal {
  recent: { at: number; rssi: number }[];
  heardAt: number;
  /** The median of `recent`, in dBm. */
  level: number;
  nearSince: number | null;
}

export function addReading(
  signal: Signal | null,
  rssi: number | null,
  now: number
): Signal | null {
  const before = levelAt(signal, now) === null ? null : signal;
  if (!isUsable(rssi)) return before;

  const recent = [...(before?.recent ?? []), { at: now, rssi }].filter(
    ({ at }) => now - at <= MEDIAN_OF_MS
  );
  const level = median(recent.map(reading => reading.rssi));
  const nearSince = level >= NEAR_DBM ? (before?.nearSince ?? now) : null;
  return { recent, heardAt: now, level, nearSince };
}

/** iOS sends 127 when it has no figure. */
export function isUsable(rssi: number | null): rssi is number {
  return rssi !== null && rssi < 0;
}

/** Null once the last reading is too old to go by. */
export function levelAt(signal: Signal | null, now: number): number | null {
  return signal && now - signal.heardAt <= LONGEST_GAP_MS ? signal.level : null;
}

/** Only readings count towards the time, never the silence after them. */
export function isNearFor(signal: Signal | null, ms: number): boolean {
  if (!signal || signal.nearSince === null) return false;
  return signal.heardAt - signal.nearSince >= ms;
}

export function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}
