// Joins the rule to the app: tells it what happens, carries out its unlocks,
// and puts its status in the store.

import type { Cancel } from '@kickstand/shared';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import type { Connection } from '../../device/radio';
import { i18n } from '../../i18n';
import type { RootState } from '../../store';
import { selectBusy } from '../../store/control';
import { selectVehicle, selectVehicles } from '../../store/garage';
import { selectMemory, selectSwitchedOn } from '../../store/proximity';
import { selectStatus, statusChanged } from '../../store/proximityStatus';
import type { Reading } from '../bluetooth/scanner';
import type { Control } from '../control/control';
import { selectRemoteBlocker } from '../control/remoteBlocker';
import { cancelAll, serverNow, watch, type Core } from '../core';
import { createRule, type Rule } from './rule/rule';
import type { Facts } from './rule/track';

export interface Unlocker {
  /** Resolves once any unlock that the reading set off has ended. */
  hear: (reading: Reading, connection?: Connection) => Promise<void>;
  /** The radio has been listening for the vehicle, up to now. */
  listened: (vehicleId: string, forMs: number) => void;
  isCountingDown: () => boolean;
  review: () => void;
  stop: Cancel;
}

export function startUnlocker(core: Core, control: Control): Unlocker {
  const { store } = core;
  const rule = createRule();
  const now = () => serverNow(core);

  function review() {
    rule.update(selectFacts(store.getState(), now()), now());
    // The dispatch brings another review, which takes the next change.
    const change = rule.report(now()).find(({ vehicleId, status }) => {
      const shown = selectStatus(store.getState(), vehicleId);
      return copyWithStructuralSharing(shown, status) !== shown;
    });
    if (change) store.dispatch(statusChanged(change));
  }

  async function hear(reading: Reading, connection?: Connection) {
    const { vehicleId } = reading;
    const shouldUnlock = rule.hear(reading, now());
    review();
    if (!shouldUnlock) return;

    const outcome = await control.unlockOnWalkUp({
      vehicleId,
      connection,
      mayUnlock: lock => rule.confirm(vehicleId, lock, now()),
    });
    rule.attemptEnded(vehicleId, Boolean(outcome?.problem), now());
    review();
    if (outcome?.problem === null) announceUnlock(core, vehicleId);
  }

  return {
    hear,
    review,
    listened: (vehicleId, forMs) => rule.listened(vehicleId, forMs, now()),
    isCountingDown: () => rule.isCountingDown(now()),
    stop: cancelAll(
      watchCommands(core, rule),
      watch(core, state => state, review)
    ),
  };
}

function selectFacts(state: RootState, now: number): Facts[] {
  return selectVehicles(state).map(vehicle => ({
    ...vehicle,
    proximityUnlock: selectSwitchedOn(state, vehicle),
    fresh: state.phone.foreground && !selectRemoteBlocker(state, vehicle, now),
    busy: selectBusy(state, vehicle.id),
    saved: selectMemory(state, vehicle.id)?.readiness,
  }));
}

function watchCommands(core: Core, rule: Rule): Cancel {
  const selectRuns = (state: RootState) => state.control;
  let before = selectRuns(core.store.getState());

  return watch(core, selectRuns, runs => {
    for (const run of Object.values(runs)) {
      if (!run?.outcome || run === before[run.vehicleId]) continue;
      rule.commandEnded(
        { ...run, tapped: !run.proximity, succeeded: !run.outcome.problem },
        serverNow(core)
      );
    }
    before = runs;
  });
}

function announceUnlock({ device, store }: Core, vehicleId: string): void {
  const vehicle = selectVehicle(store.getState(), vehicleId);
  if (!vehicle) return;

  void device.notifier.show({
    id: `unlocked.${vehicleId}`,
    channel: 'unlocks',
    title: i18n.t('proximity.unlocked.title', { name: vehicle.nickname }),
    body: i18n.t('proximity.unlocked.body'),
    data: { vehicleId },
  });
}
