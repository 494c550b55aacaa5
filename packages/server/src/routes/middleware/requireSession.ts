// Lets only signed-in phones through, and puts their session on the request.

import type { RequestHandler } from 'express';
import { bearerToken } from '../../bearerToken';
import type { Context } from '../../context';
import type { Session } from '../../db/sessions';
import { resumeSession } from '../../services/sessions';

declare module 'express-serve-static-core' {
  interface Request {
    session: Session;
  }
}

export function requireSession(ctx: Context): RequestHandler {
  return (req, _res, next) => {
    req.session = resumeSession(ctx, bearerToken(req));
    next();
  };
}
