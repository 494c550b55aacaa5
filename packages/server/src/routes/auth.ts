// Signing in: the two calls that need no session.

import { cleanCode, SIGN_IN_CODE_LENGTH } from '@kickstand/shared';
import { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../context';
import { parseInput } from '../parseInput';
import { normaliseContact } from '../services/contacts';
import { sendCode, verifyCode } from '../services/signIn';
import { limitRequests } from './middleware/limitRequests';

// Generous, since a whole campus may share one address.
const REQUESTS_PER_MINUTE = 600;

const codeBody = z.object({ contact: z.string() });

const verifyBody = codeBody.extend({
  code: z
    .string()
    .overwrite(cleanCode)
    .length(SIGN_IN_CODE_LENGTH, `Use all ${SIGN_IN_CODE_LENGTH} digits`),
});

export function authRoutes(ctx: Context): Router {
  const router = Router();
  const limitByAddress = limitRequests(REQUESTS_PER_MINUTE);

  router.post('/auth/code', limitByAddress, async (req, res) => {
    const { contact } = parseInput(codeBody, req.body);
    await sendCode(ctx, normaliseContact(ctx, contact));
    res.status(202).json({});
  });

  router.post('/auth/verify', limitByAddress, (req, res) => {
    const { contact, code } = parseInput(verifyBody, req.body);
    res.json(verifyCode(ctx, normaliseContact(ctx, contact), code));
  });

  return router;
}
