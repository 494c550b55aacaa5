import { Router } from 'express';
import type { Context } from '../../context';

export function statusRoutes(_ctx: Context): Router {
  return Router();
}
