// Sending a remote command, and reading what became of it.

import {
  isFinal,
  type Command,
  type CommandChannel,
  type CommandType,
  type Page,
} from '@kickstand/shared';
import type { Context } from '../context';
import {
  findCommand,
  insertCommand,
  listCommandRows,
  toCommand,
} from '../db/commands';
import { findRole } from '../db/memberships';
import type { CommandLink } from '../gateway/link/commandLink';
import { readPage, type Cursor } from '../paging';
import { Refusal } from '../refusal';
import { requireMember, type Access } from './access';
import { isBlockedAsLost, REPORTED_LOST } from './commandOutcomes';
import { getVehicle } from './vehicles';

interface CommandRequest {
  commandId: string;
  type: CommandType;
}

export function sendCommand(
  ctx: Context,
  link: CommandLink,
  access: Access,
  request: CommandRequest
): Command {
  const firstAttempt = findFirstAttempt(ctx, access, request, 'cloud');
  if (firstAttempt) return firstAttempt;

  const { commandId, type } = request;
  const vehicle = getVehicle(ctx, access.userId, access.vehicle.id);
  if (isBlockedAsLost(vehicle, type)) {
    throw new Refusal(403, 'vehicle_lost', REPORTED_LOST);
  }
  if (!vehicle.online) {
    throw new Refusal(
      409,
      'vehicle_offline',
      'Vehicle offline – showing last known state'
    );
  }

  const accepted = insertCommand(ctx.db, {
    id: commandId,
    vehicleId: vehicle.id,
    userId: access.userId,
    type,
    channel: 'cloud',
    proximity: false,
    state: 'pending',
    failReason: null,
    createdAt: ctx.clock.now(),
    finishedAt: null,
  });
  if (!accepted) {
    throw new Refusal(409, 'vehicle_busy', 'Another command is still running');
  }
  link.relay(vehicle.deviceId, commandId);
  return getCommand(ctx, access.userId, commandId);
}

/** The command that a retry repeats. Any other reuse of its id is refused. */
export function findFirstAttempt(
  { db }: Context,
  { userId, vehicle }: Access,
  { commandId, type }: CommandRequest,
  channel: CommandChannel
): Command | undefined {
  const command = findCommand(db, commandId);
  if (!command) return undefined;

  const isRetry =
    command.userId === userId &&
    command.vehicleId === vehicle.id &&
    command.type === type &&
    command.channel === channel;
  if (isRetry) return command;
  throw new Refusal(
    409,
    'command_id_taken',
    'That commandId belongs to a different command'
  );
}

export function getCommand(
  { db }: Context,
  userId: string,
  id: string
): Command {
  const command = findCommand(db, id);
  if (!command || !findRole(db, command.vehicleId, userId)) {
    throw new Refusal(404, 'command_not_found', 'Command not found');
  }
  return command;
}

export async function waitForCommand(
  ctx: Context,
  link: CommandLink,
  userId: string,
  id: string
): Promise<void> {
  const { state, vehicleId } = getCommand(ctx, userId, id);
  if (isFinal(state)) return;
  await link.whenIdle(requireMember(ctx, userId, vehicleId).vehicle.deviceId);
}

export function listCommands(
  { db }: Context,
  { vehicle }: Access,
  cursor: Cursor
): Page<Command> {
  return readPage(
    limit => listCommandRows(db, vehicle.id, cursor, limit),
    toCommand
  );
}
