// Slows down a caller that sends far more requests than the app ever does.

import type { Request, RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { Refusal } from '../../refusal';
import { MINUTE_MS } from '../../time';

/** Callers are told apart by network address, unless `callerOf` is given. */
export function limitRequests(
  perMinute: number,
  callerOf?: (req: Request) => string
): RequestHandler {
  const message = 'Too many requests. Try again in a minute.';
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: perMinute,
    keyGenerator: callerOf,
    handler: (_req, _res, next) =>
      next(new Refusal(429, 'rate_limited', message)),
  });
}
