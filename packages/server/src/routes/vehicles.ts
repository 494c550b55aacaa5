// Binding, reading, changing and unbinding vehicles.

import { ALARM_SENSITIVITIES, NICKNAME_MAX_LENGTH } from '@kickstand/shared';
import { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../context';
import { optionalName, parseInput, requiredName } from '../parseInput';
import { requireMember, requireOwner } from '../services/access';
import { bindVehicle, unbindVehicle } from '../services/binding';
import { bindingCodeField, vinField } from '../services/bindingFields';
import { getPhoneKey } from '../services/keys';
import { changeVehicle, getVehicle, listVehicles } from '../services/vehicles';

const bindBody = z.object({
  vin: vinField,
  code: bindingCodeField,
  nickname: optionalName(NICKNAME_MAX_LENGTH).nullish(),
});

// Strict, so that a misspelt `lostMode` is not answered with a 200.
const changesBody = z
  .strictObject({
    nickname: requiredName(NICKNAME_MAX_LENGTH),
    alarmSensitivity: z.enum(ALARM_SENSITIVITIES),
    lostMode: z.boolean(),
  })
  .partial();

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

  router.patch('/vehicles/:id', (req, res) => {
    const { vehicle } = requireOwner(ctx, req.session.userId, req.params.id);
    changeVehicle(ctx, vehicle, parseInput(changesBody, req.body));
    res.json(getVehicle(ctx, req.session.userId, vehicle.id));
  });

  router.delete('/vehicles/:id', (req, res) => {
    const { vehicle } = requireOwner(ctx, req.session.userId, req.params.id);
    unbindVehicle(ctx, vehicle);
    res.status(204).end();
  });

  router.get('/vehicles/:id/key', (req, res) => {
    const access = requireMember(ctx, req.session.userId, req.params.id);
    res.json(getPhoneKey(ctx, access));
  });

  return router;
}
