// The HTTP API, in the order that a request meets it.

import { SERVER_TIME_HEADER } from '@kickstand/shared';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context';
import type { CommandLink } from './gateway/link/commandLink';
import { statusRoutes } from './gateway/status/statusRoutes';
import { Refusal } from './refusal';
import { alertRoutes } from './routes/alerts';
import { authRoutes } from './routes/auth';
import { campusRoutes } from './routes/campus';
import { commandRoutes } from './routes/commands';
import { geofenceRoutes } from './routes/geofences';
import { meRoutes } from './routes/me';
import { memberRoutes } from './routes/members';
import { answerError } from './routes/middleware/answerError';
import { requireSession } from './routes/middleware/requireSession';
import { notificationRoutes } from './routes/notifications';
import { tripRoutes } from './routes/trips';
import { vehicleRoutes } from './routes/vehicles';

export function buildApp(ctx: Context, link: CommandLink): Express {
  const app = express();
  app.set('trust proxy', ctx.settings.trustProxy ?? false);
  app.disable('etag');
  app.disable('x-powered-by');

  // Modules send most of the traffic, and need none of what follows.
  app.use(statusRoutes(ctx));

  app.use(helmet());
  app.use((_req, res, next) => {
    res.set('Cache-Control', 'no-store');
    res.set(SERVER_TIME_HEADER, String(ctx.clock.now()));
    next();
  });
  app.use(express.json({ limit: '16kb' }));

  app.get('/health', (_req, res) => res.json({ status: 'ok' }));
  app.use(authRoutes(ctx));

  app.use(
    requireSession(ctx),
    vehicleRoutes(ctx),
    commandRoutes(ctx, link),
    memberRoutes(ctx),
    geofenceRoutes(ctx),
    alertRoutes(ctx),
    notificationRoutes(ctx),
    tripRoutes(ctx),
    campusRoutes(ctx),
    meRoutes(ctx)
  );

  app.use(() => {
    throw new Refusal(404, 'not_found', 'No such endpoint');
  });
  app.use(answerError(ctx));
  return app;
}
