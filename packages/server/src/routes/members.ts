// Sharing a vehicle, and each member's own place in it.

import { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../context';
import { listMembers, setProximityUnlock } from '../db/memberships';
import { parseInput } from '../parseInput';
import { requireMember, requireOwner } from '../services/access';
import { normaliseContact } from '../services/contacts';
import { addRider, removeRider, transferVehicle } from '../services/sharing';
import { getVehicle } from '../services/vehicles';

const shareBody = z.object({ contact: z.string() });
const transferBody = z.object({ userId: z.string() });
const membershipBody = z.object({ proximityUnlock: z.boolean() });

export function memberRoutes(ctx: Context): Router {
  const router = Router();

  router.get('/vehicles/:id/members', (req, res) => {
    const { vehicle } = requireOwner(ctx, req.session.userId, req.params.id);
    res.json(listMembers(ctx.db, vehicle.id));
  });

  router.post('/vehicles/:id/members', (req, res) => {
    const { vehicle } = requireOwner(ctx, req.session.userId, req.params.id);
    const { contact } = parseInput(shareBody, req.body);
    const rider = addRider(ctx, vehicle.id, normaliseContact(ctx, contact));
    res.status(201).json(rider);
  });

  router.delete('/vehicles/:id/members/:userId', (req, res) => {
    const { vehicle } = requireOwner(ctx, req.session.userId, req.params.id);
    removeRider(ctx, vehicle, req.params.userId);
    res.status(204).end();
  });

  router.post('/vehicles/:id/transfer', (req, res) => {
    const access = requireOwner(ctx, req.session.userId, req.params.id);
    transferVehicle(ctx, access, parseInput(transferBody, req.body).userId);
    res.status(204).end();
  });

  router.patch('/vehicles/:id/membership', (req, res) => {
    const { userId } = req.session;
    const { vehicle } = requireMember(ctx, userId, req.params.id);
    const { proximityUnlock } = parseInput(membershipBody, req.body);
    setProximityUnlock(ctx.db, vehicle.id, userId, proximityUnlock);
    res.json(getVehicle(ctx, userId, vehicle.id));
  });

  router.delete('/vehicles/:id/membership', (req, res) => {
    const { vehicle } = requireMember(ctx, req.session.userId, req.params.id);
    removeRider(ctx, vehicle, req.session.userId);
    res.status(204).end();
  });

  return router;
}
