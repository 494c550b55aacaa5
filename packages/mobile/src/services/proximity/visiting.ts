// Listens on iOS in the background, where a scan reports a vehicle only once
// and timers stop. A pending connect wakes the app for about 10 s, in which it
// must visit the vehicle, hang up, and leave the next connect pending.

import type { Cancel } from '@kickstand/shared';
import type { RootState } from '../../store';
import { selectVehicles } from '../../store/garage';
import { remembered, selectMemory } from '../../store/proximity';
import { selectStatus, selectStatuses } from '../../store/proximityStatus';
import type { Scanner } from '../bluetooth/scanner';
import { cancelAll, during, serverNow, type Core } from '../core';
import { isApproach } from './rule/status';
import { rememberPeripheral } from './scanning';
import type { Unlocker } from './unlocker';
import { visit, type Host } from './visit';

// Between visits, the module's one connection is free for other phones.
const SHORT_BREAK_MS = 2000;
const LONG_BREAK_MS = 5000;
/** A vehicle in range answers sooner, and the app is still awake to note it. */
const MISSING_AFTER_MS = 3000;

export function listenByVisiting(
  core: Core,
  scanner: Scanner,
  unlocker: Unlocker
): Cancel {
  return cancelAll(
    ...selectVehicles(core.store.getState()).map(({ id }) =>
      during(
        core,
        state => isWorthVisiting(state, id),
        () => keepVisiting(core, scanner, unlocker, id)
      )
    )
  );
}

/** One that cannot open matters only as the neighbour of one that might. */
function isWorthVisiting(state: RootState, vehicleId: string): boolean {
  const phase = selectStatus(state, vehicleId)?.phase;
  return phase === 'off' || phase === 'ownerOnly'
    ? isAnyApproached(state)
    : phase !== undefined;
}

function isAnyApproached(state: RootState): boolean {
  return selectStatuses(state).some(({ phase }) => isApproach(phase));
}

function keepVisiting(
  core: Core,
  scanner: Scanner,
  unlocker: Unlocker,
  vehicleId: string
): Cancel {
  const { device, store } = core;
  const ending = new AbortController();
  const { signal } = ending;
  let stopWaiting: Cancel | undefined;

  async function round(peripheralId: string) {
    const host = { vehicleId, peripheralId, signal };
    try {
      await visit(core, unlocker, host, await reach(core, unlocker, host));
    } catch {
      // Links drop at the edge of the range. The next round tries again.
    }
    if (signal.aborted) return;
    stopWaiting = device.clock.after(breakMs(), () => void round(peripheralId));
  }

  /** The first connect may come 30 m away, with the person still walking. */
  function breakMs() {
    const state = store.getState();
    const isExpected = selectStatus(state, vehicleId)?.phase === 'looking';
    return isExpected || isAnyApproached(state)
      ? SHORT_BREAK_MS
      : LONG_BREAK_MS;
  }

  const known = selectMemory(store.getState(), vehicleId)?.peripheralId;
  if (known) {
    void round(known);
  } else {
    stopWaiting = scanner.listen(reading => {
      if (reading.vehicleId !== vehicleId) return;
      stopWaiting?.();
      rememberPeripheral(core, reading);
      void round(reading.peripheralId);
    });
  }
  return cancelAll(
    () => ending.abort(),
    () => stopWaiting?.()
  );
}

/**
 * iOS listens for as long as a connect is pending, even after it has ended the
 * app. So the wait counts as time away, and its start is saved for a relaunch.
 */
async function reach(core: Core, unlocker: Unlocker, host: Host) {
  const { device, store } = core;
  const { vehicleId, peripheralId, signal } = host;
  const saved = () => selectMemory(store.getState(), vehicleId)?.missingSince;
  const save = (missingSince?: number) =>
    store.dispatch(remembered({ vehicleId, missingSince }));

  const since = saved() ?? serverNow(core);
  const cancelSave = device.clock.after(MISSING_AFTER_MS, () => save(since));
  try {
    const connection = await device.radio.connect(peripheralId, signal);
    unlocker.listened(vehicleId, serverNow(core) - since);
    return connection;
  } finally {
    cancelSave();
    if (saved()) save(undefined);
  }
}
