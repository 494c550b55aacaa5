// A vehicle and its module, played against the real gateway, with switches for
// what can happen to them.

import type {
  Cancel,
  Clock,
  CommandAnswer,
  CommandOrder,
  LatLng,
  ModuleSettings,
} from '@kickstand/shared';
import type { Campus } from '../../packages/server/src/campus/campus';
import type { FactoryModule } from '../../packages/server/src/services/modules';
import { createLink } from './link';
import { createLock } from './lock';
import { createPeripheral } from './peripheral';
import { createReporter } from './reporter';
import { startRide } from './ride';
import { farthestSpot } from './spots';
import { parkedAt, type ModuleState, type Readings } from './state';

export interface ModuleSetup {
  factory: FactoryModule;
  serverUrl: string;
  clock: Clock;
  campus: Campus;
  /** Unless these say otherwise, it stands locked in the campus's middle. */
  readings?: Partial<Readings>;
}

export type SimulatedModule = Awaited<ReturnType<typeof startSimulatedModule>>;

/** Resolves once it has reported and has acknowledged its settings. */
export async function startSimulatedModule(setup: ModuleSetup) {
  const { factory, clock, campus } = setup;
  const state = { ...parkedAt(campus.center), ...setup.readings };
  const reporter = createReporter(setup, state);
  const lock = createLock(state, clock, reporter.report);
  const link = createLink(setup, state, message =>
    'settings' in message ? adopt(message.settings) : answer(message)
  );
  let stopRide: Cancel | undefined;

  function adopt(settings: ModuleSettings) {
    const keyEpoch = Math.max(settings.keyEpoch, state.settings.keyEpoch);
    const hasNewInterval =
      settings.reportIntervalS !== state.settings.reportIntervalS;
    state.settings = { ...settings, keyEpoch };
    if (hasNewInterval) reporter.report();
    return { settingsVersion: settings.version };
  }

  function answer({ commandId, type }: CommandOrder): CommandAnswer | null {
    if (state.answering === 'silent') return null;
    if (state.answering === 'error') {
      return { commandId, result: 'error', reason: 'Vehicle reported a fault' };
    }
    return lock.obey(type) === 'ok'
      ? { commandId, result: 'ok' }
      : { commandId, result: 'error', reason: 'Vehicle is moving' };
  }

  /** Resolves once the module and the gateway have heard each other out. */
  async function settled() {
    await reporter.flush();
    // One trip brings settings down, and the next their acknowledgement up.
    await link.roundTrip();
    await link.roundTrip();
  }

  function post(readings: Partial<Readings>, event?: 'vibration') {
    Object.assign(state, readings);
    reporter.report(event);
    return settled();
  }

  await post({});

  // Each switch resolves as `settled` does.
  return {
    ...createPeripheral(factory, state, lock),
    factory,
    state,
    settled,
    setAnswering: (answering: ModuleState['answering']) => {
      state.answering = answering;
      return settled();
    },
    /** Without a signal it keeps its statuses, and Bluetooth still works. */
    setSignal: (hasSignal: boolean) => {
      state.hasSignal = hasSignal;
      if (!hasSignal) link.close();
      return settled();
    },
    /** Riding off unlocks it with its own key. Stopping does not lock it. */
    setRiding: (riding: boolean) => {
      stopRide?.();
      if (!riding) return post({});
      lock.turnByHand(false);
      stopRide = startRide(setup, state, reporter.report);
      return settled();
    },
    lockByHand: () => {
      stopRide?.();
      lock.turnByHand(true);
      return settled();
    },
    setBattery: (batteryPct: number) => post({ batteryPct }),
    postPosition: (position: LatLng) => post({ position }),
    shake: () => post({}, 'vibration'),
    carryAway: () =>
      post({ position: farthestSpot(campus, state.position) }, 'vibration'),
    stop: () => {
      state.hasSignal = false;
      stopRide?.();
      lock.stop();
      link.close();
      return reporter.stop();
    },
  };
}
