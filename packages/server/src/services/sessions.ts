// Signed-in phones.

import { randomBytes } from 'node:crypto';
import type { Context } from '../context';
import { findLiveSession, insertSession, type Session } from '../db/sessions';
import { Refusal } from '../refusal';
import { DAY_MS } from '../time';
import { hashToken } from './secrets';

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

export function resumeSession({ db, clock }: Context, token: string): Session {
  const session = findLiveSession(db, hashToken(token), clock.now());
  if (!session) throw new Refusal(401, 'signed_out', 'Sign in to continue');
  return session;
}
