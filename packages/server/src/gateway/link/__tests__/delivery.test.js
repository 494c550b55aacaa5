import { COMMAND_TIMEOUT_MS } from '@kickstand/shared';
import { expect } from 'vitest';
import { aRider, aVehicle } from '../../../__tests__/support/builders';
import {
  aCommand,
  aLinkedVehicle,
  readCommand,
} from '../../../__tests__/support/commands';
import { connectModule } from '../../../__tests__/support/moduleLink';
import { test } from '../../../__tests__/support/test';
import { startServer } from '../../../server';
import { PING_INTERVAL_MS } from '../../../sockets';

test('a command waits for a module that connects within its 10 s', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  const command = await aCommand(vehicle, 'unlock');
  server.clock.skip(COMMAND_TIMEOUT_MS - 1);

  const link = await connectModule(server, vehicle.module);

  expect(command.state).toBe('pending');
  expect(await link.orders()).toMatchObject([{ commandId: command.id }]);
});

test('a timed-out unlock never reaches a module that connects later', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  await aCommand(vehicle, 'unlock');
  server.clock.skip(COMMAND_TIMEOUT_MS);

  const link = await connectModule(server, vehicle.module);

  expect(await link.orders()).toEqual([]);
});

test('a waiting unlock fails when the vehicle is reported lost', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  const command = await aCommand(vehicle, 'unlock');

  await vehicle.owner.patch(vehicle.path, { lostMode: true });

  const link = await connectModule(server, vehicle.module);
  expect(await link.orders()).toEqual([]);
  expect(await readCommand(vehicle, command)).toMatchObject({
    state: 'failed',
    failReason: 'Vehicle reported lost',
  });
});

test('a waiting command fails when its sender is removed', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  const rider = aRider(server, vehicle);
  const command = await aCommand(vehicle, 'unlock', { by: rider });

  await vehicle.owner.delete(`${vehicle.path}/members/${rider.id}`);

  const link = await connectModule(server, vehicle.module);
  expect(await link.orders()).toEqual([]);
  expect((await readCommand(vehicle, command)).state).toBe('failed');
});

test('a command is not sent again when the link comes back', async ({
  server,
}) => {
  const vehicle = await aLinkedVehicle(server);
  await aCommand(vehicle, 'unlock');
  await vehicle.link.close();

  const link = await connectModule(server, vehicle.module);

  expect(await link.orders()).toEqual([]);
});

test('an answer counts when it comes up a new link', async ({ server }) => {
  const vehicle = await aLinkedVehicle(server);
  const command = await aCommand(vehicle, 'unlock');
  const link = await connectModule(server, vehicle.module);

  await link.obey(command);

  expect((await readCommand(vehicle, command)).state).toBe('succeeded');
});

test('a command is not delivered after a restart', async ({ server }) => {
  const vehicle = await aVehicle(server);
  await aCommand(vehicle, 'unlock');

  await server.restart();

  const link = await connectModule(server, vehicle.module);
  expect(await link.orders()).toEqual([]);
});

test('a server that starts after a crash leaves no command pending', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  const command = await aCommand(vehicle, 'unlock');

  const successor = await startServer(server.ctx, {
    host: '127.0.0.1',
    port: 0,
  });

  const { state } = await readCommand(vehicle, command);
  await successor.stop();
  expect(state).toBe('timed_out');
});

test('a timeout that could not be stored is tried again', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  const command = await aCommand(vehicle, 'unlock');
  server.ctx.logger.level = 'silent';
  server.ctx.db.run('PRAGMA query_only = ON');
  server.clock.skip(COMMAND_TIMEOUT_MS);
  server.ctx.db.run('PRAGMA query_only = OFF');

  server.clock.skip(COMMAND_TIMEOUT_MS);

  expect((await readCommand(vehicle, command)).state).toBe('timed_out');
});

test('a second connection replaces the first', async ({ server }) => {
  const vehicle = await aLinkedVehicle(server);
  const second = await connectModule(server, vehicle.module);
  await vehicle.link.closed;

  await aCommand(vehicle, 'honk');

  expect(await second.orders()).toHaveLength(1);
});

test('a link that stops answering pings is dropped', async ({ server }) => {
  const vehicle = await aVehicle(server);
  const link = await connectModule(server, vehicle.module, { autoPong: false });

  server.clock.advance(2 * PING_INTERVAL_MS);

  await link.closed;
  expect((await aCommand(vehicle, 'honk')).state).toBe('pending');
});

test('a half-open link is reset when its command times out', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  const link = await connectModule(server, vehicle.module, { autoPong: false });
  await aCommand(vehicle, 'unlock');

  server.clock.skip(COMMAND_TIMEOUT_MS);

  await link.closed;
  expect((await aCommand(vehicle, 'honk')).state).toBe('pending');
});

test('a link that answers pings stays open', async ({ server }) => {
  const vehicle = await aLinkedVehicle(server);
  server.clock.skip(PING_INTERVAL_MS);
  // One brings the ping down, and the next carries its pong up.
  await vehicle.link.roundTrip();
  await vehicle.link.roundTrip();

  server.clock.skip(PING_INTERVAL_MS);

  expect((await aCommand(vehicle, 'honk')).state).toBe('sent');
});

test('a wrong device token opens no link', async ({ server }) => {
  const connecting = connectModule(server, { deviceToken: 'mistyped' });

  await expect(connecting).rejects.toThrow('401');
});
