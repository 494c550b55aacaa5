// The tag that ends a command or a reply.

import { fromAscii } from './bytes';
import type { Hmac } from './key';

export const TAG_BYTES = 12;

/** What both ends hold during one command and its reply. */
export interface Exchange {
  hmac: Hmac;
  /** The phone's key: see `deriveKey`. */
  key: Uint8Array;
  deviceId: string;
  /** The whole challenge frame, as it was read. */
  challenge: Uint8Array;
}

/** The label keeps a command's tag from ever passing for a reply's. */
export function tagOf(
  { hmac, key, deviceId, challenge }: Exchange,
  label: 'KS-CMD' | 'KS-RPL',
  content: Iterable<number>
): Uint8Array {
  const message = Uint8Array.of(
    ...fromAscii(label),
    ...content,
    ...challenge,
    ...fromAscii(deviceId)
  );
  return hmac(key, message).subarray(0, TAG_BYTES);
}
