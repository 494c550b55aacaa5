// Where one vehicle stands with the rule, and whether that takes the radio.

import { hasLeft, pauseEnd } from './readiness';
import type { Track } from './track';

/** A passing state is shown this long, so that noise cannot make it flicker. */
const SHOWN_FOR_MS = 10_000;
/** By then an unlocked vehicle may have locked itself, out of earshot. */
const NEWS_LASTS_MS = 2 * 60_000;
const RECHECK_AFTER_MS = 60_000;

export type Phase =
  | 'off'
  | 'ownerOnly'
  | 'unlocking'
  | 'unlocked'
  | 'pausedByMe'
  | 'paused'
  | 'mustLeave'
  | 'retrying'
  | 'tie'
  | 'closer'
  | 'looking';

export interface Status {
  phase: Phase;
  pausedUntil: number | null;
  needsRadio: boolean;
}

/** The first that applies. */
export function phaseOf(track: Track, now: number): Phase {
  const { facts, readiness } = track;
  if (!facts.proximityUnlock) return 'off';
  if (facts.lostMode && facts.role !== 'owner') return 'ownerOnly';
  if (isUnlocked(track, now)) return 'unlocked';
  if (now < pauseEnd(readiness)) {
    return readiness.lockedBy === 'me' ? 'pausedByMe' : 'paused';
  }
  if (!hasLeft(readiness)) return 'mustLeave';
  if (track.unlocking) return 'unlocking';
  if (now < track.retryAt) return 'retrying';
  if (now - track.tiedAt < SHOWN_FOR_MS) return 'tie';
  return now - track.closeAt < SHOWN_FOR_MS ? 'closer' : 'looking';
}

/** Ready, with the phone close by: only the signal still decides. */
export function isApproach(phase?: Phase): boolean {
  return phase === 'closer' || phase === 'tie';
}

export function statusOf(track: Track, now: number): Status {
  const phase = phaseOf(track, now);
  switch (phase) {
    case 'off':
    case 'ownerOnly':
      return { phase, pausedUntil: null, needsRadio: false };
    case 'unlocked':
      return { phase, pausedUntil: null, needsRadio: isRecheckDue(track, now) };
    case 'pausedByMe':
    case 'paused':
      return {
        phase,
        pausedUntil: pauseEnd(track.readiness),
        needsRadio: !hasLeft(track.readiness),
      };
    default:
      return { phase, pausedUntil: null, needsRadio: true };
  }
}

/** With nothing recent to go by, it may be locked, so the phone listens. */
function isUnlocked(track: Track, now: number): boolean {
  const news = recentNews(track, now);
  return news ? !news.locked : track.facts.fresh && !track.facts.locked;
}

function isRecheckDue(track: Track, now: number): boolean {
  const news = recentNews(track, now);
  return news !== null && now - news.at >= RECHECK_AFTER_MS;
}

function recentNews({ news }: Track, now: number) {
  return news && now - news.at < NEWS_LASTS_MS ? news : null;
}
