import type { Context } from '../context';

export function alertOffline(_ctx: Context): void {}
