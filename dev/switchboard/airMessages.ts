// What passes between the switchboard and a phone in another process: the
// preview or a simulator. Bytes travel as hex.

import type { PhoneState } from '../phone/switches';

export type RadioCall =
  | { call: 'connect' | 'disconnect' }
  | { call: 'read'; characteristic: string }
  | { call: 'write'; characteristic: string; value: string };

/** Null when the phone does not hold the module's connection. */
export type RadioAnswer = string | null;

export type FromPhone =
  (RadioCall & { btMac: string }) | { changes: Partial<PhoneState> };

export type ToPhone =
  | { phone: PhoneState }
  | { advertisements: Record<string, string | null> }
  /** One for each call, in order. */
  | { answer: RadioAnswer };
