// Everything that one simulated vehicle and its module know.

import type {
  CommandType,
  LatLng,
  ModuleSettings,
  StatusMessage,
} from '@kickstand/shared';

export const KM_PER_BATTERY_PCT = 0.6;

export interface Readings {
  position: LatLng;
  batteryPct: number;
  odometerKm: number;
  speedKmh: number;
  /** The alarm is armed whenever this is true. */
  locked: boolean;
}

export interface ModuleState extends Readings {
  lockedAt: number;
  relocked: boolean;
  settings: ModuleSettings;
  /** What it does with a remote command. */
  answering: 'ok' | 'error' | 'silent';
  hasSignal: boolean;
  /** Commands carried out, from either channel, oldest first. */
  obeyed: CommandType[];
}

export function parkedAt(position: LatLng): ModuleState {
  return {
    position,
    batteryPct: 80,
    odometerKm: 100,
    speedKmh: 0,
    locked: true,
    lockedAt: 0,
    relocked: false,
    settings: {
      version: 0,
      reportIntervalS: 300,
      alarmSensitivity: 'medium',
      lostMode: false,
      keyEpoch: 0,
    },
    answering: 'ok',
    hasSignal: true,
    obeyed: [],
  };
}

export function toStatus(
  deviceId: string,
  ts: number,
  { position, batteryPct, odometerKm, speedKmh, locked }: Readings
): StatusMessage {
  return {
    deviceId,
    ts,
    batteryPct: Math.round(batteryPct),
    rangeKm: Math.round(batteryPct * KM_PER_BATTERY_PCT),
    odometerKm: Number(odometerKm.toFixed(3)),
    locked,
    armed: locked,
    speedKmh,
    ...position,
  };
}
