// The key that a phone holds. The vehicle key itself stays with the server and
// the module, so a phone can claim no other role or epoch than its own.

import type { Role } from '../vehicle';
import { fromAscii, fromUint } from './bytes';

/** HMAC-SHA256. */
export type Hmac = (key: Uint8Array, message: Uint8Array) => Uint8Array;

/** A role's place here is its byte. */
export const ROLE_CODES: readonly Role[] = ['owner', 'rider'];

export function deriveKey(
  hmac: Hmac,
  vehicleKey: Uint8Array,
  role: Role,
  epoch: number
): Uint8Array {
  return hmac(
    vehicleKey,
    Uint8Array.of(
      ...fromAscii('KS-KEY'),
      ROLE_CODES.indexOf(role),
      ...fromUint(epoch, 4)
    )
  );
}
