// Runs proximity unlock, screen or no screen, while any toggle is on. It picks
// the way of listening that the platform allows just now.

import { every, type Cancel } from '@kickstand/shared';
import type { RootState } from '../../store';
import {
  pendingConnectsLapsed,
  selectAnySwitchedOn,
} from '../../store/proximity';
import {
  radioChanged,
  selectRadio,
  selectStatuses,
} from '../../store/proximityStatus';
import { selectSignedIn } from '../../store/session';
import type { Scanner } from '../bluetooth/scanner';
import type { Control } from '../control/control';
import { cancelAll, during, watch, type Core } from '../core';
import { listenByScanning } from './scanning';
import { keepTogglesSynced } from './toggle';
import { startUnlocker } from './unlocker';
import { listenByVisiting } from './visiting';

const REVIEW_INTERVAL_MS = 1000;

const isWanted = (state: RootState) =>
  selectSignedIn(state) && selectAnySwitchedOn(state);

const isAllowed = (state: RootState) =>
  state.phone.permissions.bluetooth === 'granted';

/** Only a relaunch by iOS itself carries on the last run's pending connects. */
const endsPendingConnects = (state: RootState) =>
  state.phone.foreground || selectRadio(state) === 'off';

export function startProximity(
  core: Core,
  scanner: Scanner,
  control: Control
): Cancel {
  const { background, clock, platform } = core.device;
  const unlocker = startUnlocker(core, control);

  const scansRepeat = (state: RootState) =>
    platform === 'android' || state.phone.foreground;
  const shouldScan = (state: RootState) =>
    selectRadio(state) === 'on' &&
    scansRepeat(state) &&
    selectStatuses(state).some(status => status.needsRadio);
  const shouldVisit = (state: RootState) =>
    selectRadio(state) === 'on' && !scansRepeat(state);

  return cancelAll(
    unlocker.stop,
    keepTogglesSynced(core),
    watch(core, endsPendingConnects, ended => {
      if (ended) core.store.dispatch(pendingConnectsLapsed());
    }),
    during(core, isWanted, () =>
      cancelAll(
        // Held while the radio rests too: Android won't start it from a pocket.
        during(core, isAllowed, () => background.hold('proximity')),
        during(core, shouldScan, () =>
          listenByScanning(core, scanner, unlocker)
        ),
        during(core, shouldVisit, () =>
          listenByVisiting(core, scanner, unlocker)
        ),
        every(clock, REVIEW_INTERVAL_MS, unlocker.review),
        watchRadio(core)
      )
    )
  );
}

function watchRadio(core: Core): Cancel {
  const { device, store } = core;
  const read = () =>
    void device.radio
      .state()
      .then(state => store.dispatch(radioChanged(state)));

  return cancelAll(
    device.radio.onStateChange(state => store.dispatch(radioChanged(state))),
    watch(core, isAllowed, read)
  );
}
