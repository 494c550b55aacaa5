// What the server does by itself, and how often.

import { every, type Cancel } from '@kickstand/shared';
import type { Context } from '../context';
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
  const cancels = JOBS.map(({ run, intervalMs }) =>
    every(ctx.clock, intervalMs, () => {
      try {
        run(ctx);
      } catch (error) {
        ctx.logger.error({ err: error, job: run.name }, 'job failed');
      }
    })
  );
  return () => cancels.forEach(cancel => cancel());
}
