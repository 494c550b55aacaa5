// Sends queued Bluetooth commands to the server, oldest first.

import type { Cancel } from '@kickstand/shared';
import type { RootState } from '../store';
import { recordSettled, selectQueue } from '../store/queue';
import { selectSignedIn } from '../store/session';
import { commandsApi } from './api/commands';
import { isRefusedForGood } from './api/errors';
import { during, type Core } from './core';
import { keepTrying, oneAtATime } from './keepTrying';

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
  const { store } = core;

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

  const flush = oneAtATime(drain);
  return { flush, stop: during(core, canSync, () => keepTrying(core, flush)) };
}
