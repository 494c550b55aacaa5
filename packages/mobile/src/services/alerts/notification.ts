// Turns an alert into a local notification, and a tapped one back again.

import {
  isTheftAlert,
  type AlertEvent,
  type AlertType,
} from '@kickstand/shared';
import { isSameDay } from 'date-fns/isSameDay';
import type { NotificationData } from '../../device/notifier';
import { i18n } from '../../i18n';
import { formatDayAndTime, formatTime } from '../../i18n/format';
import { serverNow, type Core } from '../core';
import { describeAlert } from './describe';

export function channelOf(type: AlertType) {
  return isTheftAlert(type) ? 'theft' : 'reminders';
}

/** Answers whether the person could be told. */
export async function showAlert(
  core: Core,
  alert: AlertEvent
): Promise<boolean> {
  const { notifier, permissions } = core.device;
  if ((await permissions.check('notifications')) !== 'granted') return false;

  const { id, type, vehicleName, at } = alert;
  const now = serverNow(core);
  await notifier.show({
    id,
    channel: channelOf(type),
    title: describeAlert(alert),
    body: i18n.t('alerts.notificationBody', {
      vehicle: vehicleName,
      time: isSameDay(at, now) ? formatTime(at) : formatDayAndTime(at, now),
      advice: i18n.t(`alerts.types.${type}.advice`),
    }),
    // The whole alert, so that a tap works from a cold start with no network.
    data: { alert: JSON.stringify(alert) },
  });
  return true;
}

/** Null for a notification that is about something else. */
export function alertIn(data: NotificationData): AlertEvent | null {
  return data.alert ? (JSON.parse(data.alert) as AlertEvent) : null;
}
