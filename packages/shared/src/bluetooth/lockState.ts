// What a module tells any phone about its lock, so that proximity unlock can
// respect another member's lock with no server at hand.

import { fromUint, toUint } from './bytes';

export const LOCK_STATE_BYTES = 3;
const LOCKED = 0b01;
const RELOCKED = 0b10;
const MAX_SECONDS = 0xffff;

export interface LockState {
  locked: boolean;
  /** The last lock was the module's own, after an unused proximity unlock. */
  relocked: boolean;
  /** Whole seconds since the last lock. Stops at 65,535, about 18 hours. */
  secondsSinceLock: number;
}

export function encodeLockState(state: LockState): Uint8Array {
  return Uint8Array.of(
    (state.locked ? LOCKED : 0) | (state.relocked ? RELOCKED : 0),
    ...fromUint(Math.min(state.secondsSinceLock, MAX_SECONDS), 2)
  );
}

export function decodeLockState(bytes: Uint8Array): LockState {
  return {
    locked: Boolean(bytes[0] & LOCKED),
    relocked: Boolean(bytes[0] & RELOCKED),
    secondsSinceLock: toUint(bytes.subarray(1, LOCK_STATE_BYTES)),
  };
}
