import { join } from 'node:path';
import type { CampusInfo, LatLng } from '@kickstand/shared';

export const SAMPLE_CAMPUS_FILE = join(import.meta.dirname, 'sample.geojson');

export interface Campus {
  info: Omit<CampusInfo, 'batterySwapUrl'>;
  /** A point on a path near the middle. */
  center: LatLng;
  /** Door to door. Null when either end is off the map. */
  findWalk: (
    from: LatLng,
    to: LatLng
  ) => { points: LatLng[]; lengthM: number } | null;
}

export function loadCampus(_file: string): Campus {
  const center = { lat: 45, lng: -30 };
  return {
    info: {
      name: 'Sample',
      southWest: center,
      northEast: center,
      mapDatum: 'wgs84',
      source: 'sample',
    },
    center,
    findWalk: () => null,
  };
}
