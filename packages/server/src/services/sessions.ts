// Signed-in phones.

import { randomBytes } from 'node:crypto';
import type { Context } from '../context';
import {
  deleteOtherSessions,
  deleteSession,
  extendSession,
  findLiveSession,
  insertSession,
  type Session,
} from '../db/sessions';
import { Refusal } from '../refusal';
import { DAY_MS } from '../time';
import { withNewKeys } from './keys';
import { hashToken } from './secrets';
import { listVehicles } from './vehicles';

const SESSION_LIFE_MS = 90 * DAY_MS;

export function startSession({ db, clock }: Context, userId: string): string {
  const token = randomBytes(32).toString('base64url');
  insertSession(db, {
    tokenHash: hashToken(token),
    userId,
    expiresAt: clock.now() + SESSION_LIFE_MS,
  });
  return token;
}

/** Use keeps a session alive, at the cost of one write a day. */
export function resumeSession({ db, clock }: Context, token: string): Session {
  const session = findLiveSession(db, hashToken(token), clock.now());
  if (!session) throw new Refusal(401, 'signed_out', 'Sign in to continue');

  const expiresAt = clock.now() + SESSION_LIFE_MS;
  if (expiresAt - session.expiresAt >= DAY_MS) {
    extendSession(db, session.tokenHash, expiresAt);
  }
  return session;
}

export function signOut({ db, events }: Context, session: Session): void {
  deleteSession(db, session);
  events.emit('sessionsEnded', session.userId);
}

/** For a lost phone, which also holds Bluetooth keys. */
export function signOutOthers(ctx: Context, session: Session): void {
  const vehicles = listVehicles(ctx, session.userId);
  withNewKeys(ctx, vehicles, () => deleteOtherSessions(ctx.db, session));
  ctx.events.emit('sessionsEnded', session.userId);
}
