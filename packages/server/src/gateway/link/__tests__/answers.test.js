import { COMMAND_TIMEOUT_MS } from '@kickstand/shared';
import { expect } from 'vitest';
import {
  aCommand,
  aLinkedVehicle,
  readCommand,
} from '../../../__tests__/support/commands';
import { connectModule } from '../../../__tests__/support/moduleLink';
import { test } from '../../../__tests__/support/test';

test.for([
  ['lock', true],
  ['unlock', false],
])(
  'a confirmed %s sets the lock and the alarm together',
  async ([type, locked], { server }) => {
    const vehicle = await aLinkedVehicle(server, { locked: !locked });
    const command = await aCommand(vehicle, type);

    await vehicle.link.obey(command);

    const { body } = await vehicle.owner.get(vehicle.path);
    expect(body).toMatchObject({ locked, armed: locked });
    expect((await readCommand(vehicle, command)).state).toBe('succeeded');
  }
);

test('a honk leaves the lock alone', async ({ server }) => {
  const vehicle = await aLinkedVehicle(server);

  await vehicle.link.obey(await aCommand(vehicle, 'honk'));

  expect((await vehicle.owner.get(vehicle.path)).body.locked).toBe(true);
});

test.for([
  ['Vehicle is moving', 'Vehicle is moving'],
  [null, 'The vehicle refused'],
])(
  'an error with reason %j fails the command with %j',
  async ([reason, failReason], { server }) => {
    const vehicle = await aLinkedVehicle(server, { locked: false });
    const command = await aCommand(vehicle, 'lock');

    await vehicle.link.send({ commandId: command.id, result: 'error', reason });

    expect(await readCommand(vehicle, command)).toMatchObject({
      state: 'failed',
      failReason,
    });
    expect((await vehicle.owner.get(vehicle.path)).body.locked).toBe(false);
  }
);

test('a command with no answer times out after 10 s', async ({ server }) => {
  const vehicle = await aLinkedVehicle(server);
  const command = await aCommand(vehicle, 'unlock');

  server.clock.skip(10_000);

  expect(await readCommand(vehicle, command)).toMatchObject({
    state: 'timed_out',
    failReason: 'Command timed out',
  });
});

test('a command that follows another gets its own full 10 s', async ({
  server,
}) => {
  const vehicle = await aLinkedVehicle(server);
  await vehicle.link.obey(await aCommand(vehicle, 'honk'));
  server.clock.skip(5000);
  const command = await aCommand(vehicle, 'unlock');

  server.clock.skip(COMMAND_TIMEOUT_MS - 1);

  expect((await readCommand(vehicle, command)).state).toBe('sent');
});

test('a late answer changes nothing', async ({ server }) => {
  const vehicle = await aLinkedVehicle(server);
  const command = await aCommand(vehicle, 'unlock');
  server.clock.skip(COMMAND_TIMEOUT_MS);
  const link = await connectModule(server, vehicle.module);

  await link.obey(command);

  expect((await readCommand(vehicle, command)).state).toBe('timed_out');
  expect((await vehicle.owner.get(vehicle.path)).body.locked).toBe(true);
});

test('a repeated answer is not taken for the next command', async ({
  server,
}) => {
  const vehicle = await aLinkedVehicle(server);
  const honk = await aCommand(vehicle, 'honk');
  await vehicle.link.obey(honk);
  const unlock = await aCommand(vehicle, 'unlock');

  await vehicle.link.obey(honk);

  expect((await readCommand(vehicle, unlock)).state).toBe('sent');
  expect((await vehicle.owner.get(vehicle.path)).body.locked).toBe(true);
});

test("another module's answer changes nothing", async ({ server }) => {
  const vehicle = await aLinkedVehicle(server);
  const neighbour = await aLinkedVehicle(server);
  const command = await aCommand(vehicle, 'unlock');
  await aCommand(neighbour, 'unlock');

  await neighbour.link.obey(command);

  expect((await readCommand(vehicle, command)).state).toBe('sent');
});

test.for(['{"commandId":', 'null', '{"commandId":"c1","result":"maybe"}'])(
  'the malformed message %s changes nothing',
  async (text, { server }) => {
    const vehicle = await aLinkedVehicle(server);
    const command = await aCommand(vehicle, 'unlock', { commandId: 'c1' });

    await vehicle.link.send(text);

    expect((await readCommand(vehicle, command)).state).toBe('sent');
  }
);
