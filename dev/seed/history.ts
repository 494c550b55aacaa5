// A vehicle's past, told to the real ingest as back-dated statuses, so that its
// trips and alerts are the ones that the server's own rules make.

import { randomUUID } from 'node:crypto';
import type { LatLng } from '@kickstand/shared';
import type { Context } from '../../packages/server/src/context';
import { ingest } from '../../packages/server/src/gateway/status/ingest';
import type { Access } from '../../packages/server/src/services/access';
import { recordBluetoothCommand } from '../../packages/server/src/services/bluetoothRecords';
import { toIso } from '../../packages/server/src/time';
import { travel } from '../vehicle/ride';
import { parkedAt, toStatus, type Readings } from '../vehicle/state';

export function backdated(ctx: Context, at: number): Context {
  return { ...ctx, clock: { ...ctx.clock, now: () => at } };
}

export function startHistory(
  ctx: Context,
  deviceId: string,
  atFirst: Partial<Readings>
) {
  const readings: Readings = { ...parkedAt(ctx.campus.center), ...atFirst };

  function report(at: number, event?: 'vibration') {
    const status = { ...toStatus(deviceId, at, readings), event };
    ingest(backdated(ctx, at), [status]);
  }

  function command(by: Access, type: 'lock' | 'unlock', at: number) {
    recordBluetoothCommand(backdated(ctx, at), by, {
      commandId: randomUUID(),
      type,
      proximity: false,
      state: 'succeeded',
      failReason: null,
      createdAt: toIso(at),
      finishedAt: toIso(at),
    });
    readings.locked = type === 'lock';
    report(at);
  }

  function ride(by: Access, startAt: number, stops: LatLng[], kmh: number) {
    let at = startAt;
    command(by, 'unlock', at);
    for (const stop of stops) {
      const metres = ctx.campus.findWalk(readings.position, stop)?.lengthM ?? 0;
      travel(readings, stop, metres);
      at += Math.round((metres * 3600) / kmh);
    }
    command(by, 'lock', at);
  }

  /** Moves it while it is locked. */
  function carry(at: number, to: LatLng) {
    readings.position = to;
    report(at);
  }

  return { readings, report, ride, carry };
}
