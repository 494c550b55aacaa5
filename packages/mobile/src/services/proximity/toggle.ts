// The person's toggle. It takes effect on the phone at once, and the server is
// told when it can be reached.

import { every, type Cancel } from '@kickstand/shared';
import type { RootState } from '../../store';
import { selectConnectionProblem } from '../../store/connection';
import { remembered, selectUnsentChoice } from '../../store/proximity';
import { isRefusedForGood } from '../api/errors';
import { vehiclesApi } from '../api/vehicles';
import { cancelAll, during, serverNow, watch, type Core } from '../core';
import { afterSwitchingOn, MUST_LEAVE } from './rule/readiness';

const RETRY_INTERVAL_MS = 30_000;

export function switchProximity(
  core: Core,
  vehicleId: string,
  on: boolean
): void {
  core.store.dispatch(
    remembered({
      vehicleId,
      choice: { on, stage: 'unsent' },
      readiness: on ? afterSwitchingOn(serverNow(core)) : MUST_LEAVE,
    })
  );
}

export function keepTogglesSynced(core: Core): Cancel {
  const { device, store } = core;
  let sending: Promise<void> | null = null;

  async function sendAll(): Promise<void> {
    const choice = selectUnsentChoice(store.getState());
    if (!choice) return;

    const { error } = await store.dispatch(
      vehiclesApi.endpoints.updateMembership.initiate(choice, { track: false })
    );
    if (error && !isRefusedForGood(error)) return;
    if (error) {
      store.dispatch(remembered({ vehicleId: choice.id, choice: undefined }));
    }
    return sendAll();
  }

  // One at a time, so that the last choice is also the last to arrive.
  function send() {
    sending ??= sendAll().finally(() => (sending = null));
  }

  const canSend = (state: RootState) =>
    state.connection.phoneOnline && selectUnsentChoice(state) !== null;

  return during(core, canSend, () =>
    cancelAll(
      watch(core, selectConnectionProblem, problem => !problem && send()),
      every(device.clock, RETRY_INTERVAL_MS, send)
    )
  );
}
