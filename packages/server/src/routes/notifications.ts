import { Router } from 'express';
import type { Context } from '../context';

export function notificationRoutes(_ctx: Context): Router {
  return Router();
}
