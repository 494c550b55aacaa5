// Fences around the rack, and the alerts that a vehicle's reports lead to.

import { moveBy } from '@kickstand/shared';
import { MINUTE_MS } from '../../time';
import { aVehicle, RACK } from './builders';

export const east = metres => moveBy(RACK, metres, 0);

/** An exit fence of 200 m around the rack, unless `changes` say otherwise. */
export function postFence({ owner, path }, changes) {
  return owner.post(`${path}/geofences`, {
    name: 'Dorm',
    centerLat: RACK.lat,
    centerLng: RACK.lng,
    radiusM: 200,
    alertOn: 'exit',
    ...changes,
  });
}

export async function aFencedVehicle(server, { fence, ...firstStatus } = {}) {
  const vehicle = await aVehicle(server, firstStatus);
  const { body } = await postFence(vehicle, fence);
  return { ...vehicle, fencePath: `${vehicle.path}/geofences/${body.id}` };
}

export async function readFences({ owner, path }) {
  return (await owner.get(`${path}/geofences`)).body;
}

/** Oldest first. */
export async function alertTypes({ owner }) {
  const { body } = await owner.get('/alerts');
  return body.items.map(({ type }) => type).reverse();
}

/** Reports each status in turn, each some minutes after the last. */
export async function reportEvery(minutes, server, { module }, statuses) {
  for (const status of statuses) {
    server.clock.skip(minutes * MINUTE_MS);
    await module.report(status);
  }
}
