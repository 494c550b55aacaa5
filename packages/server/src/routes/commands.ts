import { Router } from 'express';
import type { Context } from '../context';
import type { CommandLink } from '../gateway/link/commandLink';

export function commandRoutes(_ctx: Context, _link: CommandLink): Router {
  return Router();
}
