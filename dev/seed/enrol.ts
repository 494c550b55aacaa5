// Creates an owner with two vehicles and a fence, a shared rider, a new account
// and a module that nobody has bound.

import type { Context } from '../../packages/server/src/context';
import { renameUser } from '../../packages/server/src/db/users';
import {
  requireMember,
  type Access,
} from '../../packages/server/src/services/access';
import { bindVehicle } from '../../packages/server/src/services/binding';
import { createGeofence } from '../../packages/server/src/services/geofences';
import {
  registerModule,
  type FactoryModule,
} from '../../packages/server/src/services/modules';
import { addRider } from '../../packages/server/src/services/sharing';
import { findOrCreateUser } from '../../packages/server/src/services/users';
import { HOUR_MS } from '../../packages/server/src/time';
import { LOGINS, MODULES } from './cast';
import { backdated } from './history';

export function enrol(ctx: Context) {
  for (const module of Object.values(MODULES)) {
    registerModule(ctx.db, ctx.settings.secretKey, module);
  }
  const ownerId = addPerson(ctx, LOGINS.owner, 'Owner');
  const riderId = addPerson(ctx, LOGINS.rider, 'Roommate');
  addPerson(ctx, LOGINS.newcomer, 'Newcomer');

  const owner = bind(ctx, ownerId, MODULES.shared, 'Blue Comet');
  const later = backdated(ctx, ctx.clock.now() + HOUR_MS);
  const spareOwner = bind(later, ownerId, MODULES.spare, 'Grocery Mule');
  addRider(ctx, owner.vehicle.id, LOGINS.rider);
  createGeofence(ctx, owner.vehicle, {
    name: 'Home rack',
    centerLat: ctx.campus.center.lat,
    centerLng: ctx.campus.center.lng,
    radiusM: 200,
    alertOn: 'exit',
    enabled: true,
    onlyWhileLocked: true,
    activeHours: null,
  });

  const rider = requireMember(ctx, riderId, owner.vehicle.id);
  return { owner, rider, spareOwner };
}

function addPerson(ctx: Context, contact: string, name: string): string {
  const { id } = findOrCreateUser(ctx, contact);
  renameUser(ctx.db, id, name);
  return id;
}

function bind(
  ctx: Context,
  userId: string,
  { vin, bindingCode }: FactoryModule,
  nickname: string
): Access {
  const { id } = bindVehicle(ctx, userId, { vin, code: bindingCode, nickname });
  return requireMember(ctx, userId, id);
}
