// The app without its screens. It starts with the process, so that proximity
// unlock, alerts and the queue also work when nothing is drawn.

import type { Cancel } from '@kickstand/shared';
import type { Device } from './device';
import { startAlertDelivery } from './services/alerts/alertDelivery';
import { api } from './services/api/base';
import { keepKeys } from './services/bluetooth/keys';
import { createScanner, type Scanner } from './services/bluetooth/scanner';
import { createControl, type Control } from './services/control/control';
import { cancelAll, during, type Core } from './services/core';
import { startProximity } from './services/proximity/proximity';
import { startQueueSync } from './services/queue';
import { keepFresh } from './services/refresh';
import { keepStateSaved } from './services/savedState';
import {
  cleanUpAfterSessions,
  endSession,
  restoreSession,
} from './services/session';
import { watchPhone } from './services/watchPhone';
import { createStore } from './store';

export interface Runtime extends Core {
  control: Control;
  scanner: Scanner;
  signOut: () => Promise<void>;
  stop: Cancel;
}

export function createRuntime(device: Device, serverUrl: string): Runtime {
  const core = { device, store: createStore({ device, serverUrl }) };
  const scanner = createScanner(core);
  const control = createControl(core, scanner);
  const queue = startQueueSync(core);

  function startServices(): Cancel {
    const stop = cancelAll(
      keepStateSaved(core),
      cleanUpAfterSessions(core),
      keepFresh(core),
      keepKeys(core),
      startProximity(core, scanner, control),
      startAlertDelivery(core)
    );
    control.resume();
    return stop;
  }

  const stop = cancelAll(
    watchPhone(core),
    during(core, state => state.session.started, startServices),
    queue.stop,
    scanner.stop,
    () => core.store.dispatch(api.util.resetApiState())
  );
  void restoreSession(core);

  async function signOut() {
    await queue.flush();
    await endSession(core);
  }

  return { ...core, control, scanner, signOut, stop };
}
