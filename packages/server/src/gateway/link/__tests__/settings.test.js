import { expect } from 'vitest';
import { aModule, aVehicle } from '../../../__tests__/support/builders';
import { aLinkedVehicle } from '../../../__tests__/support/commands';
import { connectModule } from '../../../__tests__/support/moduleLink';
import { test } from '../../../__tests__/support/test';
import { MINUTE_MS } from '../../../time';

async function isApplied(vehicle) {
  return (await vehicle.owner.get(vehicle.path)).body.settingsApplied;
}

test('a module gets its settings on connecting, even unbound', async ({
  server,
}) => {
  const link = await connectModule(server, aModule(server));

  expect(await link.settings()).toEqual([
    {
      version: 1,
      reportIntervalS: 300,
      alarmSensitivity: 'medium',
      lostMode: false,
      keyEpoch: 1,
    },
  ]);
});

test('a vehicle reported lost is told to report every 30 s', async ({
  server,
}) => {
  const vehicle = await aLinkedVehicle(server);

  await vehicle.owner.patch(vehicle.path, { lostMode: true });

  expect((await vehicle.link.settings()).at(-1)).toMatchObject({
    lostMode: true,
    reportIntervalS: 30,
  });
});

test('a change reaches a module that was away when it was made', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  await vehicle.owner.patch(vehicle.path, { alarmSensitivity: 'high' });

  const link = await connectModule(server, vehicle.module);

  expect(await link.settings()).toMatchObject([{ alarmSensitivity: 'high' }]);
});

test('settings count as applied once the module acknowledges them', async ({
  server,
}) => {
  const vehicle = await aLinkedVehicle(server);
  const [{ version }] = await vehicle.link.settings();

  await vehicle.link.send({ settingsVersion: version });

  expect(await isApplied(vehicle)).toBe(true);
});

test('acknowledging older settings leaves the new ones waiting', async ({
  server,
}) => {
  const vehicle = await aLinkedVehicle(server);
  const [{ version }] = await vehicle.link.settings();
  await vehicle.owner.patch(vehicle.path, { alarmSensitivity: 'high' });

  await vehicle.link.send({ settingsVersion: version });

  expect(await isApplied(vehicle)).toBe(false);
});

test('after a minute, only unacknowledged settings are sent again', async ({
  server,
}) => {
  const silent = await connectModule(server, aModule(server));
  const answering = await connectModule(server, aModule(server));
  await answering.send({ settingsVersion: 1 });

  server.clock.skip(MINUTE_MS);

  expect(await silent.settings()).toHaveLength(2);
  expect(await answering.settings()).toHaveLength(1);
});
