// Checks the body of a status post: one message, or a batch of them.

import { MAX_STATUS_BATCH, type StatusMessage } from '@kickstand/shared';
import { z } from 'zod';
import { parseInput } from '../../parseInput';

const EARLIEST_TS = Date.UTC(2020, 0, 1);
const MAX_KM = 10_000_000;

const message = z.object({
  deviceId: z.string(),
  ts: z
    .int('Must be a whole number of epoch milliseconds')
    .min(EARLIEST_TS, 'Is before 2020: send epoch milliseconds, not seconds'),
  batteryPct: z.number().min(0).max(100),
  rangeKm: z.number().min(0).max(MAX_KM),
  odometerKm: z.number().min(0).max(MAX_KM),
  locked: z.boolean(),
  armed: z.boolean(),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
  speedKmh: z.number().nullish(),
  event: z.literal('vibration').nullish(),
});

const batch = z
  .array(z.unknown())
  .max(MAX_STATUS_BATCH, `Send at most ${MAX_STATUS_BATCH} statuses at once`)
  .pipe(z.array(message));

export function parseStatuses(body: unknown): StatusMessage[] {
  return Array.isArray(body)
    ? parseInput(batch, body)
    : [parseInput(message, body)];
}
