// What a screen needs to send commands to a vehicle and show how they go.

import type { CommandChannel, CommandType, Vehicle } from '@kickstand/shared';
import { selectRemoteBlocker } from '../services/control/remoteBlocker';
import { selectRun } from '../store/control';
import { useNow } from './useNow';
import { useRuntime } from './useRuntime';
import { useAppSelector } from './useStore';

export function useControl(vehicle: Vehicle) {
  const { control } = useRuntime();
  const now = useNow();
  const run = useAppSelector(state => selectRun(state, vehicle.id));
  const blocker = useAppSelector(state =>
    selectRemoteBlocker(state, vehicle, now)
  );

  return {
    run,
    pending: run?.outcome === null ? run : undefined,
    blocker,
    send: (type: CommandType, channel: CommandChannel) =>
      void control.tap({ vehicleId: vehicle.id, type, channel }),
  };
}
