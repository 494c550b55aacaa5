// Decides when a vehicle opens by itself: readings and events in, decisions
// out. It holds no radio or timer, and is told the time with each call.

import type { CommandType } from '@kickstand/shared';
import type { LockState } from '@kickstand/shared/bluetooth';
import { findNearest, type Nearest } from './nearest';
import { mustLeaveAgain } from './readiness';
import { isNearFor, levelAt, STAY_MS } from './signal';
import { isApproach, phaseOf, statusOf } from './status';
import {
  isEngaged,
  newTrack,
  noteFacts,
  noteFailure,
  noteListening,
  noteLock,
  noteOwnTurn,
  noteRssi,
  type Facts,
  type Track,
} from './track';

interface Reading {
  vehicleId: string;
  rssi: number | null;
  lock: LockState;
}

interface EndedCommand {
  vehicleId: string;
  type: CommandType;
  tapped: boolean;
  succeeded: boolean;
}

export type Rule = ReturnType<typeof createRule>;

export function createRule() {
  let tracks: Track[] = [];
  let nearest: Nearest | null = null;

  const trackOf = (id: string) => tracks.find(({ facts }) => facts.id === id);

  /** Takes all the person's vehicles: one switched off is still a neighbour. */
  function update(vehicles: Facts[], now: number) {
    tracks = vehicles.map(facts => {
      const track = trackOf(facts.id) ?? newTrack(facts);
      noteFacts(track, facts, now);
      return track;
    });
    // A tap starts the three seconds again.
    if (tracks.some(isEngaged)) nearest = null;
  }

  /** True means unlock this vehicle now, and then call `attemptEnded`. */
  function hear({ vehicleId, rssi, lock }: Reading, now: number): boolean {
    const track = trackOf(vehicleId);
    if (!track) return false;
    noteLock(track, lock, now);
    noteRssi(track, rssi, now);
    if (tracks.some(isEngaged)) return false;

    const levels = tracks.map(({ facts, signal }) => ({
      vehicleId: facts.id,
      level: levelAt(signal, now),
    }));
    nearest = findNearest(nearest, levels, now);
    if (isNearFor(track.signal, STAY_MS)) judgeStay(track, now);
    return track.unlocking;
  }

  function judgeStay(track: Track, now: number) {
    if (!nearest) track.tiedAt = now;
    if (!nearest || now - nearest.since < STAY_MS) return;

    if (nearest.vehicleId === track.facts.id) {
      track.unlocking = isApproach(phaseOf(track, now));
    } else {
      track.readiness = mustLeaveAgain(track.readiness);
    }
  }

  /** For all this time, the radio would have heard the vehicle in range. */
  function listened(vehicleId: string, forMs: number, now: number) {
    const track = trackOf(vehicleId);
    if (track) noteListening(track, now - forMs, now);
  }

  /** The last word before signing. Connecting may have taken seconds. */
  function confirm(vehicleId: string, lock: LockState, now: number): boolean {
    const track = trackOf(vehicleId);
    if (!track || tracks.some(({ facts }) => facts.busy)) return false;
    noteLock(track, lock, now);
    return phaseOf(track, now) === 'unlocking' && isNearFor(track.signal, 0);
  }

  function attemptEnded(vehicleId: string, failed: boolean, now: number) {
    const track = trackOf(vehicleId);
    if (!track) return;
    track.unlocking = false;
    nearest = null;
    if (failed) noteFailure(track, now);
  }

  function commandEnded(command: EndedCommand, now: number) {
    const { vehicleId, type, tapped, succeeded } = command;
    const track = trackOf(vehicleId);
    const turnsLock = type === 'lock' || type === 'unlock';
    if (!track || !turnsLock || !(tapped || succeeded)) return;

    // The person has chosen a vehicle, so its neighbours wait too.
    for (const each of tracks) {
      if (each === track || levelAt(each.signal, now) !== null) {
        each.readiness = mustLeaveAgain(each.readiness);
      }
    }
    if (succeeded) noteOwnTurn(track, type === 'lock', now);
  }

  /** Some vehicle opens in a few seconds if the readings stay as they are. */
  function isCountingDown(now: number): boolean {
    return tracks.some(
      track => isApproach(phaseOf(track, now)) && isNearFor(track.signal, 0)
    );
  }

  function report(now: number) {
    return tracks.map(track => ({
      vehicleId: track.facts.id,
      status: statusOf(track, now),
      readiness: track.readiness,
    }));
  }

  return {
    update,
    hear,
    listened,
    confirm,
    attemptEnded,
    commandEnded,
    isCountingDown,
    report,
  };
}
