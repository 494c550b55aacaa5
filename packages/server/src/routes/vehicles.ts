// Binding, reading and changing vehicles.

import { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../context';
import { parseInput } from '../parseInput';
import { bindVehicle } from '../services/binding';
import { getVehicle, listVehicles } from '../services/vehicles';

const bindBody = z.object({
  vin: z.string(),
  code: z.string(),
  nickname: z.string().optional(),
});

export function vehicleRoutes(ctx: Context): Router {
  const router = Router();

  router.post('/vehicles/bind', (req, res) => {
    const request = parseInput(bindBody, req.body);
    res.status(201).json(bindVehicle(ctx, req.session.userId, request));
  });

  router.get('/vehicles', (req, res) => {
    res.json(listVehicles(ctx, req.session.userId));
  });

  router.get('/vehicles/:id', (req, res) => {
    res.json(getVehicle(ctx, req.session.userId, req.params.id));
  });

  return router;
}
