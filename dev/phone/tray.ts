// The notification tray: the app fills it, and a test or the preview taps it.

import type {
  LocalNotification,
  NotificationData,
  Notifier,
} from '../../packages/mobile/src/device/notifier';
import { createListeners } from './listeners';
import type { PhoneSwitches } from './switches';

export type Tray = ReturnType<typeof createTray>;

export function createTray(switches: PhoneSwitches) {
  /** Oldest first. */
  const notifications: LocalNotification[] = [];
  const shows = createListeners<LocalNotification>();
  const opens = createListeners<NotificationData>();
  let unheardTap: NotificationData | null = null;

  function dismiss({ id }: LocalNotification) {
    const index = notifications.findIndex(shown => shown.id === id);
    if (index >= 0) notifications.splice(index, 1);
  }

  function tap(notification: LocalNotification) {
    dismiss(notification);
    const wasHeard = opens.emit(notification.data).length > 0;
    if (!wasHeard) unheardTap = notification.data;
  }

  const notifier: Notifier = {
    show(notification) {
      if (switches.get().notificationsPermission === 'granted') {
        dismiss(notification);
        notifications.push(notification);
        shows.emit(notification);
      }
      return Promise.resolve();
    },
    clearAll() {
      [...notifications].forEach(dismiss);
      return Promise.resolve();
    },
    onOpen(listener) {
      if (unheardTap) listener(unheardTap);
      unheardTap = null;
      return opens.add(listener);
    },
  };

  return { notifier, notifications, tap, onShow: shows.add };
}
