// Checks what a caller sent against a schema.

import { countCharacters } from '@kickstand/shared';
import { z } from 'zod';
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

/** A name that a person typed, tidied onto one line. It may be empty. */
export function optionalName(maxLength: number) {
  return z
    .string()
    .overwrite(text => text.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .refine(
      name => countCharacters(name) <= maxLength,
      `Use at most ${maxLength} characters`
    );
}

export function requiredName(maxLength: number) {
  return optionalName(maxLength).min(1, 'Enter a name');
}
