import { Router } from 'express';
import type { Context } from '../context';

export function campusRoutes(_ctx: Context): Router {
  return Router();
}
