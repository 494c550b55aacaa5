// Which phones a person is notified on, and of what.

import { ALERT_TYPES, type NotificationSettings } from '@kickstand/shared';
import type { Context } from '../context';
import { isMuted, mute, unmute } from '../db/mutedAlertTypes';
import { savePushToken } from '../db/pushTokens';
import type { Session } from '../db/sessions';
import { hashToken } from './secrets';

export function registerPushToken(
  { db, clock, events }: Context,
  session: Session,
  { token, platform }: { token: string; platform: string }
): void {
  savePushToken(db, {
    sessionHash: session.tokenHash,
    tokenHash: hashToken(token),
    userId: session.userId,
    platform,
    updatedAt: clock.now(),
  });
  // The phone's socket may have got here first, and be waiting.
  events.emit('pushQueued', session.userId);
}

export function getNotificationSettings(
  { db }: Context,
  userId: string
): NotificationSettings {
  return Object.fromEntries(
    ALERT_TYPES.map(type => [type, !isMuted(db, userId, type)])
  ) as NotificationSettings;
}

export function changeNotificationSettings(
  ctx: Context,
  userId: string,
  changes: Partial<NotificationSettings>
): NotificationSettings {
  const { db } = ctx;
  db.transaction(() => {
    for (const type of ALERT_TYPES) {
      if (changes[type] === true) unmute(db, userId, type);
      if (changes[type] === false) mute(db, userId, type);
    }
  });
  return getNotificationSettings(ctx, userId);
}
