// Signing in with a one-time code.

import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, type SignedIn } from '@kickstand/shared';
import type { Context } from '../context';
import { deleteAttempt } from '../db/attempts';
import {
  deleteCode,
  findLiveCode,
  replaceCode,
  spendTry,
} from '../db/signInCodes';
import { Refusal } from '../refusal';
import { sendMessage } from '../senders/senders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { countAttempt, requireUnderLimit, type Limit } from './limits';
import { hashCode } from './secrets';
import { startSession } from './sessions';
import { findOrCreateUser } from './users';

const CODE_LIFE_MINUTES = 10;
const TRIES_PER_CODE = 5;

const CODES_SENT: Limit = {
  kind: 'codeSent',
  max: 5,
  windowMs: HOUR_MS,
  message: 'Too many codes requested',
};

const WRONG_CODES: Limit = {
  kind: 'wrongSignInCode',
  max: 20,
  windowMs: DAY_MS,
  message: 'Too many wrong codes',
};

export async function sendCode(ctx: Context, contact: string): Promise<void> {
  const { db, clock, logger, settings } = ctx;
  requireUnderLimit(ctx, WRONG_CODES, contact);
  requireUnderLimit(ctx, CODES_SENT, contact);

  // Counted before sending, so that requests made together cannot all pass.
  const attemptId = countAttempt(ctx, CODES_SENT, contact);
  const code = randomCode();
  try {
    await sendMessage(ctx, {
      to: contact,
      subject: 'Your Kickstand code',
      text: `Your Kickstand code is ${code}. It works for ${CODE_LIFE_MINUTES} minutes.`,
    });
  } catch (error) {
    deleteAttempt(db, attemptId);
    logger.warn({ err: error }, 'sign-in code not sent');
    throw new Refusal(
      503,
      'code_not_sent',
      'The code could not be sent. Try again in a moment.'
    );
  }

  replaceCode(db, {
    contact,
    codeHash: hashCode(settings.secretKey, contact, code),
    triesLeft: TRIES_PER_CODE,
    expiresAt: clock.now() + CODE_LIFE_MINUTES * MINUTE_MS,
  });
}

export function verifyCode(
  ctx: Context,
  contact: string,
  code: string
): SignedIn {
  const { db, clock, settings } = ctx;
  requireUnderLimit(ctx, WRONG_CODES, contact);

  const sent = findLiveCode(db, contact, clock.now());
  if (!sent) {
    throw new Refusal(
      422,
      'code_expired',
      'That code no longer works; ask for a new one'
    );
  }
  if (sent.codeHash !== hashCode(settings.secretKey, contact, code)) {
    db.transaction(() => {
      spendTry(db, contact);
      countAttempt(ctx, WRONG_CODES, contact);
    });
    throw new Refusal(422, 'code_mismatch', 'Code does not match');
  }

  return db.transaction(() => {
    deleteCode(db, contact);
    const user = findOrCreateUser(ctx, contact);
    return { token: startSession(ctx, user.id), user };
  });
}

function randomCode(): string {
  const number = randomInt(10 ** SIGN_IN_CODE_LENGTH);
  return String(number).padStart(SIGN_IN_CODE_LENGTH, '0');
}
