// What is known of a module once a new message is laid over its last state.

import { positionOf, type StatusMessage } from '@kickstand/shared';
import type { Status } from '../../db/statuses';

/** How far behind ours a healthy module's clock may run. */
const CLOCK_LAG_MS = 10_000;

export function nextStatus(
  previous: Status | undefined,
  message: StatusMessage,
  at: number
): Status {
  const fix = positionOf(message);
  return {
    deviceId: message.deviceId,
    statusAt: at,
    lastTs: message.ts,
    highestTs: Math.max(message.ts, previous?.highestTs ?? 0),
    batteryPct: Math.round(message.batteryPct),
    rangeKm: message.rangeKm,
    odometerKm: message.odometerKm,
    lat: fix?.lat ?? previous?.lat ?? null,
    lng: fix?.lng ?? previous?.lng ?? null,
    positionAt: fix ? at : (previous?.positionAt ?? null),
    ...nextLock(previous, message, at),
  };
}

function nextLock(
  previous: Status | undefined,
  { locked, armed }: StatusMessage,
  at: number
) {
  if (!previous) {
    return { locked, armed, lockChangedAt: null, lockConfirmedAt: null };
  }

  const agrees = locked === previous.locked;
  const beforeCommandMs = (previous.lockConfirmedAt ?? at) - at;
  // A lagging clock dates the report of a command before the command. Once that
  // report is in, whatever follows it is newer than the command too.
  const predatesCommand = beforeCommandMs > (agrees ? CLOCK_LAG_MS : 0);
  if (predatesCommand) {
    const { locked, armed, lockChangedAt, lockConfirmedAt } = previous;
    return { locked, armed, lockChangedAt, lockConfirmedAt };
  }

  const lockChangedAt = agrees ? previous.lockChangedAt : at;
  return { locked, armed, lockChangedAt, lockConfirmedAt: null };
}
