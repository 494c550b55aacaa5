// Shows local notifications, and passes on the taps that open them.

import notifee, {
  AndroidStyle,
  EventType,
  type Event,
} from 'react-native-notify-kit';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationData,
  Notifier,
} from '../notifier';
import { onChannel } from './channels';

/** Call it as the app loads, or the tap that started the app is lost. */
export function createNotifier(): Notifier {
  const listeners = new Set<(data: NotificationData) => void>();
  let unheardTap: NotificationData | null = null;

  function open(data: NotificationData) {
    unheardTap = listeners.size === 0 ? data : null;
    listeners.forEach(listener => listener(data));
  }

  function handle({ type, detail }: Event) {
    const data = (detail.notification?.data ?? {}) as NotificationData;
    // The foreground service's notification has no data, and leads nowhere.
    if (type === EventType.PRESS && Object.keys(data).length > 0) open(data);
  }

  notifee.onBackgroundEvent(event => Promise.resolve(handle(event)));
  notifee.onForegroundEvent(handle);

  return {
    show: Platform.OS === 'android' ? showOnAndroid : showOnIos,
    clearAll: () => notifee.cancelDisplayedNotifications(),
    onOpen(listener) {
      listeners.add(listener);
      if (unheardTap) open(unheardTap);
      return () => listeners.delete(listener);
    },
  };
}

async function showOnAndroid({ channel, ...content }: LocalNotification) {
  const body = escapeHtml(content.body);
  await notifee.displayNotification({
    ...content,
    title: escapeHtml(content.title),
    body,
    android: {
      ...(await onChannel(channel)),
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
  });
}

async function showOnIos({ channel, ...content }: LocalNotification) {
  await notifee.displayNotification({
    ...content,
    ios: {
      interruptionLevel: channel === 'theft' ? 'timeSensitive' : 'active',
      sound: 'default',
      threadId: channel,
    },
  });
}

/** On Android the library reads text as HTML, a vehicle's nickname included. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}
