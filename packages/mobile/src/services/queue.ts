// Sends queued Bluetooth commands to the server, oldest first.

import { every, type Cancel } from '@kickstand/shared';
import type { RootState } from '../store';
import { selectConnectionProblem } from '../store/connection';
import { recordSettled, selectQueue } from '../store/queue';
import { selectSignedIn } from '../store/session';
import { commandsApi } from './api/commands';
import { isRefusedForGood } from './api/errors';
import { cancelAll, during, watch, type Core } from './core';

const RETRY_INTERVAL_MS = 30_000;

export interface QueueSync {
  /** Sends what it can now. */
  flush: () => Promise<void>;
  stop: Cancel;
}

const canSync = (state: RootState) =>
  selectSignedIn(state) &&
  state.connection.phoneOnline &&
  selectQueue(state).length > 0;

export function startQueueSync(core: Core): QueueSync {
  const { device, store } = core;
  let draining: Promise<void> | null = null;

  async function drain() {
    while (canSync(store.getState())) {
      const [record] = selectQueue(store.getState());
      const { error } = await store.dispatch(
        commandsApi.endpoints.recordBluetoothCommand.initiate(record, {
          track: false,
        })
      );
      // A row that can never be taken is dropped, or it would block the rest.
      if (error && !isRefusedForGood(error)) return;
      store.dispatch(recordSettled(record.commandId));
    }
  }

  function flush() {
    draining ??= drain().finally(() => (draining = null));
    return draining;
  }

  const stop = during(core, canSync, () =>
    cancelAll(
      watch(core, selectConnectionProblem, problem => !problem && void flush()),
      every(device.clock, RETRY_INTERVAL_MS, () => void flush())
    )
  );

  return { flush, stop };
}
