// The caller's own trips, and their totals.

import { Router } from 'express';
import type { Context } from '../context';
import { pageQuery } from '../paging';
import { parseInput } from '../parseInput';
import { listTrips, totalTrips } from '../services/trips';

export function tripRoutes(ctx: Context): Router {
  const router = Router();

  router.get('/trips', (req, res) => {
    const { cursor } = parseInput(pageQuery, req.query);
    res.json(listTrips(ctx, req.session.userId, cursor));
  });

  router.get('/trips/totals', (req, res) => {
    res.json(totalTrips(ctx, req.session.userId));
  });

  return router;
}
