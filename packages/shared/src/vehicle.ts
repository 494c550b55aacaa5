// A vehicle as one of its members sees it.

import type { IsoTime } from './api';

export const NICKNAME_MAX_LENGTH = 30;
export const OFFLINE_AFTER_MS = 10 * 60_000;
export const LOW_BATTERY_PCT = 15;
export const ALARM_SENSITIVITIES = ['low', 'medium', 'high'] as const;

export type AlarmSensitivity = (typeof ALARM_SENSITIVITIES)[number];
export type Role = 'owner' | 'rider';

/** The readings are null until the module has reported them. */
export interface Vehicle {
  id: string;
  vin: string;
  deviceId: string;
  btMac: string;
  nickname: string;
  model: string;
  batteryPct: number | null;
  rangeKm: number | null;
  odometerKm: number | null;
  locked: boolean;
  armed: boolean;
  lockChangedAt: IsoTime | null;
  online: boolean;
  lat: number | null;
  lng: number | null;
  positionAt: IsoTime | null;
  statusAt: IsoTime | null;
  lostMode: boolean;
  alarmSensitivity: AlarmSensitivity;
  /** False until the module has acknowledged the current settings. */
  settingsApplied: boolean;
  keyEpoch: number;
  role: Role;
  proximityUnlock: boolean;
}

export type VehicleChanges = Partial<
  Pick<Vehicle, 'nickname' | 'alarmSensitivity' | 'lostMode'>
>;

/** The vehicle key, derived for one role and epoch. */
export interface PhoneKey {
  /** 64 hex digits. */
  key: string;
  role: Role;
  epoch: number;
}

export interface Member {
  userId: string;
  contact: string;
  role: Role;
  createdAt: IsoTime;
}

export function isOnline(statusAt: number | null, now: number): boolean {
  return statusAt !== null && now - statusAt <= OFFLINE_AFTER_MS;
}
