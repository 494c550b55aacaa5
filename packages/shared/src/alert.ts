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

/** These interrupt, and go by SMS or e-mail when no phone shows them. */
export function isTheftAlert(type: AlertType): boolean {
  return ['vibration', 'fence_exit', 'lost_moved'].includes(type);
}

/** A script cannot see WebSocket pings, so the stream has a heartbeat too. */
export const PUSH_HEARTBEAT_MS = 30_000;

/** What `/push/stream` sends to a phone. */
export type PushMessage =
  { type: 'heartbeat' } | { type: 'alert'; alert: AlertEvent };

/** What a phone sends: its push token first, then one `ack` for each alert. */
export type PushReply =
  | { type: 'hello'; token: string }
  | { type: 'ack'; alertId: string; shown: boolean };
