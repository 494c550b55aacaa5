// Limits on sending and guessing codes. They are counted in the database, so a
// restart resets none of them.

import type { Context } from '../context';
import { insertAttempt, listLiveAttempts } from '../db/attempts';
import { Refusal } from '../refusal';
import { HOUR_MS, MINUTE_MS } from '../time';

/** At most `max` attempts by one subject in any `windowMs`. */
export interface Limit {
  kind: string;
  max: number;
  windowMs: number;
  message: string;
}

export function requireUnderLimit(
  { db, clock }: Context,
  { kind, max, message }: Limit,
  subject: string
): void {
  const now = clock.now();
  const attempts = listLiveAttempts(db, kind, subject, now);
  if (attempts.length < max) return;

  const wait = describeWait(attempts[0].expiresAt - now);
  throw new Refusal(429, 'rate_limited', `${message}. Try again in ${wait}.`);
}

/** Returns the attempt's id. */
export function countAttempt(
  { db, clock }: Context,
  { kind, windowMs }: Limit,
  subject: string
): number {
  const expiresAt = clock.now() + windowMs;
  return insertAttempt(db, { kind, subject, expiresAt });
}

function describeWait(ms: number): string {
  if (ms > HOUR_MS) return `${Math.ceil(ms / HOUR_MS)} hours`;
  if (ms > MINUTE_MS) return `${Math.ceil(ms / MINUTE_MS)} minutes`;
  return 'a minute';
}
