// Push registration and notification settings.

import { ALERT_TYPES } from '@kickstand/shared';
import { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../context';
import { parseInput } from '../parseInput';
import {
  changeNotificationSettings,
  getNotificationSettings,
  registerPushToken,
} from '../services/notifications';

const pushTokenBody = z.object({
  token: z.string().min(1),
  platform: z.enum(['android', 'ios']),
});

const settingsBody = z.partialRecord(z.enum(ALERT_TYPES), z.boolean());

export function notificationRoutes(ctx: Context): Router {
  const router = Router();

  router.post('/push-tokens', (req, res) => {
    registerPushToken(ctx, req.session, parseInput(pushTokenBody, req.body));
    res.sendStatus(204);
  });

  router.get('/me/notifications', (req, res) => {
    res.json(getNotificationSettings(ctx, req.session.userId));
  });

  router.patch('/me/notifications', (req, res) => {
    const changes = parseInput(settingsBody, req.body);
    res.json(changeNotificationSettings(ctx, req.session.userId, changes));
  });

  return router;
}
