// Taking a vehicle into ownership.

import { randomUUID } from 'node:crypto';
import type { Vehicle } from '@kickstand/shared';
import type { Context } from '../context';
import { insertMembership } from '../db/memberships';
import { findModuleByVin } from '../db/modules';
import { findVehicleByDevice, insertVehicle } from '../db/vehicles';
import { Refusal } from '../refusal';
import { hashCode } from './secrets';
import { getVehicle } from './vehicles';

export interface BindRequest {
  vin: string;
  code: string;
  nickname?: string;
}

export function bindVehicle(
  ctx: Context,
  userId: string,
  { vin, code, nickname }: BindRequest
): Vehicle {
  const { db, clock, settings } = ctx;
  const module = findModuleByVin(db, vin);
  // The code comes first, so an unknown VIN and a wrong code look the same.
  if (module?.bindingCodeHash !== hashCode(settings.secretKey, vin, code)) {
    throw new Refusal(422, 'code_mismatch', 'Code does not match');
  }
  if (findVehicleByDevice(db, module.deviceId)) {
    throw new Refusal(
      409,
      'already_bound',
      'Vehicle already bound; ask its owner to share'
    );
  }

  const id = randomUUID();
  const createdAt = clock.now();
  db.transaction(() => {
    insertVehicle(db, {
      id,
      deviceId: module.deviceId,
      nickname: nickname || module.model,
      createdAt,
    });
    insertMembership(db, { vehicleId: id, userId, role: 'owner', createdAt });
  });
  return getVehicle(ctx, userId, id);
}
