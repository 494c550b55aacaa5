// Messages between a vehicle's module and the gateway.

import type { CommandType } from './command';
import type { AlarmSensitivity } from './vehicle';

export const MAX_STATUS_BATCH = 500;

export interface StatusMessage {
  deviceId: string;
  /** Epoch milliseconds. */
  ts: number;
  batteryPct: number;
  rangeKm: number;
  odometerKm: number;
  locked: boolean;
  armed: boolean;
  lat?: number | null;
  lng?: number | null;
  speedKmh?: number | null;
  event?: 'vibration' | null;
}

export interface ModuleSettings {
  /** Rises with each change; the module acknowledges it. */
  version: number;
  reportIntervalS: number;
  alarmSensitivity: AlarmSensitivity;
  lostMode: boolean;
  keyEpoch: number;
}

export interface CommandOrder {
  commandId: string;
  deviceId: string;
  type: CommandType;
}

export interface CommandAnswer {
  commandId: string;
  result: 'ok' | 'error';
  reason?: string;
}

export type LinkDownMessage = CommandOrder | { settings: ModuleSettings };
export type LinkUpMessage = CommandAnswer | { settingsVersion: number };
