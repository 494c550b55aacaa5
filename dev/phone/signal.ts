// What the stand-in radio can hear, and how strongly.

import type { RadioState } from '../../packages/mobile/src/device/radio';
import type { PhoneState, Signal } from './switches';

export const RANGE_M = 30;
const DBM_AT_ONE_METRE = -52;
const DB_PER_TENFOLD = 25;
const NOISE_DB = 5;

export function radioState(phone: PhoneState): RadioState {
  if (phone.bluetoothPermission !== 'granted') return 'unauthorized';
  return phone.radioOn ? 'on' : 'off';
}

/** Null when the vehicle cannot be heard. */
export function signalFrom(phone: PhoneState, btMac: string): Signal | null {
  const signal = phone.signals[btMac];
  if (!signal || radioState(phone) !== 'on') return null;
  return 'distanceM' in signal && signal.distanceM > RANGE_M ? null : signal;
}

/** About −65 dBm at 3 m and −75 dBm at 8 m. */
export function rssiOf(signal: Signal, now: number): number | null {
  if ('rssi' in signal) return signal.rssi;
  const loss = DB_PER_TENFOLD * Math.log10(Math.max(signal.distanceM, 0.2));
  // Scrambled from the time, so that a test hears the same noise on every run.
  const noise = NOISE_DB * ((Math.sin(now) * 10_000) % 1);
  return Math.round(DBM_AT_ONE_METRE - loss + noise);
}
