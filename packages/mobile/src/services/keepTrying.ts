// For what the server must be told in the end, however long it is out of reach.

import { every, type Cancel } from '@kickstand/shared';
import { selectConnectionProblem } from '../store/connection';
import { cancelAll, watch, type Core } from './core';

const RETRY_INTERVAL_MS = 30_000;

type Attempt = () => Promise<void>;

/** Tries at once, whenever the server comes back, and at intervals. */
export function keepTrying(core: Core, attempt: Attempt): Cancel {
  return cancelAll(
    watch(core, selectConnectionProblem, problem => !problem && void attempt()),
    every(core.device.clock, RETRY_INTERVAL_MS, () => void attempt())
  );
}

/** A call joins the attempt under way, so that requests arrive in order. */
export function oneAtATime(attempt: Attempt): Attempt {
  let underWay: Promise<void> | null = null;
  return () => (underWay ??= attempt().finally(() => (underWay = null)));
}
