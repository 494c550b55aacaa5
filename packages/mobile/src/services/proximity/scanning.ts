// Listens with a scan: on Android always, and on iOS while the app is on screen.

import { every, type Cancel } from '@kickstand/shared';
import { selectVehicles } from '../../store/garage';
import { remembered, selectMemory } from '../../store/proximity';
import type { Reading, Scanner } from '../bluetooth/scanner';
import { cancelAll, type Core } from '../core';
import type { Unlocker } from './unlocker';

const TICK_MS = 1000;

export function listenByScanning(
  core: Core,
  scanner: Scanner,
  unlocker: Unlocker
): Cancel {
  // However late a tick comes, it vouches for one interval: the app may have
  // been suspended for the rest.
  function tick() {
    for (const { id } of selectVehicles(core.store.getState())) {
      unlocker.listened(id, TICK_MS);
    }
  }

  return cancelAll(
    every(core.device.clock, TICK_MS, tick),
    scanner.listen(reading => {
      rememberPeripheral(core, reading);
      void unlocker.hear(reading);
    })
  );
}

/** A connect needs the phone's own id for a vehicle, which only a scan gives. */
export function rememberPeripheral(
  { store }: Core,
  { vehicleId, peripheralId }: Reading
): void {
  const known = selectMemory(store.getState(), vehicleId)?.peripheralId;
  if (known !== peripheralId) {
    store.dispatch(remembered({ vehicleId, peripheralId }));
  }
}
