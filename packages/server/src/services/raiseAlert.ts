// Records an alert for every member, and queues a push for those it concerns.

import { randomUUID } from 'node:crypto';
import { isTheftAlert, type AlertType, type LatLng } from '@kickstand/shared';
import type { Context } from '../context';
import { insertAlert } from '../db/alerts';
import type { Db } from '../db/database';
import { listMemberships } from '../db/memberships';
import { isMuted } from '../db/mutedAlertTypes';
import { insertPush } from '../db/pushes';
import { markUnreadForMembers } from '../db/unreadAlerts';
import { findVehicle } from '../db/vehicles';

export interface NewAlert {
  vehicleId: string;
  type: AlertType;
  at: number;
  position: LatLng | null;
  fenceName?: string;
  /** Gets the push in the owner's place, if still a member. */
  recipientId?: string;
}

/** May be called inside a larger transaction, and is undone with it. */
export function raiseAlert(
  { db, clock, events }: Context,
  alert: NewAlert
): void {
  const { vehicleId, type, at, position, fenceName } = alert;
  const userIds = recipientsOf(db, alert).filter(id => !isMuted(db, id, type));

  db.transaction(() => {
    const alertSeq = insertAlert(db, {
      id: randomUUID(),
      vehicleId,
      type,
      fenceName: fenceName ?? null,
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
      at,
    });
    markUnreadForMembers(db, vehicleId, alertSeq);
    for (const userId of userIds) {
      insertPush(db, {
        userId,
        alertSeq,
        queuedAt: clock.now(),
        needsFallback: isTheftAlert(type),
      });
    }
  });

  // Transactions are synchronous, so the caller's has ended by the time this
  // runs, and the stream reads only what was committed.
  queueMicrotask(() => {
    for (const userId of userIds) events.emit('pushQueued', userId);
  });
}

function recipientsOf(
  db: Db,
  { vehicleId, type, recipientId }: NewAlert
): string[] {
  const members = listMemberships(db, vehicleId).map(({ userId }) => userId);
  const [owner] = members;
  const moved = isTheftAlert(type) || type === 'fence_enter';

  if (type === 'lost_moved') return members;
  if (moved && findVehicle(db, vehicleId)?.lostMode) return members;
  return [members.find(userId => userId === recipientId) ?? owner];
}
