// The signed-in person's profile, and signing out.

import { DISPLAY_NAME_MAX_LENGTH } from '@kickstand/shared';
import { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../context';
import { findUser, renameUser } from '../db/users';
import { parseInput, requiredName } from '../parseInput';
import { signOut, signOutOthers } from '../services/sessions';

const profileBody = z.object({
  displayName: requiredName(DISPLAY_NAME_MAX_LENGTH),
});

export function meRoutes(ctx: Context): Router {
  const router = Router();

  router.get('/me', (req, res) => {
    res.json(findUser(ctx.db, req.session.userId));
  });

  router.patch('/me', (req, res) => {
    const { displayName } = parseInput(profileBody, req.body);
    renameUser(ctx.db, req.session.userId, displayName);
    res.json(findUser(ctx.db, req.session.userId));
  });

  router.post('/auth/sign-out', (req, res) => {
    signOut(ctx, req.session);
    res.status(204).end();
  });

  router.post('/auth/sign-out-others', (req, res) => {
    signOutOthers(ctx, req.session);
    res.status(204).end();
  });

  return router;
}
