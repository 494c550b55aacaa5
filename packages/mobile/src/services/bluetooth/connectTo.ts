// Picks one vehicle out of all that advertise, and connects to it.

import type { Vehicle } from '@kickstand/shared';
import type { Connection } from '../../device/radio';
import type { Core } from '../core';
import type { Scanner } from './scanner';

const GIVE_UP_AFTER_MS = 8000;

/** Undefined if the vehicle is not heard. Throws if connecting fails. */
export async function connectTo(
  { device: { clock, radio } }: Core,
  scanner: Scanner,
  vehicle: Vehicle,
  signal?: AbortSignal
): Promise<Connection | undefined> {
  if (signal?.aborted) return undefined;

  const patience = new AbortController();
  const giveUp = () => patience.abort();
  const cancelTimer = clock.after(GIVE_UP_AFTER_MS, giveUp);
  signal?.addEventListener('abort', giveUp);

  try {
    const peripheralId = await listenFor(scanner, vehicle, patience.signal);
    return peripheralId
      ? await radio.connect(peripheralId, patience.signal)
      : undefined;
  } finally {
    cancelTimer();
    signal?.removeEventListener('abort', giveUp);
  }
}

function listenFor(
  scanner: Scanner,
  vehicle: Vehicle,
  signal: AbortSignal
): Promise<string | null> {
  return new Promise(resolve => {
    const stopListening = scanner.listen(reading => {
      if (reading.vehicleId === vehicle.id) finish(reading.peripheralId);
    });
    signal.addEventListener('abort', () => finish(null));

    function finish(peripheralId: string | null) {
      stopListening();
      resolve(peripheralId);
    }
  });
}
