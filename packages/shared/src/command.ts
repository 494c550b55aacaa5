// Orders to a vehicle, and the record of them.

import type { IsoTime } from './api';

export const COMMAND_TYPES = ['lock', 'unlock', 'honk', 'flash'] as const;
export const COMMAND_TIMEOUT_MS = 10_000;

export type CommandType = (typeof COMMAND_TYPES)[number];
export type CommandChannel = 'cloud' | 'bluetooth';
export type FinalCommandState = 'succeeded' | 'failed' | 'timed_out';
export type CommandState = 'pending' | 'sent' | FinalCommandState;

export interface Command {
  id: string;
  vehicleId: string;
  userId: string;
  userName: string;
  type: CommandType;
  channel: CommandChannel;
  /** True for an unlock that walking up caused, with no tap. */
  proximity: boolean;
  state: CommandState;
  failReason: string | null;
  createdAt: IsoTime;
  finishedAt: IsoTime | null;
}

/**
 * A finished Bluetooth command, as a phone reports it afterwards. `timed_out`
 * means that the vehicle's reply never came, so the outcome is unknown.
 */
export interface BluetoothRecord {
  commandId: string;
  type: CommandType;
  proximity: boolean;
  state: FinalCommandState;
  failReason: string | null;
  createdAt: IsoTime;
  finishedAt: IsoTime;
}

export function isFinal(state: CommandState): state is FinalCommandState {
  return state !== 'pending' && state !== 'sent';
}
