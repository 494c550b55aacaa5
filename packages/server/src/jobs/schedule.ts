// What the server does by itself, and how often.

import { every, type Cancel } from '@kickstand/shared';
import type { Context } from '../context';
import { logFailure } from '../logFailure';
import { HOUR_MS, MINUTE_MS } from '../time';
import { alertOffline } from './alertOffline';
import { clearExpired } from './clearExpired';
import { sendTheftFallbacks } from './sendTheftFallbacks';

const JOBS = [
  { run: sendTheftFallbacks, intervalMs: 5000 },
  { run: alertOffline, intervalMs: MINUTE_MS },
  { run: clearExpired, intervalMs: HOUR_MS },
];

export function startJobs(ctx: Context): Cancel {
  const cancels = JOBS.map(({ run, intervalMs }) => {
    const logger = ctx.logger.child({ job: run.name });
    return every(ctx.clock, intervalMs, () =>
      logFailure(logger, 'job failed', () => run(ctx))
    );
  });
  return () => cancels.forEach(cancel => cancel());
}
