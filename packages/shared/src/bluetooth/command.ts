// The frame that a phone writes: version, type, flags, role (1 each), key
// epoch (4), tag (12).

import type { CommandType } from '../command';
import type { Role } from '../vehicle';
import { fromUint, sameBytes, toUint } from './bytes';
import { PROTOCOL_VERSION } from './gatt';
import { ROLE_CODES } from './key';
import { TAG_BYTES, tagOf, type Exchange } from './tag';

const HEADER_BYTES = 8;
const PROXIMITY = 0b1;
/** A type's place here is its byte. */
const TYPE_CODES: readonly CommandType[] = ['lock', 'unlock', 'honk', 'flash'];

export interface CommandFields {
  type: CommandType;
  /** An unlock with no tap, which the module undoes if nobody rides off. */
  proximity: boolean;
  role: Role;
  epoch: number;
}

export function encodeCommand(
  exchange: Exchange,
  { type, proximity, role, epoch }: CommandFields
): Uint8Array {
  const header = [
    PROTOCOL_VERSION,
    TYPE_CODES.indexOf(type),
    proximity ? PROXIMITY : 0,
    ROLE_CODES.indexOf(role),
    ...fromUint(epoch, 4),
  ];
  return Uint8Array.of(...header, ...tagOf(exchange, 'KS-CMD', header));
}

/** Unchecked: the role and epoch say which key `isCommandSigned` needs. */
export function decodeCommand(frame: Uint8Array): CommandFields | null {
  if (frame.length !== HEADER_BYTES + TAG_BYTES) return null;
  const [version, typeCode, flags, roleCode] = frame;
  const type = TYPE_CODES[typeCode];
  const role = ROLE_CODES[roleCode];
  if (version !== PROTOCOL_VERSION || !type || !role) return null;
  return {
    type,
    proximity: Boolean(flags & PROXIMITY),
    role,
    epoch: toUint(frame.subarray(4, HEADER_BYTES)),
  };
}

export function isCommandSigned(
  exchange: Exchange,
  frame: Uint8Array
): boolean {
  const tag = tagOf(exchange, 'KS-CMD', frame.subarray(0, HEADER_BYTES));
  return sameBytes(tag, frame.subarray(HEADER_BYTES));
}
