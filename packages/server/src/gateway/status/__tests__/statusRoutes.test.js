import { expect } from 'vitest';
import {
  aModule,
  aUser,
  aVehicle,
  RACK,
} from '../../../__tests__/support/builders';
import {
  aFencedVehicle,
  alertTypes,
  east,
} from '../../../__tests__/support/fences';
import { test } from '../../../__tests__/support/test';
import { toIso } from '../../../time';

const post = ({ gateway }, body) => gateway.post('/gateway/status', body);

test('a status shows on the vehicle', async ({ server }) => {
  const { owner, path, module } = await aVehicle(server);
  const readings = {
    batteryPct: 55,
    rangeKm: 31.5,
    odometerKm: 104.2,
    locked: false,
    armed: false,
    ...east(50),
  };

  const { status } = await module.report(readings);

  const now = toIso(server.clock.now());
  expect(status).toBe(204);
  expect((await owner.get(path)).body).toMatchObject({
    ...readings,
    online: true,
    statusAt: now,
    positionAt: now,
    lockChangedAt: now,
  });
});

test('an unknown caller is refused before its body is read', async ({
  server,
}) => {
  const { status } = await aUser(server).post('/gateway/status', '{broken');

  expect(status).toBe(401);
});

test('a module cannot speak for another', async ({ server }) => {
  const { owner, path, module } = await aVehicle(server);
  const other = aModule(server);
  server.clock.skip(1);

  const { status } = await post(other, [
    other.status(),
    module.status({ locked: false }),
  ]);

  expect(status).toBe(403);
  expect((await owner.get(path)).body.locked).toBe(true);
});

test('a time in seconds is refused, naming the unit', async ({ server }) => {
  const { status, body } = await aModule(server).report({ ts: 1_773_144_000 });

  expect(status).toBe(400);
  expect(body.message).toMatch(/^ts: .*milliseconds/);
});

test('one bad message refuses its batch, naming its place and field', async ({
  server,
}) => {
  const { owner, path, module } = await aVehicle(server);
  server.clock.skip(1);

  const { status, body } = await post(module, [
    module.status({ batteryPct: 50 }),
    module.status({ batteryPct: 101 }),
  ]);

  expect(status).toBe(400);
  expect(body.message).toMatch(/^1\.batteryPct: /);
  expect((await owner.get(path)).body.batteryPct).toBe(80);
});

test.for([
  [500, 204],
  [501, 400],
  [5000, 413],
])('a batch of %i is answered %i', async ([length, expected], { server }) => {
  const module = aModule(server);

  const { status } = await post(module, Array(length).fill(module.status()));

  expect(status).toBe(expected);
});

test.for([
  { lat: 0, lng: 0 },
  { lat: 0 },
  { lng: 0 },
  { lat: null, lng: null },
  { lat: undefined, lng: undefined },
])(
  '%o is no fix, not a theft, and the rest is taken',
  async (noFix, { server }) => {
    const vehicle = await aFencedVehicle(server);
    const positionAt = toIso(server.clock.now());

    await vehicle.module.report({ ...noFix, batteryPct: 60 });

    expect((await vehicle.owner.get(vehicle.path)).body).toMatchObject({
      ...RACK,
      positionAt,
      batteryPct: 60,
    });
    expect(await alertTypes(vehicle)).toEqual([]);
  }
);

test('a module that reported before binding is online at once, with no alerts', async ({
  server,
}) => {
  const module = aModule(server);
  const owner = aUser(server);
  await module.report({ event: 'vibration', batteryPct: 5 });

  const { body } = await owner.post('/vehicles/bind', {
    vin: module.vin,
    code: module.bindingCode,
  });

  expect(body).toMatchObject({ online: true, batteryPct: 5 });
  expect(await alertTypes({ owner })).toEqual([]);
});
