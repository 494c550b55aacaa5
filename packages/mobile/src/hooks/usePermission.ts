// A permission's state, and the two ways to get it granted.

import type { Permission } from '../device/permissions';
import { requestPermission } from '../services/permissions';
import { useRuntime } from './useRuntime';
import { useAppSelector } from './useStore';

export function usePermission(permission: Permission) {
  const runtime = useRuntime();
  const state = useAppSelector(({ phone }) => phone.permissions[permission]);

  return {
    /** Undefined for the moment before the first check. */
    state,
    request: () => requestPermission(runtime, permission),
    openSettings: () => void runtime.device.permissions.openSettings(),
  };
}
