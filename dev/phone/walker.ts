// Moves a stand-in phone towards and away from vehicles.

import { every, type Cancel, type Clock } from '@kickstand/shared';
import { RANGE_M } from './signal';
import type { PhoneSwitches, Signal } from './switches';

const STEP_MS = 250;
const STEP_M = 0.35;
const APPROACH_M = 14;
const CLOSEST_M = 1;

/** A simulated module, a factory record or a vehicle from the API. */
interface Target {
  btMac: string;
}

export type Walker = ReturnType<typeof createWalker>;

export function createWalker(switches: PhoneSwitches, clock: Clock) {
  const walks = new Map<string, Cancel>();

  function setSignal({ btMac }: Target, signal?: Signal) {
    switches.set({ signals: { ...switches.get().signals, [btMac]: signal } });
  }

  function stand(target: Target, signal?: Signal) {
    walks.get(target.btMac)?.();
    setSignal(target, signal);
  }

  /** Along a straight line, on which the vehicle is passed at 0. */
  function walk(target: Target, fromM: number, toM: number) {
    let alongM = fromM;
    const signal = () => ({ distanceM: Math.hypot(alongM, CLOSEST_M) });
    stand(target, signal());
    const arrive = every(clock, STEP_MS, () => {
      alongM = Math.min(alongM + STEP_M, toM);
      if (alongM === toM) arrive();
      setSignal(target, signal());
    });
    walks.set(target.btMac, arrive);
  }

  return {
    standAt: (target: Target, distanceM: number) =>
      stand(target, { distanceM }),
    /** Every reading from now on is exactly this. */
    hearAt: (target: Target, rssi: number | null) => stand(target, { rssi }),
    /** Out of range at once. */
    leave: (target: Target) => stand(target),
    /** Arrives after 10 s, and stays. */
    walkUp: (target: Target) => walk(target, -APPROACH_M, 0),
    /** Passes after 10 s, and is out of range 22 s later. */
    walkPast: (target: Target) => walk(target, -APPROACH_M, RANGE_M),
    /** Out of range after 22 s. */
    walkAway: (target: Target) => walk(target, 0, RANGE_M),
    stopWalking: () => walks.forEach(cancel => cancel()),
  };
}
