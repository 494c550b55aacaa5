// The alert list and its read marks.

import { Router } from 'express';
import type { Context } from '../context';
import { countUnread, markAllRead } from '../db/unreadAlerts';
import { pageQuery } from '../paging';
import { parseInput } from '../parseInput';
import { listAlerts, readAlert } from '../services/alerts';

export function alertRoutes(ctx: Context): Router {
  const router = Router();

  router.get('/alerts', (req, res) => {
    const { cursor } = parseInput(pageQuery, req.query);
    res.json(listAlerts(ctx, req.session.userId, cursor));
  });

  router.get('/alerts/unread', (req, res) => {
    res.json({ count: countUnread(ctx.db, req.session.userId) });
  });

  router.post('/alerts/read', (req, res) => {
    markAllRead(ctx.db, req.session.userId);
    res.sendStatus(204);
  });

  router.post('/alerts/:id/read', (req, res) => {
    readAlert(ctx, req.session.userId, req.params.id);
    res.sendStatus(204);
  });

  return router;
}
