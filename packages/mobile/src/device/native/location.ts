// Follows the phone: a quick rough fix first, then the best that is allowed.

import type { Cancel, Clock } from '@kickstand/shared';
import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { Location, LocationProblem } from '../location';

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;

const STEP_M = 2;
const RETRY_MS = 5000;
const FIRST_FIX_MS = 15_000;
const ROUGH_FIX = { maximumAge: 30_000, timeout: FIRST_FIX_MS };

export function createLocation(clock: Clock): Location {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    // Many phones in China have no Google Play services.
    locationProvider: 'android',
  });

  return {
    watch(onFix, onProblem) {
      // A watch never times out by itself.
      const cancelTimeout = clock.after(FIRST_FIX_MS, () => onProblem('noFix'));
      let waiting = true;
      function stopWaiting() {
        waiting = false;
        cancelTimeout();
      }
      function report({ coords }: GeolocationResponse) {
        stopWaiting();
        onFix({ lat: coords.latitude, lng: coords.longitude });
      }

      // Android's precise watch is GPS alone, which says nothing indoors. On
      // iOS this request would end the watch.
      if (Platform.OS === 'android') {
        Geolocation.getCurrentPosition(
          fix => waiting && report(fix),
          () => {},
          ROUGH_FIX
        );
      }
      const stopWatching = keepWatching(clock, report, problem => {
        cancelTimeout();
        onProblem(problem);
      });

      return () => {
        stopWaiting();
        stopWatching();
      };
    },
  };
}

/**
 * Android drops a watch that it cannot serve: a precise one under approximate
 * permission, or any while location is switched off.
 */
function keepWatching(
  clock: Clock,
  onFix: (fix: GeolocationResponse) => void,
  onProblem: (problem: LocationProblem) => void
): Cancel {
  let stop: Cancel;

  function start(precise: boolean) {
    const id = Geolocation.watchPosition(
      onFix,
      error => recover(error, precise),
      { enableHighAccuracy: precise, distanceFilter: STEP_M }
    );
    stop = () => Geolocation.clearWatch(id);
  }

  function recover(error: GeolocationError, wasPrecise: boolean) {
    if (error.code === PERMISSION_DENIED) return onProblem('denied');
    const dropped =
      Platform.OS === 'android' && error.code === POSITION_UNAVAILABLE;
    if (!dropped) return onProblem('noFix');

    stop();
    if (wasPrecise) return start(false);
    stop = clock.after(RETRY_MS, () => start(true));
    onProblem('noFix');
  }

  start(true);
  return () => stop();
}
