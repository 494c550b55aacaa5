// Tells the store when the network comes and goes, and when the app does.

import type { Cancel } from '@kickstand/shared';
import { networkChanged } from '../store/connection';
import { foregroundChanged } from '../store/phone';
import { api } from './api/base';
import { cancelAll, type Core } from './core';
import { readPermissions } from './permissions';

export function watchPhone(core: Core): Cancel {
  const { device, store } = core;
  const { onFocus, onOnline } = api.internalActions;

  function onForeground(foreground: boolean) {
    store.dispatch(foregroundChanged(foreground));
    if (foreground) store.dispatch(onFocus());
    // The person may be back from Settings.
    void readPermissions(core);
  }

  function onNetwork(online: boolean) {
    store.dispatch(networkChanged(online));
    if (online) store.dispatch(onOnline());
  }

  onForeground(device.lifecycle.isForeground());
  return cancelAll(
    device.lifecycle.onChange(onForeground),
    device.network.watch(onNetwork)
  );
}
