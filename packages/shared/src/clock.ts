// Time, as something that entry points hand in.

export type Cancel = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  now: () => number;
  after: (delayMs: number, task: () => void) => Cancel;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Runs `task` after each interval, until cancelled. */
export function every(
  clock: Clock,
  intervalMs: number,
  task: () => void
): Cancel {
  let cancel = clock.after(intervalMs, tick);
  function tick() {
    cancel = clock.after(intervalMs, tick);
    task();
  }
  return () => cancel();
}
