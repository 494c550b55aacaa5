// What must happen after a lock before a vehicle may open by itself again: a
// pause, and the phone leaving. It compares times, so the answer is the same
// however late the phone learns of the lock.

import type { LockState } from '@kickstand/shared/bluetooth';

const PAUSE_MS = 5 * 60_000;
/** A module counts whole seconds, so one lock is heard with several times. */
const SAME_LOCK_MS = 2000;

export interface Readiness {
  lockedAt: number;
  /** Null for the module's own relock, which needs no pause. */
  lockedBy: 'me' | 'someone' | null;
  /** When the phone was last known to be away. */
  awayAt: number | null;
  /** Switching on sets aside every lock before it. */
  switchedOnAt: number | null;
}

export const MUST_LEAVE: Readiness = {
  lockedAt: 0,
  lockedBy: null,
  awayAt: null,
  switchedOnAt: null,
};

export function afterSwitchingOn(now: number): Readiness {
  return { ...MUST_LEAVE, switchedOnAt: now };
}

export function afterOwnLock(now: number): Readiness {
  return { ...MUST_LEAVE, lockedAt: now, lockedBy: 'me' };
}

export function afterHearing(
  readiness: Readiness,
  lock: LockState,
  now: number
): Readiness {
  if (!lock.locked) {
    // An advertisement can lag a moment behind a lock that is already known.
    return now - readiness.lockedAt <= SAME_LOCK_MS ? readiness : MUST_LEAVE;
  }

  const lockedAt = now - lock.secondsSinceLock * 1000;
  const isKnown =
    Math.abs(lockedAt - readiness.lockedAt) <= SAME_LOCK_MS &&
    lock.relocked === (readiness.lockedBy === null);
  if (isKnown) return readiness;
  return { ...readiness, lockedAt, lockedBy: lock.relocked ? null : 'someone' };
}

export function mustLeaveAgain(readiness: Readiness): Readiness {
  return { ...readiness, awayAt: null, switchedOnAt: null };
}

export function pauseEnd(readiness: Readiness): number {
  const { lockedAt, lockedBy, switchedOnAt } = readiness;
  return lockedBy && !isSince(switchedOnAt, lockedAt) ? lockedAt + PAUSE_MS : 0;
}

export function hasLeft({
  lockedAt,
  awayAt,
  switchedOnAt,
}: Readiness): boolean {
  return isSince(awayAt, lockedAt) || isSince(switchedOnAt, lockedAt);
}

function isSince(time: number | null, start: number): boolean {
  return time !== null && time >= start;
}
