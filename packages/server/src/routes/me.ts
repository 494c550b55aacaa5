import { Router } from 'express';
import type { Context } from '../context';

export function meRoutes(_ctx: Context): Router {
  return Router();
}
