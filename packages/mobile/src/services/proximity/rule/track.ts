// All that the rule knows of one vehicle, and how each event changes that.

import type { Vehicle } from '@kickstand/shared';
import type { LockState } from '@kickstand/shared/bluetooth';
import {
  addListening,
  AWAY_MS,
  AWAY_UNDER_DBM,
  presentAt,
  type Absence,
} from './absence';
import {
  afterHearing,
  afterOwnLock,
  MUST_LEAVE,
  mustLeaveAgain,
  type Readiness,
} from './readiness';
import { addReading, type Signal } from './signal';

const RETRY_AFTER_MS = [5000, 20_000, 60_000];

/** What the rest of the app knows of a vehicle. */
export interface Facts extends Pick<
  Vehicle,
  'id' | 'proximityUnlock' | 'locked' | 'lostMode' | 'role'
> {
  /** The server is keeping `locked` up to date. */
  fresh: boolean;
  /** A command is under way. */
  busy: boolean;
  /** Taken over at the start, and whenever it changes. */
  saved?: Readiness;
}

export interface Track {
  facts: Facts;
  readiness: Readiness;
  signal: Signal | null;
  absence: Absence;
  /** The latest word on the lock, by radio or otherwise. */
  news: { locked: boolean; at: number } | null;
  closeAt: number;
  tiedAt: number;
  unlocking: boolean;
  failures: number;
  retryAt: number;
}

export function newTrack(facts: Facts): Track {
  return {
    facts,
    readiness: facts.saved ?? MUST_LEAVE,
    signal: null,
    absence: presentAt(-Infinity),
    news: null,
    closeAt: -Infinity,
    tiedAt: -Infinity,
    unlocking: false,
    failures: 0,
    retryAt: -Infinity,
  };
}

export function noteFacts(track: Track, facts: Facts, now: number): void {
  const { locked, saved } = facts;
  if (locked !== track.facts.locked) track.news = { locked, at: now };
  if (saved && saved !== track.facts.saved) track.readiness = saved;
  track.facts = facts;
}

export function noteLock(track: Track, lock: LockState, now: number): void {
  track.news = { locked: lock.locked, at: now };
  track.readiness = afterHearing(track.readiness, lock, now);
}

export function noteOwnTurn(track: Track, locked: boolean, now: number): void {
  track.news = { locked, at: now };
  if (locked) track.readiness = afterOwnLock(now);
}

export function noteRssi(track: Track, rssi: number | null, now: number): void {
  track.signal = addReading(track.signal, rssi, now);
  if (track.signal && track.signal.level < AWAY_UNDER_DBM) return;

  // Heard with no strength at all, the vehicle may be right here too.
  track.absence = presentAt(now);
  if (track.signal) track.closeAt = now;
}

export function noteListening(track: Track, from: number, to: number): void {
  // A module stops advertising while this phone is connected to it.
  if (isEngaged(track)) return;

  track.absence = addListening(track.absence, from, to);
  if (track.absence.countedMs < AWAY_MS) return;
  track.readiness = { ...track.readiness, awayAt: to - AWAY_MS };
  track.failures = 0;
}

/** It gives up in the end, or a retry could open the vehicle hours later. */
export function noteFailure(track: Track, now: number): void {
  if (track.failures < RETRY_AFTER_MS.length) {
    track.retryAt = now + RETRY_AFTER_MS[track.failures];
    track.failures += 1;
  } else {
    track.readiness = mustLeaveAgain(track.readiness);
  }
}

export function isEngaged({ facts, unlocking }: Track): boolean {
  return facts.busy || unlocking;
}
