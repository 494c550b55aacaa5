import { expect } from 'vitest';
import { aRider, aUser, aVehicle } from '../../__tests__/support/builders';
import {
  aCommand,
  aLinkedVehicle,
  postCommand,
  readActivity,
  readCommand,
} from '../../__tests__/support/commands';
import { test } from '../../__tests__/support/test';
import { MINUTE_MS, toIso } from '../../time';

test("a rider's command is accepted and relayed to the module", async ({
  server,
}) => {
  const vehicle = await aLinkedVehicle(server);
  const rider = aRider(server, vehicle);

  const answer = await postCommand(vehicle, 'honk', {
    by: rider,
    commandId: 'c1',
  });

  expect(answer.status).toBe(202);
  expect(answer.body).toEqual({
    id: 'c1',
    vehicleId: vehicle.id,
    userId: rider.id,
    userName: rider.user.displayName,
    type: 'honk',
    channel: 'cloud',
    proximity: false,
    state: 'sent',
    failReason: null,
    createdAt: toIso(server.clock.now()),
    finishedAt: null,
  });
  expect(await vehicle.link.orders()).toEqual([
    { commandId: 'c1', deviceId: vehicle.module.deviceId, type: 'honk' },
  ]);
});

test('of 20 simultaneous commands exactly one is accepted', async ({
  server,
}) => {
  const vehicle = await aLinkedVehicle(server);

  const answers = await Promise.all(
    Array.from({ length: 20 }, () => postCommand(vehicle, 'unlock'))
  );

  const refused = answers.filter(answer => answer.status !== 202);
  expect(refused).toMatchObject(
    Array(19).fill({ status: 409, body: { code: 'vehicle_busy' } })
  );
  expect(await vehicle.link.orders()).toHaveLength(1);
});

test('a retry gets the first attempt and is not relayed again', async ({
  server,
}) => {
  const vehicle = await aLinkedVehicle(server);
  const command = await aCommand(vehicle, 'unlock');
  await vehicle.link.obey(command);

  const retry = await postCommand(vehicle, 'unlock', { commandId: command.id });

  expect(retry).toMatchObject({ status: 202, body: { state: 'succeeded' } });
  expect(await vehicle.link.orders()).toHaveLength(1);
});

test.for([
  ['person', (server, vehicle) => [vehicle, 'lock', aRider(server, vehicle)]],
  ['type', (_server, vehicle) => [vehicle, 'unlock']],
  [
    'vehicle',
    async (server, { owner }) => [await aVehicle(server, { owner }), 'lock'],
  ],
])(
  'a commandId cannot be reused for another %s',
  async ([, vary], { server }) => {
    const vehicle = await aVehicle(server);
    const { id: commandId } = await aCommand(vehicle, 'lock');
    const [target, type, by] = await vary(server, vehicle);

    const answer = await postCommand(target, type, { by, commandId });

    expect(answer).toMatchObject({
      status: 409,
      body: { code: 'command_id_taken' },
    });
  }
);

test('a commandId need not be a UUID', async ({ server }) => {
  const vehicle = await aLinkedVehicle(server);
  const command = await aCommand(vehicle, 'honk', {
    commandId: "Li's 车 #1/2",
  });

  await vehicle.link.obey(command);

  expect(await readCommand(vehicle, command)).toMatchObject({
    id: "Li's 车 #1/2",
    state: 'succeeded',
  });
});

test('a lost vehicle refuses a remote unlock, and no command is made', async ({
  server,
}) => {
  const vehicle = await aLinkedVehicle(server);
  await vehicle.owner.patch(vehicle.path, { lostMode: true });

  const answer = await postCommand(vehicle, 'unlock');

  expect(answer).toMatchObject({
    status: 403,
    body: { code: 'vehicle_lost', message: 'Vehicle reported lost' },
  });
  expect(await readActivity(vehicle)).toEqual([]);
  expect(await vehicle.link.orders()).toEqual([]);
});

test('a lost vehicle can still be locked', async ({ server }) => {
  const vehicle = await aLinkedVehicle(server);
  await vehicle.owner.patch(vehicle.path, { lostMode: true });

  const command = await aCommand(vehicle, 'lock');

  expect(command.state).toBe('sent');
});

test('a vehicle that has been silent for 15 minutes takes no command', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  server.clock.skip(15 * MINUTE_MS);

  const answer = await postCommand(vehicle, 'lock');

  expect(answer.status).toBe(409);
  expect(answer.body).toEqual({
    code: 'vehicle_offline',
    message: 'Vehicle offline – showing last known state',
  });
});

test('a stranger cannot read a command, or wait for it', async ({ server }) => {
  const command = await aCommand(await aVehicle(server), 'lock');

  const answer = await aUser(server).get(`/commands/${command.id}?wait=true`);

  expect(answer.status).toBe(404);
});

test.for([
  ['an unknown type', { commandId: 'c1', type: 'start' }, 'type'],
  ['no id', { type: 'lock' }, 'commandId'],
  ['an empty id', { commandId: '', type: 'lock' }, 'commandId'],
  ['an overlong id', { commandId: 'c'.repeat(129), type: 'lock' }, 'commandId'],
])(
  'a command with %s is refused, naming the field',
  async ([, body, field], { server }) => {
    const vehicle = await aVehicle(server);

    const answer = await vehicle.owner.post(`${vehicle.path}/commands`, body);

    expect(answer.status).toBe(400);
    expect(answer.body.message).toContain(field);
  }
);
