import { Router } from 'express';
import type { Context } from '../context';

export function geofenceRoutes(_ctx: Context): Router {
  return Router();
}
