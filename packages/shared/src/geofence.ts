// Circles that raise an alert when the vehicle crosses their edge.

export const MAX_GEOFENCES = 10;
export const GEOFENCE_NAME_MAX_LENGTH = 30;
export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 5000;
export const ALERT_ON_CHOICES = ['exit', 'enter', 'both'] as const;

export type AlertOn = (typeof ALERT_ON_CHOICES)[number];

export interface ActiveHours {
  /** `HH:mm`. A `from` later than `to` runs across midnight. */
  from: string;
  to: string;
  /** An IANA name, such as `Asia/Shanghai`. */
  timeZone: string;
}

export interface GeofenceInput {
  name: string;
  centerLat: number;
  centerLng: number;
  radiusM: number;
  alertOn: AlertOn;
  enabled: boolean;
  onlyWhileLocked: boolean;
  activeHours: ActiveHours | null;
}

export interface Geofence extends GeofenceInput {
  id: string;
  vehicleId: string;
  insideNow: boolean;
  /** True for the one fence that "Guard this spot" places and moves. */
  guardsSpot: boolean;
}
