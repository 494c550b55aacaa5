// Reads a message from a phone.

import type { PushReply } from '@kickstand/shared';
import { z } from 'zod';

const reply = z.discriminatedUnion('type', [
  // The token is the stream's secret, so one that can be guessed opens nothing.
  z.object({ type: z.literal('hello'), token: z.string().min(32) }),
  z.object({ type: z.literal('ack'), alertId: z.string(), shown: z.boolean() }),
]);

export function parseReply(data: Buffer): PushReply | undefined {
  try {
    return reply.parse(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}
