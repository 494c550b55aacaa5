// Tells the server how to reach this phone, and keeps trying until it knows.

import type { Cancel } from '@kickstand/shared';
import { selectSignedIn } from '../../store/session';
import { notificationsApi } from '../api/notifications';
import { cancelAll, type Core } from '../core';
import { keepTrying } from '../keepTrying';

export function registerForPushes(core: Core): Cancel {
  const { device, store } = core;
  let registered = false;

  async function register() {
    if (registered) return;
    const token = await device.push.register();
    const { error } = await store.dispatch(
      notificationsApi.endpoints.registerPushToken.initiate(
        { token, platform: device.platform },
        { track: false }
      )
    );
    if (!error) registered = true;
  }

  async function unregister() {
    const signedOut = !selectSignedIn(store.getState());
    await device.push.unregister();
    if (signedOut) await device.notifier.clearAll();
  }

  return cancelAll(keepTrying(core, register), () => void unregister());
}
