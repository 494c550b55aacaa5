import { expect } from 'vitest';
import { aRider, aVehicle } from '../../__tests__/support/builders';
import {
  aCommand,
  aLinkedVehicle,
  postBluetoothRecord,
  readActivity,
} from '../../__tests__/support/commands';
import { test } from '../../__tests__/support/test';
import { HOUR_MS, toIso } from '../../time';

test('a Bluetooth unlock takes its place in the activity by when it happened', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  const rider = aRider(server, vehicle);
  const at = server.clock.now() - HOUR_MS;
  await aCommand(vehicle, 'honk');

  await postBluetoothRecord(vehicle, { by: rider, at, proximity: true });

  expect(await readActivity(vehicle)).toMatchObject([
    { type: 'honk', state: 'pending' },
    {
      userName: rider.user.displayName,
      channel: 'bluetooth',
      proximity: true,
      createdAt: toIso(at),
    },
  ]);
});

test('a Bluetooth record is not relayed and does not set the lock', async ({
  server,
}) => {
  const vehicle = await aLinkedVehicle(server);

  await postBluetoothRecord(vehicle, { at: server.clock.now() });

  expect(await vehicle.link.orders()).toEqual([]);
  expect((await vehicle.owner.get(vehicle.path)).body.locked).toBe(true);
});

test('a record synced twice is kept once', async ({ server }) => {
  const vehicle = await aVehicle(server);
  const record = { commandId: 'b1', at: server.clock.now() };
  await postBluetoothRecord(vehicle, record);

  const again = await postBluetoothRecord(vehicle, record);

  expect(again.status).toBe(201);
  expect(await readActivity(vehicle)).toEqual([again.body]);
});

test('a record from a phone whose clock is ahead is dated now', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  const now = server.clock.now();

  const { body } = await postBluetoothRecord(vehicle, { at: now + HOUR_MS });

  expect(body).toMatchObject({ createdAt: toIso(now), finishedAt: toIso(now) });
});

test.for([{ state: 'pending' }, { createdAt: 'yesterday' }])(
  'a record with %j is refused',
  async (fault, { server }) => {
    const vehicle = await aVehicle(server);

    const answer = await postBluetoothRecord(vehicle, {
      at: server.clock.now(),
      ...fault,
    });

    expect(answer.status).toBe(400);
    expect(await readActivity(vehicle)).toEqual([]);
  }
);

test('the activity is paged, newest first, with no row lost or repeated', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  const ids = Array.from({ length: 35 }, (_, index) => `b${index}`);
  for (const commandId of ids) {
    await postBluetoothRecord(vehicle, { commandId, at: server.clock.now() });
  }
  const path = `${vehicle.path}/commands`;

  const { body: first } = await vehicle.owner.get(path);
  const { body: last } = await vehicle.owner.get(
    `${path}?cursor=${first.nextCursor}`
  );

  const listed = [...first.items, ...last.items].map(command => command.id);
  expect(listed).toEqual(ids.toReversed());
  expect(last.nextCursor).toBeNull();
});
