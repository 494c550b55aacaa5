import { expect } from 'vitest';
import { bind } from '../../__tests__/support/bind';
import { aRider, aUser, aVehicle } from '../../__tests__/support/builders';
import { postCommand } from '../../__tests__/support/commands';
import { test } from '../../__tests__/support/test';

/** Has a rider, a trip, a fence, an alert and a command. */
async function aWellUsedVehicle(server) {
  const vehicle = await aVehicle(server, { nickname: 'Old Blue' });
  aRider(server, vehicle);
  await vehicle.module.report({ locked: false });
  await vehicle.module.report({ odometerKm: 102 });
  await vehicle.owner.post(`${vehicle.path}/guard-spot`);
  await vehicle.module.report({ odometerKm: 102, event: 'vibration' });
  await postCommand(vehicle, 'honk');
  return vehicle;
}

async function countHistory(user, path) {
  const read = async list => (await user.get(list)).body;
  return {
    riders: (await read(`${path}/members`)).length - 1,
    fences: (await read(`${path}/geofences`)).length,
    commands: (await read(`${path}/commands`)).items.length,
    alerts: (await read('/alerts')).items.length,
    trips: (await read('/trips')).items.length,
  };
}

async function sell(server, { owner, path, module }) {
  await owner.delete(path);
  const buyer = aUser(server);
  const { body } = await bind(buyer, module);
  return { buyer, bought: body, path: `/vehicles/${body.id}` };
}

test('the next owner sees nothing of the last', async ({ server }) => {
  const vehicle = await aWellUsedVehicle(server);
  const before = await countHistory(vehicle.owner, vehicle.path);

  const { buyer, bought, path } = await sell(server, vehicle);

  expect(Object.values(before)).not.toContain(0);
  expect(await countHistory(buyer, path)).toEqual({
    riders: 0,
    fences: 0,
    commands: 0,
    alerts: 0,
    trips: 0,
  });
  expect(bought).toMatchObject({
    nickname: bought.model,
    lat: null,
    lng: null,
  });
});

test("a backlog from before the sale does not show the last owner's ride", async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  const { status, gateway } = vehicle.module;
  const backlog = [
    status({ ts: server.clock.now() + 1000, locked: false }),
    status({ ts: server.clock.now() + 2000, odometerKm: 102 }),
  ];
  server.clock.skip(3000);
  const { buyer, path } = await sell(server, vehicle);

  await gateway.post('/gateway/status', backlog);

  expect((await buyer.get(path)).body.lat).toBeNull();
  expect((await buyer.get('/trips')).body.items).toEqual([]);
});

test("the next owner's key is not the last owner's", async ({ server }) => {
  const vehicle = await aVehicle(server);
  const oldKey = (await vehicle.owner.get(`${vehicle.path}/key`)).body;

  const { buyer, path } = await sell(server, vehicle);

  const newKey = (await buyer.get(`${path}/key`)).body;
  expect(newKey.epoch).toBeGreaterThan(oldKey.epoch);
  expect(newKey.key).not.toBe(oldKey.key);
});

test('the last owner keeps their trips', async ({ server }) => {
  const { owner, path } = await aWellUsedVehicle(server);

  await owner.delete(path);

  expect((await owner.get('/trips')).body.items).toMatchObject([
    { distanceKm: 2 },
  ]);
});

test('riders lose an unbound vehicle too', async ({ server }) => {
  const vehicle = await aVehicle(server);
  const rider = aRider(server, vehicle);

  await vehicle.owner.delete(vehicle.path);

  expect((await rider.get('/vehicles')).body).toEqual([]);
});

test('a vehicle reported lost cannot be unbound', async ({ server }) => {
  const { owner, path } = await aVehicle(server);
  await owner.patch(path, { lostMode: true });

  const answer = await owner.delete(path);

  expect(answer).toMatchObject({ status: 409, body: { code: 'vehicle_lost' } });
  expect((await owner.get(path)).status).toBe(200);
});
