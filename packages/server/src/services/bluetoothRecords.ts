// Bluetooth commands that a phone reports afterwards. They are history: none is
// relayed, and none sets the lock state.

import type { BluetoothRecord, Command, IsoTime } from '@kickstand/shared';
import type { Context } from '../context';
import { insertCommand } from '../db/commands';
import type { Access } from './access';
import { findFirstAttempt, getCommand } from './commands';
import { claimTrip } from './trips';

export function recordBluetoothCommand(
  ctx: Context,
  access: Access,
  record: BluetoothRecord
): Command {
  const firstAttempt = findFirstAttempt(ctx, access, record, 'bluetooth');
  if (firstAttempt) return firstAttempt;

  const { db, clock } = ctx;
  const createdAt = clampTime(record.createdAt, 0, clock.now());
  db.transaction(() => {
    insertCommand(db, {
      ...record,
      id: record.commandId,
      vehicleId: access.vehicle.id,
      userId: access.userId,
      channel: 'bluetooth',
      createdAt,
      finishedAt: clampTime(record.finishedAt, createdAt, clock.now()),
    });
    if (record.type === 'unlock') claimTrip(ctx, access, createdAt);
  });
  return getCommand(ctx, access.userId, record.commandId);
}

function clampTime(time: IsoTime, earliest: number, latest: number): number {
  return Math.min(Math.max(Date.parse(time), earliest), latest);
}
