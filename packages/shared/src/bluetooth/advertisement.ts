// The service data in a module's scan response: id (6), lock state (3).

import { fromHex, toHex } from './bytes';
import {
  decodeLockState,
  encodeLockState,
  LOCK_STATE_BYTES,
  type LockState,
} from './lockState';

const ID_BYTES = 6;

/** Unsigned, so only a hint: the challenge is what a command is bound to. */
export interface Advertisement {
  id: string;
  lock: LockState;
}

/** iOS hides a peripheral's MAC, so the module spells it out as its id. */
export function advertisedId(btMac: string): string {
  return btMac.toLowerCase().replace(/[^0-9a-f]/g, '');
}

export function encodeAdvertisement({ id, lock }: Advertisement): Uint8Array {
  return Uint8Array.of(...fromHex(id), ...encodeLockState(lock));
}

export function decodeAdvertisement(
  serviceData: Uint8Array | null
): Advertisement | null {
  if (serviceData?.length !== ID_BYTES + LOCK_STATE_BYTES) return null;
  return {
    id: toHex(serviceData.subarray(0, ID_BYTES)),
    lock: decodeLockState(serviceData.subarray(ID_BYTES)),
  };
}
