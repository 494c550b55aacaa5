// What the push stream does for one connected phone.

import type { PushMessage } from '@kickstand/shared';
import type { WebSocket } from 'ws';
import type { Context } from '../context';
import { findAlertSeq, toAlertEvent } from '../db/alerts';
import { listPushesAfter, settleShownPush } from '../db/pushes';
import { advancePushToken, findLivePushToken } from '../db/pushTokens';

export interface Phone {
  socket: WebSocket;
  /** Set by the phone's hello. */
  tokenHash?: string;
  /** Set once that token is found to belong to a session. */
  userId?: string;
  /** The last alert sent down this socket. */
  sentSeq: number;
}

export function send({ socket }: Phone, message: PushMessage): void {
  socket.send(JSON.stringify(message));
}

export function dismiss({ socket }: Phone): void {
  socket.close(4401, 'Say hello with a registered push token');
}

/** Sends what the phone has not had yet, or dismisses it if it is signed out. */
export function catchUp({ db, clock }: Context, phone: Phone): void {
  const token =
    phone.tokenHash && findLivePushToken(db, phone.tokenHash, clock.now());
  if (!token) {
    // One that was never known may yet register, until the deadline.
    if (phone.userId) dismiss(phone);
    return;
  }
  if (!phone.userId) send(phone, { type: 'heartbeat' });
  phone.userId = token.userId;

  const lastSeq = Math.max(phone.sentSeq, token.acknowledgedSeq);
  for (const row of listPushesAfter(db, token.userId, lastSeq)) {
    send(phone, { type: 'alert', alert: toAlertEvent(row) });
    phone.sentSeq = row.seq;
  }
}

export function acknowledge(
  { db }: Context,
  { tokenHash, userId }: Phone,
  { alertId, shown }: { alertId: string; shown: boolean }
): void {
  if (!tokenHash || !userId) return;
  const alertSeq = findAlertSeq(db, userId, alertId);
  if (!alertSeq) return;

  db.transaction(() => {
    advancePushToken(db, tokenHash, alertSeq);
    if (shown) settleShownPush(db, userId, alertSeq);
  });
}
