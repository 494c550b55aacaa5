// Where modules post their status.

import express, { Router } from 'express';
import type { Context } from '../../context';
import { groupCommits } from '../../db/groupCommits';
import { Refusal } from '../../refusal';
import { moduleIdentifier } from '../moduleIdentifier';
import { ingest } from './ingest';
import { parseStatuses } from './parseStatuses';

export function statusRoutes(ctx: Context): Router {
  const identify = moduleIdentifier(ctx.db);
  const commit = groupCommits(ctx.db);

  return Router().post(
    '/gateway/status',
    (req, res, next) => {
      res.locals.deviceId = identify(req);
      next();
    },
    // A modem's HTTP stack may label the body as anything.
    express.json({ limit: '256kb', type: () => true }),
    async (req, res) => {
      const messages = parseStatuses(req.body);
      if (messages.some(({ deviceId }) => deviceId !== res.locals.deviceId)) {
        throw new Refusal(
          403,
          'wrong_device',
          'A module can report only its own deviceId'
        );
      }
      await commit(() => ingest(ctx, messages));
      res.status(204).end();
    }
  );
}
