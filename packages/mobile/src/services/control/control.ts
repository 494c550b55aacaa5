// Runs commands: one at a time for each vehicle, whichever the channel.

import type { LockState } from '@kickstand/shared/bluetooth';
import type { Connection } from '../../device/radio';
import {
  runDismissed,
  runEnded,
  runStarted,
  selectBusy,
  type Order,
  type Run,
} from '../../store/control';
import { withContact } from '../bluetooth/contact';
import type { Scanner } from '../bluetooth/scanner';
import { serverNow, type Core } from '../core';
import { requestPermission } from '../permissions';
import { refreshVehicles } from '../refresh';
import type { Outcome } from './outcome';
import { sendOverBluetooth } from './overBluetooth';
import { hearRemoteOutcome, sendRemotely } from './remote';

const SUCCESS_SHOWN_MS = 4000;

export interface WalkUp {
  vehicleId: string;
  /** One that is already open, which is then closed. Otherwise it scans. */
  connection?: Connection;
  /** Has the last word, given the lock state in the vehicle's challenge. */
  mayUnlock: (lock: LockState) => boolean;
}

export interface Control {
  tap: (order: Order) => Promise<void>;
  /** Null if it was withdrawn, by `mayUnlock` or in favour of a tap. */
  unlockOnWalkUp: (walkUp: WalkUp) => Promise<Outcome | null>;
  /** Finds out how the commands ended that were pending when the app closed. */
  resume: () => void;
}

export function createControl(core: Core, scanner: Scanner): Control {
  const { device, store } = core;
  /** Withdraws a vehicle's walk-up unlock, and waits until it has hung up. */
  const withdrawals = new Map<string, () => Promise<unknown>>();

  async function perform(
    order: Order,
    proximity: boolean,
    send: (run: Run) => Promise<Outcome>
  ) {
    const run: Run = {
      ...order,
      proximity,
      commandId: device.signer.randomUuid(),
      startedAt: serverNow(core),
      outcome: null,
    };
    store.dispatch(runStarted(run));
    return finish(run, await send(run));
  }

  function finish(run: Run, outcome: Outcome): Outcome {
    store.dispatch(runEnded({ ...run, outcome }));
    if (outcome.problem) {
      // The server may know better: a new key, lost mode, or the lock's state.
      void refreshVehicles(core);
    } else {
      device.clock.after(SUCCESS_SHOWN_MS, () =>
        store.dispatch(runDismissed(run))
      );
    }
    return outcome;
  }

  async function sendTapped(run: Run): Promise<Outcome> {
    const withdrawn = withdrawals.get(run.vehicleId)?.();
    if (run.channel === 'cloud') return sendRemotely(core, run);

    await withdrawn;
    const permission = await requestPermission(core, 'bluetooth');
    if (permission === 'denied') return { problem: 'permissionDenied' };
    if (permission === 'blocked') return { problem: 'permissionBlocked' };
    return withContact(core, scanner, { vehicleId: run.vehicleId }, contact =>
      sendOverBluetooth(core, run, contact)
    );
  }

  return {
    async tap(order) {
      if (selectBusy(store.getState(), order.vehicleId)) return;
      await perform(order, false, sendTapped);
    },

    async unlockOnWalkUp({ vehicleId, connection, mayUnlock }) {
      const withdrawal = new AbortController();
      const { signal } = withdrawal;
      if (selectBusy(store.getState(), vehicleId)) withdrawal.abort();

      // It becomes the vehicle's one command only at the moment of writing, so
      // until then the buttons stay live and a tap wins.
      const attempt = withContact(
        core,
        scanner,
        { vehicleId, connection, signal },
        async contact => {
          if (signal.aborted || !mayUnlock(contact.lock)) return null;
          const order: Order = {
            vehicleId,
            type: 'unlock',
            channel: 'bluetooth',
          };
          return perform(order, true, run =>
            sendOverBluetooth(core, run, contact)
          );
        }
      );
      withdrawals.set(vehicleId, () => {
        withdrawal.abort();
        return attempt;
      });

      const outcome = await attempt;
      withdrawals.delete(vehicleId);
      return signal.aborted ? null : outcome;
    },

    resume() {
      for (const run of Object.values(store.getState().control)) {
        if (run?.channel === 'bluetooth') finish(run, { problem: 'linkLost' });
        if (run?.channel === 'cloud') {
          void hearRemoteOutcome(core, run).then(outcome =>
            finish(run, outcome)
          );
        }
      }
    },
  };
}
