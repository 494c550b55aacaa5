// The frame that a module offers: version (1), lock state (3), nonce (16).

import { PROTOCOL_VERSION } from './gatt';
import {
  decodeLockState,
  encodeLockState,
  LOCK_STATE_BYTES,
  type LockState,
} from './lockState';

export const NONCE_BYTES = 16;
const NONCE_AT = 1 + LOCK_STATE_BYTES;

export interface Challenge {
  lock: LockState;
  nonce: Uint8Array;
}

export function encodeChallenge({ lock, nonce }: Challenge): Uint8Array {
  return Uint8Array.of(PROTOCOL_VERSION, ...encodeLockState(lock), ...nonce);
}

export function decodeChallenge(frame: Uint8Array): Challenge | null {
  if (frame.length !== NONCE_AT + NONCE_BYTES) return null;
  if (frame[0] !== PROTOCOL_VERSION) return null;
  return {
    lock: decodeLockState(frame.subarray(1)),
    nonce: frame.subarray(NONCE_AT),
  };
}
