// Lets only signed-in phones through, and puts their session on the request.

import type { RequestHandler } from 'express';
import { bearerToken } from '../../bearerToken';
import type { Context } from '../../context';
import type { Session } from '../../db/sessions';
import { resumeSession } from '../../services/sessions';
import { limitRequests } from './limitRequests';

const REQUESTS_PER_MINUTE = 600;

declare module 'express-serve-static-core' {
  interface Request {
    session: Session;
  }
}

export function requireSession(ctx: Context): RequestHandler {
  const limit = limitRequests(
    REQUESTS_PER_MINUTE,
    req => req.session.tokenHash
  );
  return (req, res, next) => {
    req.session = resumeSession(ctx, bearerToken(req));
    return limit(req, res, next);
  };
}
