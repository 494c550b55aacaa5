import { expect } from 'vitest';
import { anAlert } from '../../__tests__/support/alerts';
import {
  aRider,
  aUser,
  aVehicle,
  RACK,
} from '../../__tests__/support/builders';
import { test } from '../../__tests__/support/test';

const alertsOf = async user => (await user.get('/alerts')).body.items;
const unreadOf = async user => (await user.get('/alerts/unread')).body.count;

test('an alert is listed with its vehicle, fence, place and time', async ({
  server,
}) => {
  const vehicle = await aVehicle(server, { nickname: 'Blue' });

  anAlert(server, vehicle, { type: 'fence_exit', fenceName: 'Dorm' });

  expect(await alertsOf(vehicle.owner)).toEqual([
    {
      id: expect.any(String),
      vehicleId: vehicle.id,
      vehicleName: 'Blue',
      type: 'fence_exit',
      fenceName: 'Dorm',
      ...RACK,
      at: new Date(server.clock.now()).toISOString(),
      read: false,
    },
  ]);
});

test('pages run newest first across vehicles, and skip or repeat nothing', async ({
  server,
}) => {
  const owner = aUser(server);
  const vehicles = [
    await aVehicle(server, { owner }),
    await aVehicle(server, { owner }),
  ];
  const names = Array.from({ length: 45 }, (_, index) => `Fence ${index}`);
  names.forEach((fenceName, index) => {
    const at = server.clock.now() + Math.floor(index / 4);
    anAlert(server, vehicles[index % 2], { fenceName, at });
  });

  const first = (await owner.get('/alerts')).body;
  const second = (await owner.get(`/alerts?cursor=${first.nextCursor}`)).body;

  const listed = [...first.items, ...second.items];
  expect(listed.map(alert => alert.fenceName)).toEqual(names.toReversed());
  expect(second.nextCursor).toBeNull();
});

test('each member has their own read marks', async ({ server }) => {
  const vehicle = await aVehicle(server);
  const rider = aRider(server, vehicle);
  anAlert(server, vehicle);
  const [alert] = await alertsOf(rider);

  await rider.post(`/alerts/${alert.id}/read`);

  expect(await alertsOf(rider)).toMatchObject([{ read: true }]);
  expect(await alertsOf(vehicle.owner)).toMatchObject([{ read: false }]);
});

test("marking all read empties only one's own count", async ({ server }) => {
  const vehicle = await aVehicle(server);
  const rider = aRider(server, vehicle);
  anAlert(server, vehicle);
  anAlert(server, vehicle);

  await rider.post('/alerts/read');

  expect(await unreadOf(rider)).toBe(0);
  expect(await unreadOf(vehicle.owner)).toBe(2);
});

test('the unread count stops at a hundred', async ({ server }) => {
  const vehicle = await aVehicle(server);

  server.ctx.db.transaction(() => {
    for (let count = 0; count < 120; count++) anAlert(server, vehicle);
  });

  expect(await unreadOf(vehicle.owner)).toBe(100);
});

test('a new rider finds earlier alerts already read', async ({ server }) => {
  const vehicle = await aVehicle(server);
  anAlert(server, vehicle);

  const rider = aRider(server, vehicle);

  expect(await alertsOf(rider)).toMatchObject([{ read: true }]);
});

test("a stranger can neither list nor mark a vehicle's alert", async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  anAlert(server, vehicle);
  const [alert] = await alertsOf(vehicle.owner);
  const stranger = aUser(server);

  const answer = await stranger.post(`/alerts/${alert.id}/read`);

  expect(answer.status).toBe(404);
  expect(await alertsOf(stranger)).toEqual([]);
});
