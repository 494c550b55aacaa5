// The campus that a server covers, and walks across it.

import type { LatLng } from './geo';

/** At this distance or less the vehicle is in sight, and no route is asked. */
export const ROUTE_MIN_DISTANCE_M = 30;

/** The datum of the phone's base map. Positions are always WGS-84. */
export type MapDatum = 'wgs84' | 'gcj02';

export interface CampusInfo {
  name: string;
  /** A point on a path near the middle. */
  center: LatLng;
  southWest: LatLng;
  northEast: LatLng;
  mapDatum: MapDatum;
  /** OpenStreetMap data must be credited; the sample is made up. */
  source: 'openstreetmap' | 'sample';
  batterySwapUrl: string | null;
}

export interface WalkingRoute {
  polyline: string;
  lengthM: number;
  durationS: number;
}
