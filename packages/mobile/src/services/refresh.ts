// Keeps the vehicles fresh while the app is on screen.

import { every, type Cancel } from '@kickstand/shared';
import type { RootState } from '../store';
import { selectSignedIn } from '../store/session';
import { campusApi } from './api/campus';
import { vehiclesApi } from './api/vehicles';
import { during, type Core } from './core';

/** Short enough for another member's lock to show within five seconds. */
const REFRESH_INTERVAL_MS = 4000;
const CAMPUS_MAX_AGE_S = 3600;

export async function refreshVehicles({ store }: Core): Promise<void> {
  await store.dispatch(
    vehiclesApi.endpoints.getVehicles.initiate(undefined, {
      subscribe: false,
      forceRefetch: true,
    })
  );
}

export function keepFresh(core: Core): Cancel {
  const inView = (state: RootState) =>
    selectSignedIn(state) &&
    state.phone.foreground &&
    state.connection.phoneOnline;

  function refresh() {
    void refreshVehicles(core);
    void core.store.dispatch(
      campusApi.endpoints.getCampus.initiate(undefined, {
        subscribe: false,
        forceRefetch: CAMPUS_MAX_AGE_S,
      })
    );
  }

  return during(core, inView, () => {
    refresh();
    return every(core.device.clock, REFRESH_INTERVAL_MS, refresh);
  });
}
