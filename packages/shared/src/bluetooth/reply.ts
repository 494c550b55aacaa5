// The frame that a module answers with: version, result, flags (1 each), tag
// (12).

import { sameBytes } from './bytes';
import { PROTOCOL_VERSION } from './gatt';
import { tagOf, type Exchange } from './tag';

const LOCKED = 0b01;
const ARMED = 0b10;
/** A result's place here is its byte. */
const RESULT_CODES = ['ok', 'moving', 'lost', 'keyOutOfDate'] as const;

/**
 * The answer to a command that does not verify. The two ends share no key
 * then, so it has no tag, anyone could have sent it, and it tells no state.
 */
export const BAD_TAG_REPLY = Uint8Array.of(PROTOCOL_VERSION, 0xff);

export interface SignedReply {
  result: (typeof RESULT_CODES)[number];
  locked: boolean;
  armed: boolean;
}

export type Reply = SignedReply | { result: 'badTag' };

export function encodeReply(
  exchange: Exchange,
  command: Uint8Array,
  { result, locked, armed }: SignedReply
): Uint8Array {
  const header = [
    PROTOCOL_VERSION,
    RESULT_CODES.indexOf(result),
    (locked ? LOCKED : 0) | (armed ? ARMED : 0),
  ];
  const tag = tagOf(exchange, 'KS-RPL', [...header, ...command]);
  return Uint8Array.of(...header, ...tag);
}

/** Null for a forged or garbled frame: the outcome is then unknown. */
export function decodeReply(
  exchange: Exchange,
  command: Uint8Array,
  frame: Uint8Array
): Reply | null {
  if (sameBytes(BAD_TAG_REPLY, frame)) return { result: 'badTag' };
  const [, resultCode, flags] = frame;
  const result = RESULT_CODES[resultCode];
  if (!result) return null;
  const reply = {
    result,
    locked: Boolean(flags & LOCKED),
    armed: Boolean(flags & ARMED),
  };
  return sameBytes(encodeReply(exchange, command, reply), frame) ? reply : null;
}
