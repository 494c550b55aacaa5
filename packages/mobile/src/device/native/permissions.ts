// Turns the app's three permissions into those of this platform and version.

import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission as SystemPermission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Permission, Permissions, PermissionState } from '../permissions';

const { ANDROID, IOS } = PERMISSIONS;

const STATES: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  // There is nothing to allow, as for Bluetooth on a simulator.
  unavailable: 'granted',
  denied: 'denied',
  blocked: 'blocked',
};

/** Before Android 12, a Bluetooth scan counts as a use of location. */
export function scanNeedsLocation(): boolean {
  return Platform.OS === 'android' && Platform.Version < 31;
}

export function createPermissions(): Permissions {
  // Android says "blocked" only in answer to a request.
  const lastAnswers = new Map<Permission, PermissionStatus>();

  async function checkState(permission: Permission) {
    const state = STATES[await statusOf(permission)];
    const wasBlocked = lastAnswers.get(permission) === 'blocked';
    return state === 'denied' && wasBlocked ? 'blocked' : state;
  }

  return {
    check: checkState,
    async request(permission) {
      lastAnswers.set(permission, await ask(permission));
      // With Bluetooth off, iOS answers "unavailable" whatever was chosen.
      return checkState(permission);
    },
    openSettings: () => openSettings(),
  };
}

async function statusOf(permission: Permission): Promise<PermissionStatus> {
  if (permission === 'notifications') {
    return (await checkNotifications()).status;
  }
  return check(groupOf(permission)[0]);
}

async function ask(permission: Permission): Promise<PermissionStatus> {
  if (permission === 'notifications') {
    return (await requestNotifications(['alert', 'sound'])).status;
  }
  const group = groupOf(permission);
  return (await requestMultiple(group))[group[0]];
}

/** What is asked for in one prompt. Only the first must be granted. */
function groupOf(permission: 'bluetooth' | 'location'): SystemPermission[] {
  if (Platform.OS === 'ios') {
    return [
      permission === 'location' ? IOS.LOCATION_WHEN_IN_USE : IOS.BLUETOOTH,
    ];
  }
  if (permission === 'location') {
    return [ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION];
  }
  return scanNeedsLocation()
    ? [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION]
    : [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT];
}
