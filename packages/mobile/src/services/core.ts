// What every service is given, and the few things they all do with it.

import type { Cancel } from '@kickstand/shared';
import type { Device } from '../device';
import type { AppStore, RootState } from '../store';
import { selectClockOffset } from '../store/clock';

export interface Core {
  device: Device;
  store: AppStore;
}

/** The time by the server's clock, which is the one that statuses use. */
export function serverNow({ device, store }: Core): number {
  return device.clock.now() + selectClockOffset(store.getState());
}

/** Calls the listener with the selected value, now and on each change. */
export function watch<Value>(
  { store }: Core,
  select: (state: RootState) => Value,
  listener: (value: Value) => void
): Cancel {
  let last = select(store.getState());
  const unsubscribe = store.subscribe(() => {
    const value = select(store.getState());
    if (value === last) return;
    last = value;
    listener(value);
  });
  listener(last);
  return unsubscribe;
}

/** Keeps something running for as long as a condition holds. */
export function during(
  core: Core,
  condition: (state: RootState) => boolean,
  start: () => Cancel
): Cancel {
  let stop: Cancel | undefined;
  const stopWatching = watch(core, condition, holds => {
    stop?.();
    stop = holds ? start() : undefined;
  });
  return cancelAll(stopWatching, () => stop?.());
}

export function cancelAll(...cancels: Cancel[]): Cancel {
  return () => cancels.forEach(cancel => cancel());
}
