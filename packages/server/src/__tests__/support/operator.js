// Runs an operator's command on the database of a running test server.

import { vi } from 'vitest';

/** Resolves with what the command printed. */
export async function runCommand(server, command, args, settings) {
  const env = {
    DATABASE_FILE: server.databaseFile,
    SECRET_KEY: server.ctx.settings.secretKey.toString('hex'),
    ...settings,
  };
  for (const [name, value] of Object.entries(env)) vi.stubEnv(name, value);
  const log = vi.spyOn(console, 'log').mockReturnValue();
  try {
    await command.parseAsync(args, { from: 'user' });
    return log.mock.calls.join('\n');
  } finally {
    log.mockRestore();
    vi.unstubAllEnvs();
  }
}
