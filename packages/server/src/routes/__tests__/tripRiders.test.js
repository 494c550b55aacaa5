import { expect } from 'vitest';
import { aRider, aUser } from '../../__tests__/support/builders';
import {
  aCommand,
  aLinkedVehicle,
  postBluetoothRecord,
} from '../../__tests__/support/commands';
import { ride, tripsOf } from '../../__tests__/support/rides';
import { test } from '../../__tests__/support/test';
import { HOUR_MS, MINUTE_MS } from '../../time';

async function aSharedVehicle(server) {
  const vehicle = await aLinkedVehicle(server, { nickname: 'Blue' });
  const rider = aRider(server, vehicle);
  return { vehicle, owner: vehicle.owner, rider, at: server.clock.now() };
}

test('a trip belongs to the rider who unlocked remotely', async ({
  server,
}) => {
  const { vehicle, owner, rider } = await aSharedVehicle(server);
  await vehicle.link.obey(await aCommand(vehicle, 'unlock', { by: rider }));

  await ride(server, vehicle);

  expect(await tripsOf(rider)).toHaveLength(1);
  expect(await tripsOf(owner)).toEqual([]);
});

test('an unlock that a lock has undone explains no later trip', async ({
  server,
}) => {
  const { vehicle, owner, rider, at } = await aSharedVehicle(server);
  server.clock.skip(MINUTE_MS);
  await postBluetoothRecord(vehicle, { by: rider, at });
  await postBluetoothRecord(vehicle, {
    by: rider,
    at: at + 5000,
    type: 'lock',
  });

  await ride(server, vehicle);

  expect(await tripsOf(owner)).toHaveLength(1);
});

test('a Bluetooth unlock synced later corrects whose trip it is', async ({
  server,
}) => {
  const { vehicle, owner, rider, at } = await aSharedVehicle(server);
  await ride(server, vehicle);

  await postBluetoothRecord(vehicle, { by: rider, at });

  expect(await tripsOf(rider)).toHaveLength(1);
  expect(await tripsOf(owner)).toEqual([]);
});

test.for([
  ['that failed', at => ({ at, state: 'failed' })],
  ['from an hour before', at => ({ at: at - HOUR_MS })],
])('a Bluetooth unlock %s claims no trip', async ([, record], { server }) => {
  const { vehicle, owner, rider, at } = await aSharedVehicle(server);
  await ride(server, vehicle);

  await postBluetoothRecord(vehicle, { by: rider, ...record(at) });

  expect(await tripsOf(owner)).toHaveLength(1);
});

test("a record cannot claim a trip from another's remote unlock", async ({
  server,
}) => {
  const { vehicle, owner, rider, at } = await aSharedVehicle(server);
  await vehicle.link.obey(await aCommand(vehicle, 'unlock'));
  server.clock.skip(2000);
  await ride(server, vehicle);

  await postBluetoothRecord(vehicle, { by: rider, at: at + 2000 });

  expect(await tripsOf(owner)).toHaveLength(1);
});

test("a record cannot claim a trip from another's nearer record", async ({
  server,
}) => {
  const { vehicle, rider, at } = await aSharedVehicle(server);
  await postBluetoothRecord(vehicle, { by: rider, at });
  await ride(server, vehicle);

  await postBluetoothRecord(vehicle, { at: at - MINUTE_MS });

  expect(await tripsOf(rider)).toHaveLength(1);
});

test('a new member cannot claim a trip from before they joined', async ({
  server,
}) => {
  const { vehicle, owner, at } = await aSharedVehicle(server);
  await ride(server, vehicle);

  await postBluetoothRecord(vehicle, { by: aRider(server, vehicle), at });

  expect(await tripsOf(owner)).toHaveLength(1);
});

test('a removed rider keeps their trips', async ({ server }) => {
  const { vehicle, owner, rider, at } = await aSharedVehicle(server);
  await postBluetoothRecord(vehicle, { by: rider, at });
  await ride(server, vehicle);

  await owner.delete(`${vehicle.path}/members/${rider.id}`);

  expect(await tripsOf(rider)).toMatchObject([{ vehicleName: 'Blue' }]);
});

test('an owner who unbinds keeps their trips', async ({ server }) => {
  const { vehicle, owner } = await aSharedVehicle(server);
  await ride(server, vehicle);

  await owner.delete(vehicle.path);

  expect(await tripsOf(owner)).toMatchObject([
    { vehicleId: null, vehicleName: 'Blue' },
  ]);
});

test('the next owner gets no trip of the last, finished or open', async ({
  server,
}) => {
  const { vehicle, owner } = await aSharedVehicle(server);
  const { vin, bindingCode: code, report } = vehicle.module;
  const buyer = aUser(server);
  await ride(server, vehicle);
  await report({ locked: false });
  await owner.delete(vehicle.path);
  await buyer.post('/vehicles/bind', { vin, code });

  await report({ locked: true, odometerKm: 110 });

  expect(await tripsOf(buyer)).toEqual([]);
});
