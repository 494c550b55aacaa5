// Sends by SMS or e-mail the theft alerts that no phone has shown, as happens
// when an iOS app is closed.

import type { Context } from '../context';
import { pauseFallback } from '../db/fallbackPauses';
import {
  listUnshownThefts,
  settleTheftsUpTo,
  type UnshownTheft,
} from '../db/pushes';
import { sendMessage, type Message } from '../senders/senders';
import { HOUR_MS, MINUTE_MS } from '../time';

const WAIT_FOR_PHONE_MS = MINUTE_MS;
const PAUSE_MS = 15 * MINUTE_MS;
const GIVE_UP_AFTER_MS = HOUR_MS;
const MESSAGES_PER_RUN = 50;

export function sendTheftFallbacks(ctx: Context): void {
  const now = ctx.clock.now();
  const thefts = listUnshownThefts(ctx.db, {
    queuedFrom: now - GIVE_UP_AFTER_MS,
    queuedTo: now - WAIT_FOR_PHONE_MS,
    now,
    limit: MESSAGES_PER_RUN,
  });
  for (const theft of thefts) {
    sendFallback(ctx, theft).catch((error: unknown) => {
      ctx.logger.warn({ err: error, alertId: theft.id }, 'fallback failed');
    });
  }
}

async function sendFallback(ctx: Context, theft: UnshownTheft): Promise<void> {
  const { db, clock } = ctx;
  // The pause comes first, so neither a slow sender nor a crash sends two.
  pauseFallback(db, theft, clock.now() + PAUSE_MS);
  try {
    await sendMessage(ctx, toMessage(theft));
  } catch (error) {
    // The wait doubles, since a message that timed out may still have gone.
    const waitMs = Math.min(clock.now() - theft.queuedAt, PAUSE_MS);
    pauseFallback(db, theft, clock.now() + waitMs);
    throw error;
  }
  settleTheftsUpTo(db, theft);
}

function toMessage(theft: UnshownTheft): Message {
  return {
    to: theft.contact,
    subject: 'Kickstand theft alert',
    text: `Kickstand: "${theft.vehicleName}" ${whatHappened(theft)}. Open the app to see where it is.`,
  };
}

function whatHappened({ type, fenceName }: UnshownTheft): string {
  if (type === 'fence_exit') return `left "${fenceName}"`;
  if (type === 'lost_moved') return 'moved while reported lost';
  return 'was shaken while locked';
}
