// Takes readings over one open connection, for no longer than they matter.

import {
  CHALLENGE_UUID,
  decodeChallenge,
  SERVICE_UUID,
} from '@kickstand/shared/bluetooth';
import type { Connection } from '../../device/radio';
import type { Core } from '../core';
import type { Unlocker } from './unlocker';

const READ_INTERVAL_MS = 250;
const GLANCE_MS = 1000;
const LONGEST_STAY_MS = 5000;
/** Disconnecting ends a read that the vehicle never answers. */
const HANG_UP_AFTER_MS = 7000;

export interface Host {
  vehicleId: string;
  peripheralId: string;
  signal: AbortSignal;
}

/** Throws if the link goes, as it also does after an unlock. */
export async function visit(
  { device: { clock } }: Core,
  unlocker: Unlocker,
  { vehicleId, peripheralId, signal }: Host,
  connection: Connection
): Promise<void> {
  const arrivedAt = clock.now();
  const stayMs = () =>
    unlocker.isCountingDown() ? LONGEST_STAY_MS : GLANCE_MS;
  const cancelHangUp = clock.after(
    HANG_UP_AFTER_MS,
    () => void connection.disconnect()
  );

  try {
    const challenge = await connection.read(SERVICE_UUID, CHALLENGE_UUID);
    const lock = decodeChallenge(challenge)?.lock;
    while (lock && !signal.aborted && clock.now() - arrivedAt < stayMs()) {
      const rssi = await connection.readRssi();
      await unlocker.hear({ vehicleId, peripheralId, rssi, lock }, connection);
      unlocker.listened(vehicleId, READ_INTERVAL_MS);
      await new Promise<void>(wake => clock.after(READ_INTERVAL_MS, wake));
    }
  } finally {
    cancelHangUp();
    await connection.disconnect();
  }
}
