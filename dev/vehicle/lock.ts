// The module's lock: it carries out commands from either channel, and locks
// again after a proximity unlock that nobody used.

import type { Cancel, Clock, CommandType } from '@kickstand/shared';
import type { LockState } from '@kickstand/shared/bluetooth';
import type { ModuleState } from './state';

const RELOCK_AFTER_MS = 2 * 60_000;

export type Lock = ReturnType<typeof createLock>;

export function createLock(
  state: ModuleState,
  clock: Clock,
  onChange: () => void
) {
  let cancelRelock: Cancel | undefined;

  function turn(locked: boolean, automatic: boolean) {
    // Walking up to an open vehicle must neither start nor stop a relock.
    if (automatic && locked === state.locked) return;
    cancelRelock?.();
    if (locked) {
      state.lockedAt = clock.now();
      state.relocked = automatic;
    } else if (automatic) {
      cancelRelock = clock.after(RELOCK_AFTER_MS, () => turn(true, true));
    }
    if (locked === state.locked) return;
    state.locked = locked;
    onChange();
  }

  function obey(type: CommandType, proximity = false): 'ok' | 'moving' {
    if (type === 'lock' && state.speedKmh > 0) return 'moving';
    if (type === 'lock') turn(true, false);
    if (type === 'unlock') turn(false, proximity);
    state.obeyed.push(type);
    return 'ok';
  }

  return {
    obey,
    /** With the vehicle's own key. */
    turnByHand: (locked: boolean) => turn(locked, false),
    describe: (): LockState => ({
      locked: state.locked,
      relocked: state.relocked,
      secondsSinceLock: Math.floor((clock.now() - state.lockedAt) / 1000),
    }),
    stop: () => cancelRelock?.(),
  };
}
