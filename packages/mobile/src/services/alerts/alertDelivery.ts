// Brings alerts to whoever is signed in, with or without a screen.

import { every, type Cancel } from '@kickstand/shared';
import type { RootState } from '../../store';
import { selectVehicles } from '../../store/garage';
import { selectSignedIn } from '../../store/session';
import { alertsOutdated } from '../api/alerts';
import { notificationsApi } from '../api/notifications';
import { cancelAll, during, watch, type Core } from '../core';
import { requestPermission } from '../permissions';
import { refreshVehicles } from '../refresh';
import { showAlert } from './notification';
import { registerForPushes } from './registration';

/** Members also see alerts that were pushed to someone else, or muted. */
const REFRESH_INTERVAL_MS = 30_000;

const { getNotificationSettings } = notificationsApi.endpoints;
const selectSettings = getNotificationSettings.select();

const countVehicles = (state: RootState) => selectVehicles(state).length;

const inView = (state: RootState) =>
  state.phone.foreground && state.connection.phoneOnline;

function couldNotify(state: RootState): boolean {
  const { data: settings } = selectSettings(state);
  return (
    countVehicles(state) > 0 &&
    state.phone.permissions.notifications === 'granted' &&
    (!settings || Object.values(settings).includes(true))
  );
}

export function startAlertDelivery(core: Core): Cancel {
  const { device, store } = core;
  const refreshAlerts = () => void store.dispatch(alertsOutdated());

  return during(core, selectSignedIn, () =>
    cancelAll(
      device.push.onMessage(alert => {
        refreshAlerts();
        // So that a tap opens the map on the position that raised the alert.
        void refreshVehicles(core);
        return showAlert(core, alert);
      }),
      registerForPushes(core),
      askWithFirstVehicle(core),
      keepSettingsLoaded(core),
      during(core, couldNotify, () => device.background.hold('alerts')),
      during(core, inView, () =>
        every(device.clock, REFRESH_INTERVAL_MS, refreshAlerts)
      ),
      watch(core, countVehicles, refreshAlerts)
    )
  );
}

function keepSettingsLoaded({ store }: Core): Cancel {
  const subscription = store.dispatch(getNotificationSettings.initiate());
  return () => subscription.unsubscribe();
}

/** Asks when there is first something to guard, and not again at each launch. */
function askWithFirstVehicle(core: Core): Cancel {
  let before = countVehicles(core.store.getState());
  return watch(core, countVehicles, count => {
    if (before === 0 && count > 0)
      void requestPermission(core, 'notifications');
    before = count;
  });
}
