// The alerts of a person's vehicles, with that person's read marks.

import type { AlertEvent, Page } from '@kickstand/shared';
import type { Context } from '../context';
import { findAlertSeq, listMemberAlerts, toAlertEvent } from '../db/alerts';
import { markRead } from '../db/unreadAlerts';
import { readPage, type Cursor } from '../paging';
import { Refusal } from '../refusal';

export function listAlerts(
  { db }: Context,
  userId: string,
  cursor: Cursor
): Page<AlertEvent> {
  return readPage(
    limit => listMemberAlerts(db, userId, cursor, limit),
    toAlertEvent
  );
}

export function readAlert(
  { db }: Context,
  userId: string,
  alertId: string
): void {
  const alertSeq = findAlertSeq(db, userId, alertId);
  if (!alertSeq) throw new Refusal(404, 'alert_not_found', 'Alert not found');
  markRead(db, userId, alertSeq);
}
