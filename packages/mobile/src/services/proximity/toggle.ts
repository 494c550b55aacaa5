// The person's toggle. It takes effect on the phone at once, and the server is
// told when it can be reached.

import type { Cancel } from '@kickstand/shared';
import type { RootState } from '../../store';
import { remembered, selectUnsentChoice } from '../../store/proximity';
import { isRefusedForGood } from '../api/errors';
import { vehiclesApi } from '../api/vehicles';
import { during, serverNow, type Core } from '../core';
import { keepTrying, oneAtATime } from '../keepTrying';
import { afterSwitchingOn, MUST_LEAVE } from './rule/readiness';

const canSend = (state: RootState) =>
  state.connection.phoneOnline && selectUnsentChoice(state) !== null;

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
  const { store } = core;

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

  const send = oneAtATime(sendAll);
  return during(core, canSend, () => keepTrying(core, send));
}
