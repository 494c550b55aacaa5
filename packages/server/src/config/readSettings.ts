// Reads settings, and words each problem as a line that names its setting.

import type { z } from 'zod';

/** A setting left empty counts as not set. No value is repeated in an error. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  env: NodeJS.ProcessEnv
): Settings {
  const entries = Object.entries(env).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const parsed = schema.safeParse(Object.fromEntries(entries));
  if (parsed.success) return parsed.data;

  const lines = parsed.error.issues.map(
    ({ path, message }) => `${path.join('.')}: ${message}`
  );
  throw new Error(lines.join('\n'));
}

/** For a setting that can only be checked by using it. */
export async function trySetting<Result>(
  name: string,
  use: () => Result | Promise<Result>
): Promise<Result> {
  try {
    return await use();
  } catch (error) {
    throw new Error(`${name}: ${(error as Error).message}`, { cause: error });
  }
}
