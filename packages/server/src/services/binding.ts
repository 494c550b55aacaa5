// Taking a vehicle into ownership, and giving it up.

import { randomUUID } from 'node:crypto';
import { NICKNAME_MAX_LENGTH, type Vehicle } from '@kickstand/shared';
import type { Context } from '../context';
import { findRole, insertMembership } from '../db/memberships';
import { findModuleByVin, markUnbound, type Module } from '../db/modules';
import { forgetPosition } from '../db/statuses';
import {
  deleteVehicle,
  findVehicleByDevice,
  insertVehicle,
  type BoundVehicle,
} from '../db/vehicles';
import { Refusal } from '../refusal';
import { HOUR_MS } from '../time';
import { withNewKeys } from './keys';
import { countAttempt, requireUnderLimit, type Limit } from './limits';
import { hashCode } from './secrets';
import { getVehicle } from './vehicles';

const ACCOUNT_FAILURES: Limit = {
  kind: 'bindFailedByAccount',
  max: 10,
  windowMs: HOUR_MS,
  message: 'Too many wrong codes',
};

// More than one account may spend, so that nobody alone can shut the buyer out.
const VIN_FAILURES: Limit = {
  kind: 'bindFailedForVin',
  max: 20,
  windowMs: HOUR_MS,
  message: 'Too many wrong codes for this vehicle',
};

export interface BindRequest {
  vin: string;
  code: string;
  nickname?: string | null;
}

export function bindVehicle(
  ctx: Context,
  userId: string,
  request: BindRequest
): Vehicle {
  const { db, clock } = ctx;
  const { deviceId, model } = requireMatchingCode(ctx, userId, request);

  const bound = findVehicleByDevice(db, deviceId);
  if (bound && findRole(db, bound.id, userId) !== 'owner') {
    throw new Refusal(
      409,
      'already_bound',
      'Vehicle already bound; ask its owner to share'
    );
  }
  // The owner is asking again, as after an answer that never arrived.
  if (bound) return getVehicle(ctx, userId, bound.id);

  const id = randomUUID();
  const nickname = request.nickname || model.slice(0, NICKNAME_MAX_LENGTH);
  const createdAt = clock.now();
  db.transaction(() => {
    insertVehicle(db, { id, deviceId, nickname, createdAt });
    insertMembership(db, { vehicleId: id, userId, role: 'owner', createdAt });
  });
  return getVehicle(ctx, userId, id);
}

/** An unknown VIN and a wrong code look the same. */
function requireMatchingCode(
  ctx: Context,
  userId: string,
  { vin, code }: BindRequest
): Module {
  const { db, settings } = ctx;
  requireUnderLimit(ctx, ACCOUNT_FAILURES, userId);
  requireUnderLimit(ctx, VIN_FAILURES, vin);

  const module = findModuleByVin(db, vin);
  if (module?.bindingCodeHash !== hashCode(settings.secretKey, vin, code)) {
    db.transaction(() => {
      countAttempt(ctx, ACCOUNT_FAILURES, userId);
      countAttempt(ctx, VIN_FAILURES, vin);
    });
    throw new Refusal(422, 'code_mismatch', 'Code does not match');
  }
  return module;
}

export function unbindVehicle(
  ctx: Pick<Context, 'db' | 'clock' | 'events'>,
  vehicle: BoundVehicle
): void {
  // The binding code is printed on the module, where a thief can read it.
  if (vehicle.lostMode) {
    throw new Refusal(
      409,
      'vehicle_lost',
      'A vehicle reported lost cannot be unbound'
    );
  }
  withNewKeys(ctx, [vehicle], () => {
    deleteVehicle(ctx.db, vehicle.id);
    forgetPosition(ctx.db, vehicle.deviceId);
    markUnbound(ctx.db, vehicle.deviceId, ctx.clock.now());
  });
}
