// Tells the server how to reach this phone, and keeps trying until it knows.

import { every, type Cancel } from '@kickstand/shared';
import { selectConnectionProblem } from '../../store/connection';
import { selectSignedIn } from '../../store/session';
import { notificationsApi } from '../api/notifications';
import { cancelAll, watch, type Core } from '../core';

const RETRY_INTERVAL_MS = 30_000;

export function registerForPushes(core: Core): Cancel {
  const { device, store } = core;
  let registered = false;

  async function register() {
    const token = await device.push.register();
    const { error } = await store.dispatch(
      notificationsApi.endpoints.registerPushToken.initiate(
        { token, platform: device.platform },
        { track: false }
      )
    );
    if (!error) registered = true;
  }

  function attempt() {
    if (!registered) void register();
  }

  async function unregister() {
    const signedOut = !selectSignedIn(store.getState());
    await device.push.unregister();
    if (signedOut) await device.notifier.clearAll();
  }

  return cancelAll(
    watch(core, selectConnectionProblem, problem => !problem && attempt()),
    every(device.clock, RETRY_INTERVAL_MS, attempt),
    () => void unregister()
  );
}
