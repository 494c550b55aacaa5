// The timer of each module's open command, and the callers who wait for its end.

import { COMMAND_TIMEOUT_MS, every, type Clock } from '@kickstand/shared';

interface Deadline {
  cancelTimer: () => void;
  waiters: (() => void)[];
}

export function createDeadlines(clock: Clock) {
  const byDevice = new Map<string, Deadline>();

  function set(deviceId: string, onOverdue: () => void): void {
    clear(deviceId);
    // It repeats until cleared, so a failed write leaves no vehicle busy.
    const cancelTimer = every(clock, COMMAND_TIMEOUT_MS, onOverdue);
    byDevice.set(deviceId, { cancelTimer, waiters: [] });
  }

  function clear(deviceId: string): void {
    const deadline = byDevice.get(deviceId);
    byDevice.delete(deviceId);
    deadline?.cancelTimer();
    deadline?.waiters.forEach(wake => wake());
  }

  function clearAll(): void {
    for (const deviceId of byDevice.keys()) clear(deviceId);
  }

  function whenCleared(deviceId: string): Promise<void> {
    const deadline = byDevice.get(deviceId);
    if (!deadline) return Promise.resolve();
    return new Promise(resolve => deadline.waiters.push(resolve));
  }

  return { set, clear, clearAll, whenCleared };
}
