// Reads and asks for permissions, keeping the store's copy of them current.

import type { Permission, PermissionState } from '../device/permissions';
import { permissionRead } from '../store/phone';
import type { Core } from './core';

const PERMISSIONS: Permission[] = ['bluetooth', 'location', 'notifications'];

export async function readPermissions({ device, store }: Core): Promise<void> {
  for (const permission of PERMISSIONS) {
    const state = await device.permissions.check(permission);
    store.dispatch(permissionRead({ permission, state }));
  }
}

/** Shows the system's prompt only if the permission is not yet granted. */
export async function requestPermission(
  { device, store }: Core,
  permission: Permission
): Promise<PermissionState> {
  const state = await device.permissions.request(permission);
  store.dispatch(permissionRead({ permission, state }));
  return state;
}
