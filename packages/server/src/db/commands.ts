// The commands table. A command is open while it is pending or sent.

import type { Command, FinalCommandState } from '@kickstand/shared';
import type { Cursor } from '../paging';
import { toIso, toIsoOrNull } from '../time';
import type { Db, Stored } from './database';

export interface NewCommand extends Omit<
  Command,
  'userName' | 'createdAt' | 'finishedAt'
> {
  createdAt: number;
  finishedAt: number | null;
}

export interface Outcome {
  state: FinalCommandState;
  failReason: string | null;
}

type CommandRow = Stored<NewCommand> & Cursor & { userName: string };

const SELECT_COMMANDS = `
  SELECT commands.*, commands.createdAt AS at, displayName AS userName
  FROM commands JOIN users ON users.id = userId`;

export const toCommand = (row: CommandRow): Command => ({
  id: row.id,
  vehicleId: row.vehicleId,
  userId: row.userId,
  userName: row.userName,
  type: row.type,
  channel: row.channel,
  proximity: row.proximity === 1,
  state: row.state,
  failReason: row.failReason,
  createdAt: toIso(row.createdAt),
  finishedAt: toIsoOrNull(row.finishedAt),
});

/** False when it would be the vehicle's second open command. */
export function insertCommand(db: Db, command: NewCommand): boolean {
  const { changes } = db.run(
    `INSERT INTO commands (id, vehicleId, userId, type, channel, proximity,
                           state, failReason, createdAt, finishedAt)
     VALUES (:id, :vehicleId, :userId, :type, :channel, :proximity,
             :state, :failReason, :createdAt, :finishedAt)
     ON CONFLICT (vehicleId) WHERE state IN ('pending', 'sent') DO NOTHING`,
    { ...command, proximity: Number(command.proximity) }
  );
  return changes === 1;
}

export function findCommand(db: Db, id: string): Command | undefined {
  const row = db.get<CommandRow>(
    `${SELECT_COMMANDS} WHERE commands.id = ?`,
    id
  );
  return row && toCommand(row);
}

export function findOpenCommand(db: Db, deviceId: string): Command | undefined {
  const row = db.get<CommandRow>(
    `${SELECT_COMMANDS} JOIN vehicles ON vehicles.id = vehicleId
     WHERE deviceId = ? AND state IN ('pending', 'sent')`,
    deviceId
  );
  return row && toCommand(row);
}

export function listCommandRows(
  db: Db,
  vehicleId: string,
  cursor: Cursor,
  limit: number
): CommandRow[] {
  return db.all(
    `${SELECT_COMMANDS}
     WHERE vehicleId = :vehicleId AND (commands.createdAt, seq) < (:at, :seq)
     ORDER BY commands.createdAt DESC, seq DESC LIMIT :limit`,
    { vehicleId, ...cursor, limit }
  );
}

export function markCommandSent(db: Db, id: string): void {
  db.run(`UPDATE commands SET state = 'sent' WHERE id = ?`, id);
}

/** A command that has already ended stays as it is. */
export function finishCommand(
  db: Db,
  id: string,
  outcome: Outcome,
  at: number
): void {
  db.run(
    `UPDATE commands
     SET state = :state, failReason = :failReason, finishedAt = :at
     WHERE id = :id AND state IN ('pending', 'sent')`,
    { id, ...outcome, at }
  );
}

export function finishOpenCommands(db: Db, outcome: Outcome, at: number): void {
  db.run(
    `UPDATE commands
     SET state = :state, failReason = :failReason, finishedAt = :at
     WHERE state IN ('pending', 'sent')`,
    { ...outcome, at }
  );
}
