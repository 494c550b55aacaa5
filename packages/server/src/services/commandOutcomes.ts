// The ways in which a remote command ends.

import {
  COMMAND_TIMEOUT_MS,
  type Command,
  type CommandAnswer,
  type CommandType,
} from '@kickstand/shared';
import type { Context } from '../context';
import { findOpenCommand, finishCommand, type Outcome } from '../db/commands';
import { findRole } from '../db/memberships';
import { confirmLock } from '../db/statuses';
import { findVehicle } from '../db/vehicles';

export const REPORTED_LOST = 'Vehicle reported lost';
export const TIMED_OUT: Outcome = {
  state: 'timed_out',
  failReason: 'Command timed out',
};
const SUCCEEDED: Outcome = { state: 'succeeded', failReason: null };

function failed(failReason: string): Outcome {
  return { state: 'failed', failReason };
}

export function isBlockedAsLost(
  vehicle: { lostMode: boolean },
  type: CommandType
): boolean {
  return vehicle.lostMode && type === 'unlock';
}

/** How a pending command ends, if it may no longer be delivered. */
export function outcomeIfUndeliverable(
  { db, clock }: Context,
  { vehicleId, userId, type, createdAt }: Command
): Outcome | undefined {
  const vehicle = findVehicle(db, vehicleId);
  if (!vehicle || !findRole(db, vehicleId, userId)) {
    return failed('The sender no longer has this vehicle');
  }
  if (isBlockedAsLost(vehicle, type)) return failed(REPORTED_LOST);
  // On a busy server the deadline's timer can run late.
  const isOverdue = clock.now() - Date.parse(createdAt) >= COMMAND_TIMEOUT_MS;
  return isOverdue ? TIMED_OUT : undefined;
}

/** Only an answer to the command that this module is working on counts. */
export function applyAnswer(
  { db, clock }: Context,
  deviceId: string,
  { commandId, result, reason }: CommandAnswer
): void {
  const command = findOpenCommand(db, deviceId);
  if (command?.id !== commandId || command.state !== 'sent') return;

  const now = clock.now();
  if (result === 'error') {
    finishCommand(db, commandId, failed(reason || 'The vehicle refused'), now);
    return;
  }
  db.transaction(() => {
    finishCommand(db, commandId, SUCCEEDED, now);
    if (command.type === 'lock' || command.type === 'unlock') {
      confirmLock(db, deviceId, command.type === 'lock', now);
    }
  });
}
