// People, modules and vehicles for a test server.

import { randomBytes } from 'node:crypto';
import { insertMembership } from '../../db/memberships';
import { bindVehicle } from '../../services/binding';
import { registerModule } from '../../services/modules';
import { startSession } from '../../services/sessions';
import { findOrCreateUser } from '../../services/users';
import { httpClient } from './httpClient';
import { sampleCampus } from './testServer';

/** Where vehicles stand unless a test says otherwise. */
export const RACK = sampleCampus.center;

let serial = 0;

/** A signed-in person, who can `get`, `post` and so on. */
export function aUser(server, contact = `rider${++serial}@example.edu`) {
  const user = findOrCreateUser(server.ctx, contact);
  const token = startSession(server.ctx, user.id);
  return {
    id: user.id,
    contact,
    user,
    token,
    ...httpClient(server.url, token),
  };
}

/** A registered module that nobody has bound, and that has not reported. */
export function aModule(server) {
  const number = String(++serial).padStart(6, '0');
  const factory = {
    vin: `LKSTEST0000${number}`,
    bindingCode: '01234567',
    deviceId: `KS-${number}`,
    deviceToken: randomBytes(24).toString('hex'),
    btMac: `C0:00:00:${number.match(/../g).join(':')}`,
    btKey: randomBytes(32).toString('hex'),
    model: 'Commuter S2',
  };
  registerModule(server.ctx.db, server.ctx.settings.secretKey, factory);

  const gateway = httpClient(server.url, factory.deviceToken);
  const status = changes => ({
    deviceId: factory.deviceId,
    ts: server.clock.now(),
    batteryPct: 80,
    rangeKm: 48,
    odometerKm: 100,
    locked: true,
    armed: changes?.locked ?? true,
    speedKmh: 0,
    ...RACK,
    ...changes,
  });

  /** Posts a status a millisecond on, so that it is newer than the last. */
  function report(changes) {
    server.clock.skip(1);
    return gateway.post('/gateway/status', status(changes));
  }

  return { ...factory, gateway, status, report };
}

/** A bound vehicle that has just reported `firstStatus`. */
export async function aVehicle(
  server,
  { owner = aUser(server), nickname, ...firstStatus } = {}
) {
  const module = aModule(server);
  const { id } = bindVehicle(server.ctx, owner.id, {
    vin: module.vin,
    code: module.bindingCode,
    nickname,
  });
  await module.report(firstStatus);
  return { id, path: `/vehicles/${id}`, owner, module };
}

export function aRider(server, vehicle) {
  const rider = aUser(server);
  insertMembership(server.ctx.db, {
    vehicleId: vehicle.id,
    userId: rider.id,
    role: 'rider',
    createdAt: server.clock.now(),
  });
  return rider;
}
