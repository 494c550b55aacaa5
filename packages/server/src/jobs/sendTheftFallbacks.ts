import type { Context } from '../context';

export function sendTheftFallbacks(_ctx: Context): void {}
