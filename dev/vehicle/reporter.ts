// Posts the module's statuses in order, and keeps those that it cannot send.

import {
  MAX_STATUS_BATCH,
  type Cancel,
  type StatusMessage,
} from '@kickstand/shared';
import type { ModuleSetup } from './simulatedModule';
import { toStatus, type ModuleState } from './state';

const RETRY_MS = 2000;

export function createReporter(
  { factory, serverUrl, clock }: ModuleSetup,
  state: ModuleState
) {
  const unsent: StatusMessage[] = [];
  let lastTs = clock.now();
  let sending = Promise.resolve();
  let cancelNextReport: Cancel | undefined;
  let cancelRetry: Cancel | undefined;

  function report(event?: 'vibration') {
    // The gateway drops a repeated `ts`, and a test's clock stands still.
    lastTs = Math.max(clock.now(), lastTs + 1);
    unsent.push({ ...toStatus(factory.deviceId, lastTs, state), event });
    cancelNextReport?.();
    const intervalMs = state.settings.reportIntervalS * 1000;
    cancelNextReport = clock.after(intervalMs, () => report());
    void flush();
  }

  function flush(): Promise<void> {
    sending = sending.then(sendAll);
    return sending;
  }

  async function sendAll() {
    while (state.hasSignal && unsent.length > 0) {
      const batch = unsent.slice(0, MAX_STATUS_BATCH);
      if (!(await deliver(batch))) {
        cancelRetry?.();
        cancelRetry = clock.after(RETRY_MS, () => void flush());
        return;
      }
      unsent.splice(0, batch.length);
    }
  }

  /** False if it is worth sending again. */
  async function deliver(batch: StatusMessage[]): Promise<boolean> {
    try {
      const response = await fetch(`${serverUrl}/gateway/status`, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${factory.deviceToken}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify(batch),
      });
      if (!response.ok) console.warn('Status refused:', await response.text());
      return response.status < 500 && response.status !== 429;
    } catch {
      return false;
    }
  }

  async function stop() {
    cancelNextReport?.();
    await sending;
    cancelRetry?.();
  }

  return { report, flush, stop };
}
