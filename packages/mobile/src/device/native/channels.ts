// Android's notification channels, and the look that every notification shares.

import notifee, {
  AndroidImportance,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import { i18n } from '../../i18n';

const CHANNELS = {
  theft: { importance: AndroidImportance.HIGH, sound: 'default' },
  reminders: { importance: AndroidImportance.DEFAULT, sound: 'default' },
  unlocks: { importance: AndroidImportance.DEFAULT, badge: false },
  background: {
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
  },
};

/** Creates the channel if need be, and returns the options that post to it. */
export async function onChannel(
  id: keyof typeof CHANNELS
): Promise<NotificationAndroid> {
  const name = i18n.t(`system.channels.${id}`);
  await notifee.createChannel({ id, name, ...CHANNELS[id] });
  return { channelId: id, smallIcon: 'ic_notification' };
}
