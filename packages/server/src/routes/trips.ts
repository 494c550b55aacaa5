import { Router } from 'express';
import type { Context } from '../context';

export function tripRoutes(_ctx: Context): Router {
  return Router();
}
