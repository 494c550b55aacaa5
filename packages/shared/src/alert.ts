// Alarm events and who wants to hear of them.

import type { IsoTime } from './api';

export const ALERT_TYPES = [
  'vibration',
  'fence_exit',
  'fence_enter',
  'lost_moved',
  'left_unlocked',
  'low_battery',
  'offline',
] as const;

export type AlertType = (typeof ALERT_TYPES)[number];

export interface AlertEvent {
  id: string;
  vehicleId: string;
  vehicleName: string;
  type: AlertType;
  /** The fence's name when it was crossed. */
  fenceName: string | null;
  lat: number | null;
  lng: number | null;
  at: IsoTime;
  read: boolean;
}

export type NotificationSettings = Record<AlertType, boolean>;
