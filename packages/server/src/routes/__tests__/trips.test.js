import { moveBy } from '@kickstand/shared';
import { expect } from 'vitest';
import { aUser, aVehicle, RACK } from '../../__tests__/support/builders';
import { ride, tripsOf } from '../../__tests__/support/rides';
import { test } from '../../__tests__/support/test';
import { DAY_MS, MINUTE_MS, toIso } from '../../time';

test('a trip runs from the unlock to the next lock', async ({ server }) => {
  const { id, owner, module } = await aVehicle(server, { nickname: 'Blue' });
  const library = moveBy(RACK, 400, 300);
  const start = server.clock.now() + MINUTE_MS;
  const end = start + 10 * MINUTE_MS;
  server.clock.skip(DAY_MS);

  await module.gateway.post('/gateway/status', [
    module.status({ ts: start, locked: false, odometerKm: 100 }),
    module.status({ ts: start + MINUTE_MS, locked: false, odometerKm: 100.3 }),
    module.status({ ts: end, locked: true, odometerKm: 102.6, ...library }),
    module.status({ ts: end + MINUTE_MS, locked: true, odometerKm: 102.6 }),
  ]);

  expect(await tripsOf(owner)).toEqual([
    {
      id: expect.any(String),
      vehicleId: id,
      vehicleName: 'Blue',
      startAt: toIso(start),
      endAt: toIso(end),
      distanceKm: 2.6,
      avgSpeedKmh: 15.6,
      startLat: RACK.lat,
      startLng: RACK.lng,
      endLat: library.lat,
      endLng: library.lng,
    },
  ]);
});

test.for([
  [0.1, 1],
  [0.099, 0],
  [-5, 0],
])(
  'an odometer that moves %f km makes %i trips',
  async ([km, trips], { server }) => {
    const vehicle = await aVehicle(server);

    await ride(server, vehicle, km);

    expect(await tripsOf(vehicle.owner)).toHaveLength(trips);
  }
);

test('a ride with no fix is still a trip', async ({ server }) => {
  const { owner, module } = await aVehicle(server, { lat: null });
  await module.report({ locked: false, lat: null });

  await module.report({ locked: true, lat: null, odometerKm: 101 });

  expect(await tripsOf(owner)).toMatchObject([
    { distanceKm: 1, startLat: null, endLng: null },
  ]);
});

test('an open trip survives a restart', async ({ server }) => {
  const { owner, module } = await aVehicle(server, { locked: false });
  await server.restart();

  await module.report({ locked: true, odometerKm: 103 });

  expect(await tripsOf(owner)).toMatchObject([{ distanceKm: 3 }]);
});

test('trips show the new name of a renamed vehicle', async ({ server }) => {
  const vehicle = await aVehicle(server);
  await ride(server, vehicle);

  await vehicle.owner.patch(vehicle.path, { nickname: 'Red' });

  expect(await tripsOf(vehicle.owner)).toMatchObject([{ vehicleName: 'Red' }]);
});

test('trips are paged, newest first', async ({ server }) => {
  const vehicle = await aVehicle(server);
  const distances = Array.from({ length: 31 }, (_, index) => index + 1);
  for (const km of distances) await ride(server, vehicle, km);

  const { body: first } = await vehicle.owner.get('/trips');
  const { body: last } = await vehicle.owner.get(
    `/trips?cursor=${first.nextCursor}`
  );

  const listed = [...first.items, ...last.items].map(trip => trip.distanceKm);
  expect(listed).toEqual(distances.toReversed());
  expect(last.nextCursor).toBeNull();
});

test('totals cover 7 days, 30 days and all time', async ({ server }) => {
  const vehicle = await aVehicle(server);
  await ride(server, vehicle, 10);
  server.clock.skip(23 * DAY_MS);
  await ride(server, vehicle, 0.2);
  server.clock.skip(8 * DAY_MS);
  await ride(server, vehicle, 2);
  await ride(server, vehicle, 3.5);

  const { body } = await vehicle.owner.get('/trips/totals');

  expect(body).toEqual({
    last7Days: { distanceKm: 5.5, rides: 2, durationS: 1200 },
    last30Days: { distanceKm: 5.7, rides: 3, durationS: 1800 },
    allTime: { distanceKm: 15.7, rides: 4, durationS: 2400 },
  });
});

test('someone who has never ridden has totals of zero', async ({ server }) => {
  await ride(server, await aVehicle(server));

  const { body } = await aUser(server).get('/trips/totals');

  expect(body.allTime).toEqual({ distanceKm: 0, rides: 0, durationS: 0 });
});
