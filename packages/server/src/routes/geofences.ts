// A vehicle's geofences, for its owner only.

import {
  ALERT_ON_CHOICES,
  GEOFENCE_NAME_MAX_LENGTH,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
} from '@kickstand/shared';
import { Router, type Request } from 'express';
import { z } from 'zod';
import type { Context } from '../context';
import { parseInput, requiredName } from '../parseInput';
import { requireOwner } from '../services/access';
import {
  changeGeofence,
  createGeofence,
  guardSpot,
  listGeofences,
  removeGeofence,
} from '../services/geofences';

const timeOfDay = z.iso.time({ precision: -1, error: 'Use HH:mm' });

const activeHours = z
  .object({
    from: timeOfDay,
    to: timeOfDay,
    timeZone: z.string().refine(isTimeZone, 'Use a name such as Asia/Shanghai'),
  })
  .refine(({ from, to }) => from !== to, 'The start and the end must differ');

const fields = z.object({
  name: requiredName(GEOFENCE_NAME_MAX_LENGTH),
  centerLat: z.number().min(-90).max(90),
  centerLng: z.number().min(-180).max(180),
  radiusM: z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
  alertOn: z.enum(ALERT_ON_CHOICES),
  enabled: z.boolean(),
  onlyWhileLocked: z.boolean(),
  activeHours: activeHours.nullable(),
});

const changeBody = fields.partial();
const createBody = fields.extend({
  enabled: fields.shape.enabled.default(true),
  onlyWhileLocked: fields.shape.onlyWhileLocked.default(false),
  activeHours: fields.shape.activeHours.default(null),
});

export function geofenceRoutes(ctx: Context): Router {
  const router = Router();
  const ownVehicle = (req: Request<{ id: string }>) =>
    requireOwner(ctx, req.session.userId, req.params.id).vehicle;

  router.get('/vehicles/:id/geofences', (req, res) => {
    res.json(listGeofences(ctx, ownVehicle(req)));
  });

  router.post('/vehicles/:id/geofences', (req, res) => {
    const vehicle = ownVehicle(req);
    const input = parseInput(createBody, req.body);
    res.status(201).json(createGeofence(ctx, vehicle, input));
  });

  router.patch('/vehicles/:id/geofences/:fenceId', (req, res) => {
    const vehicle = ownVehicle(req);
    const changes = parseInput(changeBody, req.body);
    res.json(changeGeofence(ctx, vehicle, req.params.fenceId, changes));
  });

  router.delete('/vehicles/:id/geofences/:fenceId', (req, res) => {
    removeGeofence(ctx, ownVehicle(req), req.params.fenceId);
    res.status(204).end();
  });

  router.post('/vehicles/:id/guard-spot', (req, res) => {
    res.json(guardSpot(ctx, ownVehicle(req)));
  });

  return router;
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}
