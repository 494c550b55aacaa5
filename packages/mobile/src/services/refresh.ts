// Keeps the vehicles fresh while the app is on screen.

import { every, type Cancel } from '@kickstand/shared';
import type { RootState } from '../store';
import { selectCampus } from '../store/campus';
import { selectSignedIn } from '../store/session';
import { campusApi } from './api/campus';
import { vehiclesApi } from './api/vehicles';
import { cancelAll, during, type Core } from './core';

/** Short enough for another member's lock to show within five seconds. */
const REFRESH_INTERVAL_MS = 4000;

const { getVehicles } = vehiclesApi.endpoints;
const { getCampus } = campusApi.endpoints;

export async function refreshVehicles({ store }: Core): Promise<void> {
  await store.dispatch(
    getVehicles.initiate(undefined, {
      subscribe: false,
      forceRefetch: true,
    })
  );
}

export function keepFresh(core: Core): Cancel {
  const { device, store } = core;
  const inView = (state: RootState) =>
    selectSignedIn(state) &&
    state.phone.foreground &&
    state.connection.phoneOnline;

  return during(core, inView, () => {
    const anew = { forceRefetch: true };
    const vehicles = store.dispatch(getVehicles.initiate(undefined, anew));
    const campus = store.dispatch(getCampus.initiate(undefined, anew));
    const stopPolling = every(device.clock, REFRESH_INTERVAL_MS, () => {
      void vehicles.refetch();
      if (!selectCampus(store.getState())) void campus.refetch();
    });
    return cancelAll(
      stopPolling,
      () => vehicles.unsubscribe(),
      () => campus.unsubscribe()
    );
  });
}
