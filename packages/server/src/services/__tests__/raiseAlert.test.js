import { expect } from 'vitest';
import { anAlert } from '../../__tests__/support/alerts';
import { aRider, aVehicle } from '../../__tests__/support/builders';
import { aPhone } from '../../__tests__/support/pushPhone';
import { test } from '../../__tests__/support/test';

async function aSharedVehicle(server) {
  const vehicle = await aVehicle(server);
  const rider = aRider(server, vehicle);
  const ownersPhone = await aPhone(server, vehicle.owner);
  const ridersPhone = await aPhone(server, rider);
  const pushCounts = async () => ({
    owner: (await ownersPhone.alerts()).length,
    rider: (await ridersPhone.alerts()).length,
  });
  return { ...vehicle, rider, pushCounts };
}

test('an alert is pushed to the owner alone', async ({ server }) => {
  const vehicle = await aSharedVehicle(server);

  anAlert(server, vehicle, { type: 'fence_exit' });

  expect(await vehicle.pushCounts()).toEqual({ owner: 1, rider: 0 });
});

test.for(['vibration', 'fence_exit', 'fence_enter', 'lost_moved'])(
  '%s of a lost vehicle is pushed to every member',
  async (type, { server }) => {
    const vehicle = await aSharedVehicle(server);
    await vehicle.owner.patch(vehicle.path, { lostMode: true });

    anAlert(server, vehicle, { type });

    expect(await vehicle.pushCounts()).toEqual({ owner: 1, rider: 1 });
  }
);

test("a lost vehicle's battery is still the owner's affair", async ({
  server,
}) => {
  const vehicle = await aSharedVehicle(server);
  await vehicle.owner.patch(vehicle.path, { lostMode: true });

  anAlert(server, vehicle, { type: 'low_battery' });

  expect(await vehicle.pushCounts()).toEqual({ owner: 1, rider: 0 });
});

test('left unlocked goes to whoever unlocked', async ({ server }) => {
  const vehicle = await aSharedVehicle(server);
  const recipientId = vehicle.rider.id;

  anAlert(server, vehicle, { type: 'left_unlocked', recipientId });

  expect(await vehicle.pushCounts()).toEqual({ owner: 0, rider: 1 });
});

test('left unlocked goes to the owner once that rider has left', async ({
  server,
}) => {
  const vehicle = await aSharedVehicle(server);
  const recipientId = vehicle.rider.id;
  await vehicle.rider.delete(`${vehicle.path}/membership`);

  anAlert(server, vehicle, { type: 'left_unlocked', recipientId });

  expect(await vehicle.pushCounts()).toEqual({ owner: 1, rider: 0 });
});

test('a type that one member switched off is listed for them but not pushed', async ({
  server,
}) => {
  const vehicle = await aSharedVehicle(server);
  await vehicle.rider.patch('/me/notifications', { lost_moved: false });

  anAlert(server, vehicle, { type: 'lost_moved' });

  expect(await vehicle.pushCounts()).toEqual({ owner: 1, rider: 0 });
  expect((await vehicle.rider.get('/alerts')).body.items).toHaveLength(1);
});

test('an alert that is rolled back is never pushed', async ({ server }) => {
  const vehicle = await aSharedVehicle(server);

  expect(() =>
    server.ctx.db.transaction(() => {
      anAlert(server, vehicle);
      throw new Error('disk full');
    })
  ).toThrow('disk full');

  expect(await vehicle.pushCounts()).toEqual({ owner: 0, rider: 0 });
});
