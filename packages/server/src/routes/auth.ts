import { Router } from 'express';
import type { Context } from '../context';

export function authRoutes(_ctx: Context): Router {
  return Router();
}
