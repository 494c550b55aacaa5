// Local notifications.

import type { Cancel } from '@kickstand/shared';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Showing an id again replaces the earlier notification. */
  id: string;
  /** Theft alerts interrupt; the others do not. */
  channel: 'theft' | 'reminders' | 'unlocks';
  title: string;
  body: string;
  data: NotificationData;
}

export interface Notifier {
  show: (notification: LocalNotification) => Promise<void>;
  clearAll: () => Promise<void>;
  /** A tap made before anyone listened, as on a cold start, is kept for this. */
  onOpen: (listener: (data: NotificationData) => void) => Cancel;
}
