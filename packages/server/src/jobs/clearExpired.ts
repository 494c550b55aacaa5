import type { Context } from '../context';

export function clearExpired(_ctx: Context): void {}
