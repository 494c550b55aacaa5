// Why remote commands are disabled for a vehicle, if they are.

import { isOnline, type Vehicle } from '@kickstand/shared';
import type { RootState } from '../../store';
import { selectConnectionProblem } from '../../store/connection';
import type { RemoteBlocker } from './outcome';

/** Unlike `vehicle.online`, this keeps up as a cached status ages. */
export function isOnlineAt({ statusAt }: Vehicle, now: number): boolean {
  return isOnline(statusAt === null ? null : Date.parse(statusAt), now);
}

export function selectRemoteBlocker(
  state: RootState,
  vehicle: Vehicle,
  now: number
): RemoteBlocker | null {
  return (
    selectConnectionProblem(state) ??
    (isOnlineAt(vehicle, now) ? null : 'vehicleOffline')
  );
}
