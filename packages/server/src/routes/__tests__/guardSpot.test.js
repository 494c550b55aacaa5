import { expect } from 'vitest';
import { aVehicle, RACK } from '../../__tests__/support/builders';
import { east, postFence, readFences } from '../../__tests__/support/fences';
import { test } from '../../__tests__/support/test';

const guard = ({ owner, path }) => owner.post(`${path}/guard-spot`);

test('one tap puts a 100 m exit fence around the vehicle', async ({
  server,
}) => {
  const { status, body } = await guard(await aVehicle(server));

  expect(status).toBe(200);
  expect(body).toMatchObject({
    name: 'Parking spot',
    centerLat: RACK.lat,
    centerLng: RACK.lng,
    radiusM: 100,
    alertOn: 'exit',
    guardsSpot: true,
  });
});

test('the next tap moves that fence and switches it on again', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  const { id } = (await guard(vehicle)).body;
  await vehicle.module.report(east(500));
  await vehicle.owner.patch(`${vehicle.path}/geofences/${id}`, {
    enabled: false,
  });

  await guard(vehicle);

  expect(await readFences(vehicle)).toMatchObject([
    { id, centerLng: east(500).lng, enabled: true, insideNow: true },
  ]);
});

test('a vehicle with no position cannot be guarded', async ({ server }) => {
  const { status, body } = await guard(await aVehicle(server, { lat: null }));

  expect([status, body.code]).toEqual([409, 'no_position']);
});

test('a vehicle with ten other fences cannot be guarded', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  await Promise.all(Array.from({ length: 10 }, () => postFence(vehicle)));

  const { status, body } = await guard(vehicle);

  expect([status, body.code]).toEqual([409, 'too_many_geofences']);
});
