import { expect } from 'vitest';
import { aVehicle, RACK } from '../../__tests__/support/builders';
import { alertTypes } from '../../__tests__/support/fences';
import { test } from '../../__tests__/support/test';
import { HOUR_MS } from '../../time';

test('less than a day of silence raises nothing', async ({ server }) => {
  const vehicle = await aVehicle(server);

  server.clock.skip(23 * HOUR_MS);

  expect(await alertTypes(vehicle)).toEqual([]);
});

test('an outage alerts once, with the last position, even across a restart', async ({
  server,
}) => {
  const { owner } = await aVehicle(server);

  server.clock.skip(25 * HOUR_MS);
  await server.restart();
  server.clock.skip(25 * HOUR_MS);

  expect((await owner.get('/alerts')).body.items).toMatchObject([
    { type: 'offline', ...RACK },
  ]);
});

test('a backlog trickling in over a poor signal does not alert again', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  const start = server.clock.now();
  server.clock.skip(30 * HOUR_MS);

  await vehicle.module.report({ ts: start + HOUR_MS });
  server.clock.skip(HOUR_MS);

  expect(await alertTypes(vehicle)).toEqual(['offline']);
});

test('a second outage alerts again', async ({ server }) => {
  const vehicle = await aVehicle(server);
  server.clock.skip(25 * HOUR_MS);
  await vehicle.module.report();

  server.clock.skip(25 * HOUR_MS);

  expect(await alertTypes(vehicle)).toEqual(['offline', 'offline']);
});
