import { Router } from 'express';
import type { Context } from '../context';

export function memberRoutes(_ctx: Context): Router {
  return Router();
}
