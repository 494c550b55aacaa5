// Shares the radio's one scan among all who listen for the person's vehicles.
// It rests when nobody listens, and starts again after Bluetooth was off.

import type { Cancel } from '@kickstand/shared';
import {
  advertisedId,
  decodeAdvertisement,
  SERVICE_UUID,
  type LockState,
} from '@kickstand/shared/bluetooth';
import type { Sighting } from '../../device/radio';
import { selectVehicles } from '../../store/garage';
import type { Core } from '../core';

const REVIEW_INTERVAL_MS = 1000;
// Android ignores a sixth start in 30 s, and weakens a scan after 5 minutes.
const MAX_STARTS = 5;
const STARTS_WINDOW_MS = 31_000;
const LONGEST_SCAN_MS = 4 * 60_000;
/** Running this long, even unheeded, means that no tap has to wait its turn. */
const SHORTEST_SCAN_MS = STARTS_WINDOW_MS / MAX_STARTS;

export interface Reading {
  vehicleId: string;
  peripheralId: string;
  rssi: number | null;
  lock: LockState;
}

export interface Scanner {
  /** Bluetooth permission must have been granted. */
  listen: (listener: (reading: Reading) => void) => Cancel;
  stop: Cancel;
}

export function createScanner({
  device: { clock, radio },
  store,
}: Core): Scanner {
  const listeners = new Set<(reading: Reading) => void>();
  let scan: { startedAt: number; cancel: Cancel } | null = null;
  let recentStarts: number[] = [];
  let cancelReview: Cancel | undefined;

  function onSighting({ peripheralId, rssi, serviceData }: Sighting) {
    const advertised = decodeAdvertisement(serviceData);
    const vehicle = selectVehicles(store.getState()).find(
      ({ btMac }) => advertisedId(btMac) === advertised?.id
    );
    if (!advertised || !vehicle) return;

    const reading = {
      vehicleId: vehicle.id,
      peripheralId,
      rssi,
      lock: advertised.lock,
    };
    for (const listener of [...listeners]) listener(reading);
  }

  function startScan(now: number) {
    recentStarts = recentStarts.filter(at => now - at < STARTS_WINDOW_MS);
    if (recentStarts.length >= MAX_STARTS) return;
    recentStarts.push(now);
    scan = {
      startedAt: now,
      cancel: radio.scan(SERVICE_UUID, onSighting, endScan),
    };
  }

  function endScan() {
    scan?.cancel();
    scan = null;
  }

  async function review() {
    const radioOn = (await radio.state()) === 'on';
    const wanted = listeners.size > 0;
    const now = clock.now();
    const lifeMs = wanted ? LONGEST_SCAN_MS : SHORTEST_SCAN_MS;

    if (scan && (!radioOn || now - scan.startedAt >= lifeMs)) endScan();
    if (!scan && radioOn && wanted) startScan(now);

    cancelReview?.();
    if (scan || wanted)
      cancelReview = clock.after(REVIEW_INTERVAL_MS, () => void review());
  }

  return {
    listen(listener) {
      listeners.add(listener);
      void review();
      return () => void listeners.delete(listener);
    },
    stop() {
      listeners.clear();
      cancelReview?.();
      endScan();
    },
  };
}
