// For timers and listeners, where an uncaught error would end the process.

import type { Logger } from 'pino';

export function logFailure(
  logger: Logger,
  message: string,
  work: () => void
): void {
  try {
    work();
  } catch (error) {
    logger.error({ err: error }, message);
  }
}
