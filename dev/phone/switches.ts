// The circumstances of a stand-in phone. Every capability follows them.

import type { Cancel, LatLng } from '@kickstand/shared';
import type {
  Permission,
  PermissionState,
} from '../../packages/mobile/src/device/permissions';
import { createListeners } from './listeners';

/** A distance gives noisy readings; an `rssi` is heard exactly as it is. */
export type Signal = { distanceM: number } | { rssi: number | null };

/** Such as `locationPermission`, and `locationAnswer` for when the app asks. */
type PermissionSwitch = `${Permission}${'Permission' | 'Answer'}`;

export interface PhoneState extends Record<PermissionSwitch, PermissionState> {
  /** Cuts the network and leaves Bluetooth alone. */
  airplaneMode: boolean;
  radioOn: boolean;
  foreground: boolean;
  swapAppInstalled: boolean;
  /** Null for no fix. */
  position: LatLng | null;
  /** By `btMac`. A vehicle that is not listed is out of range. */
  signals: Partial<Record<string, Signal>>;
}

const AT_FIRST: PhoneState = {
  airplaneMode: false,
  radioOn: true,
  foreground: true,
  swapAppInstalled: true,
  position: null,
  signals: {},
  bluetoothPermission: 'granted',
  locationPermission: 'granted',
  notificationsPermission: 'granted',
  bluetoothAnswer: 'granted',
  locationAnswer: 'granted',
  notificationsAnswer: 'granted',
};

export type PhoneSwitches = ReturnType<typeof createPhoneSwitches>;

export function createPhoneSwitches(initial: Partial<PhoneState> = {}) {
  let state = { ...AT_FIRST, ...initial };
  const listeners = createListeners();

  function set(changes: Partial<PhoneState>) {
    state = { ...state, ...changes };
    listeners.emit();
  }

  /** Calls the listener whenever the picked value changes. */
  function watch<Value>(
    pick: (state: PhoneState) => Value,
    listener: (value: Value) => void
  ): Cancel {
    let last = pick(state);
    return listeners.add(() => {
      if (pick(state) === last) return;
      last = pick(state);
      listener(last);
    });
  }

  return { get: (): PhoneState => state, set, watch };
}
