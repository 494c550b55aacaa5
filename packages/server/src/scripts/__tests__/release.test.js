import { expect } from 'vitest';
import { bind } from '../../__tests__/support/bind';
import { aModule, aUser, aVehicle } from '../../__tests__/support/builders';
import { aLinkedVehicle } from '../../__tests__/support/commands';
import { runCommand } from '../../__tests__/support/operator';
import { test } from '../../__tests__/support/test';
import { MINUTE_MS } from '../../time';
import { releaseCommand } from '../release';

const release = (server, ...args) =>
  runCommand(server, releaseCommand, args, { SECRET_KEY: undefined });

test('a released vehicle can be bound by someone else', async ({ server }) => {
  const { module } = await aVehicle(server);

  await release(server, module.vin.toLowerCase());

  expect((await bind(aUser(server), module)).status).toBe(201);
});

test('a connected module drops the old keys within a minute', async ({
  server,
}) => {
  const { module, link } = await aLinkedVehicle(server);
  await release(server, module.vin);

  server.clock.skip(MINUTE_MS);

  expect((await link.settings()).at(-1).keyEpoch).toBe(2);
});

test('a vehicle reported lost is not released by accident', async ({
  server,
}) => {
  const { owner, path, module } = await aVehicle(server);
  await owner.patch(path, { lostMode: true });

  await expect(release(server, module.vin)).rejects.toThrow('--even-if-lost');
  expect((await owner.get(path)).status).toBe(200);
});

test('a vehicle reported lost can be released on purpose', async ({
  server,
}) => {
  const { owner, path, module } = await aVehicle(server);
  await owner.patch(path, { lostMode: true });

  await release(server, module.vin, '--even-if-lost');

  expect((await owner.get(path)).status).toBe(404);
});

test('releasing an unbound vehicle says so', async ({ server }) => {
  expect(await release(server, aModule(server).vin)).toContain('not bound');
});

test('an unknown VIN is refused', async ({ server }) => {
  await expect(release(server, 'LKS00000000000000')).rejects.toThrow(
    'No module'
  );
});
