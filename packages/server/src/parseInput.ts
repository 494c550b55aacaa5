// Checks what a caller sent against a schema.

import type { z } from 'zod';
import { Refusal } from './refusal';

export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown
): Output {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;

  const [{ path, message }] = parsed.error.issues;
  const field = path.join('.') || 'body';
  throw new Refusal(400, 'invalid_input', `${field}: ${message}`);
}
