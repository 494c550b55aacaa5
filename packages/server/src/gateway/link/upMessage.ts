// Reads what a module sends up its link.

import type { LinkUpMessage } from '@kickstand/shared';
import { z } from 'zod';

const MAX_REASON_LENGTH = 200;

/** A long reason is cut short, as refusing it would lose the outcome too. */
export const failReason = z
  .string()
  .trim()
  .transform(text => text.slice(0, MAX_REASON_LENGTH));

const upMessage = z.union([
  z.object({
    commandId: z.string(),
    result: z.enum(['ok', 'error']),
    reason: failReason.optional().catch(undefined),
  }),
  z.object({ settingsVersion: z.int() }),
]);

export function parseUpMessage(text: string): LinkUpMessage | undefined {
  try {
    return upMessage.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
