import { Router } from 'express';
import type { Context } from '../context';

export function alertRoutes(_ctx: Context): Router {
  return Router();
}
