// The rule on a fake clock, with a phone that hears whatever a test says.

import { afterSwitchingOn } from '../../readiness';
import { createRule } from '../../rule';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const BESIDE = -55;
export const FAR = -85;

const STEP_MS = 100;

/** Two vehicles, `jay` and `kite`, locked an hour ago and just switched on. */
export function aScene() {
  const rule = createRule();
  let now = 24 * HOUR;
  const vehicles = { jay: aVehicle('jay'), kite: aVehicle('kite') };
  const update = () =>
    rule.update(
      Object.values(vehicles).map(({ facts }) => facts),
      now
    );

  function aVehicle(id) {
    const saved = afterSwitchingOn(now);
    return {
      facts: { id, role: 'owner', proximityUnlock: true, locked: true, saved },
      lock: { locked: true, relocked: false, at: now - HOUR },
    };
  }

  function lockOf(id) {
    const { at, ...lock } = vehicles[id].lock;
    return { ...lock, secondsSinceLock: Math.floor((now - at) / SECOND) };
  }

  function command(vehicleId, type, { tapped, succeeded }) {
    if (succeeded) scene.turn(vehicleId, { locked: type === 'lock' });
    rule.commandEnded({ vehicleId, type, tapped, succeeded }, now);
  }

  function hear(vehicleId, rssi) {
    if (!rule.hear({ vehicleId, rssi, lock: lockOf(vehicleId) }, now)) return;
    scene.attemptTimes.push(now);
    scene.whileConnecting();
    if (!scene.failing && rule.confirm(vehicleId, lockOf(vehicleId), now)) {
      command(vehicleId, 'unlock', { tapped: false, succeeded: true });
      scene.opened.push(vehicleId);
    }
    rule.attemptEnded(vehicleId, scene.failing, now);
  }

  const scene = {
    opened: [],
    attemptTimes: [],
    failing: false,
    whileConnecting() {},

    /** Each strength is a number, or a list to go round. Others are unheard. */
    listen(ms, strengths = {}) {
      for (let step = 0; step < ms / STEP_MS; step++) {
        now += STEP_MS;
        for (const id of Object.keys(vehicles)) {
          const round = [strengths[id]].flat();
          if (id in strengths) hear(id, round[step % round.length]);
          rule.listened(id, STEP_MS, now);
        }
      }
    },
    /** Time passes with the radio deaf. */
    sleep: ms => (now += ms),
    /** The lock turns, and only its module knows. */
    turn(id, { locked = true, relocked = false } = {}) {
      vehicles[id].lock = { locked, relocked, at: now };
    },
    tap: (id, type, { succeeded = true } = {}) =>
      command(id, type, { tapped: true, succeeded }),
    learn(id, facts) {
      vehicles[id].facts = { ...vehicles[id].facts, ...facts };
      update();
    },
    status: id => rule.report(now).find(each => each.vehicleId === id).status,
  };

  update();
  scene.sleep(SECOND);
  return scene;
}
