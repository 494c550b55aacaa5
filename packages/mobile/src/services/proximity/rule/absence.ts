// Tells when the phone has been away from a vehicle. Silence proves nothing
// while the radio is deaf, so only time spent listening is counted.

export const AWAY_UNDER_DBM = -75;
export const AWAY_MS = 10_000;
/** After a longer break in listening, the phone could be anywhere. */
const LONGEST_BREAK_MS = 8000;

export interface Absence {
  countedMs: number;
  countedUntil: number;
}

export function presentAt(now: number): Absence {
  return { countedMs: 0, countedUntil: now };
}

export function addListening(
  { countedMs, countedUntil }: Absence,
  from: number,
  to: number
): Absence {
  const keptMs = from - countedUntil > LONGEST_BREAK_MS ? 0 : countedMs;
  const newMs = Math.max(0, to - Math.max(from, countedUntil));
  return { countedMs: keptMs + newMs, countedUntil: to };
}
