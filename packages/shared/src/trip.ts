// Rides, each from an unlock to the next lock.

import type { IsoTime } from './api';

export interface Trip {
  id: string;
  /** Null once the vehicle has been unbound: people keep their trips. */
  vehicleId: string | null;
  vehicleName: string;
  startAt: IsoTime;
  endAt: IsoTime;
  distanceKm: number;
  avgSpeedKmh: number;
  startLat: number | null;
  startLng: number | null;
  endLat: number | null;
  endLng: number | null;
}

export interface TripTotal {
  distanceKm: number;
  rides: number;
  durationS: number;
}

export interface TripTotals {
  last7Days: TripTotal;
  last30Days: TripTotal;
  allTime: TripTotal;
}
