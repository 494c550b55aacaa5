import { describe, expect } from 'vitest';
import { aModule, aUser, RACK } from '../../../__tests__/support/builders';
import {
  aFencedVehicle,
  alertTypes,
  east,
  postFence,
  readFences,
  reportEvery,
} from '../../../__tests__/support/fences';
import { test } from '../../../__tests__/support/test';
import { toIso } from '../../../time';

const riding = metres => ({ locked: false, ...east(metres) });

test('leaving a fence raises an alert with its name, time and place', async ({
  server,
}) => {
  const { owner, module } = await aFencedVehicle(server);

  await module.report(east(500));

  expect((await owner.get('/alerts')).body.items).toMatchObject([
    {
      type: 'fence_exit',
      fenceName: 'Dorm',
      at: toIso(server.clock.now()),
      ...east(500),
    },
  ]);
});

test.for([
  ['exit', ['fence_exit']],
  ['enter', ['fence_enter']],
  ['both', ['fence_exit', 'fence_enter']],
])(
  'a fence set to %s alerts once a crossing, however slight',
  async ([alertOn, expected], { server }) => {
    const vehicle = await aFencedVehicle(server, { fence: { alertOn } });

    await reportEvery(
      1,
      server,
      vehicle,
      [200.1, 200.2, 200.3, 199.9, 199.8].map(riding)
    );

    expect(await alertTypes(vehicle)).toEqual(expected);
  }
);

test('a disabled fence raises nothing', async ({ server }) => {
  const vehicle = await aFencedVehicle(server, { fence: { enabled: false } });

  await vehicle.module.report(east(500));

  expect(await alertTypes(vehicle)).toEqual([]);
});

test('the first status after binding can be a theft', async ({ server }) => {
  const module = aModule(server);
  const owner = aUser(server);
  await module.report();
  const { body } = await owner.post('/vehicles/bind', {
    vin: module.vin,
    code: module.bindingCode,
  });
  await postFence({ owner, path: `/vehicles/${body.id}` });

  await module.report(east(500));

  expect(await alertTypes({ owner })).toEqual(['fence_exit']);
});

test('a restart neither repeats nor loses an alert', async ({ server }) => {
  const vehicle = await aFencedVehicle(server);
  const theft = { ...east(500), event: 'vibration', batteryPct: 5 };
  await vehicle.module.report(theft);

  await server.restart();
  await vehicle.module.report(theft);

  expect(await alertTypes(vehicle)).toEqual([
    'fence_exit',
    'vibration',
    'low_battery',
  ]);
});

describe('parked just inside the edge', () => {
  const INSIDE = east(190);
  const OUTSIDE = east(215);

  test('a vehicle drifting to and fro raises no alert', async ({ server }) => {
    const vehicle = await aFencedVehicle(server, INSIDE);

    await reportEvery(4, server, vehicle, [
      OUTSIDE,
      OUTSIDE,
      OUTSIDE,
      INSIDE,
      OUTSIDE,
      OUTSIDE,
    ]);

    expect(await alertTypes(vehicle)).toEqual([]);
  });

  test('drift at the moment of locking raises no alert', async ({ server }) => {
    const vehicle = await aFencedVehicle(server, riding(190));

    await vehicle.module.report(OUTSIDE);

    expect(await alertTypes(vehicle)).toEqual([]);
  });

  test('ten minutes outside is an exit, even across a restart', async ({
    server,
  }) => {
    const vehicle = await aFencedVehicle(server, INSIDE);
    await vehicle.module.report(OUTSIDE);
    await server.restart();

    await reportEvery(5, server, vehicle, [OUTSIDE, OUTSIDE]);

    expect(await alertTypes(vehicle)).toEqual(['fence_exit']);
  });

  test.for([
    ['shaken', { event: 'vibration' }],
    ['unlocked', { locked: false }],
  ])('a vehicle that is %s exits at once', async ([, changes], { server }) => {
    const vehicle = await aFencedVehicle(server, INSIDE);

    await vehicle.module.report({ ...OUTSIDE, ...changes });

    expect(await alertTypes(vehicle)).toContain('fence_exit');
  });

  test('a vehicle carried off in small steps exits 100 m from its spot', async ({
    server,
  }) => {
    const vehicle = await aFencedVehicle(server, INSIDE);

    await reportEvery(1, server, vehicle, [230, 270, 295].map(east));

    expect(await alertTypes(vehicle)).toEqual(['fence_exit']);
  });
});

describe('only while locked', () => {
  const fence = { onlyWhileLocked: true };

  test('a ride raises nothing, but the fence knows it has left', async ({
    server,
  }) => {
    const vehicle = await aFencedVehicle(server, { fence });

    await vehicle.module.report(riding(500));

    expect(await alertTypes(vehicle)).toEqual([]);
    expect(await readFences(vehicle)).toMatchObject([{ insideNow: false }]);
  });

  test.for([230, 500])(
    'a ride first seen outside as it locks, at %i m, raises nothing',
    async (metres, { server }) => {
      const vehicle = await aFencedVehicle(server, { fence, ...riding(190) });

      await reportEvery(5, server, vehicle, Array(4).fill(east(metres)));

      expect(await alertTypes(vehicle)).toEqual([]);
    }
  );

  test('a theft after the ride alerts', async ({ server }) => {
    const vehicle = await aFencedVehicle(server, { fence });

    await reportEvery(1, server, vehicle, [riding(500), RACK, east(500)]);

    expect(await alertTypes(vehicle)).toEqual(['fence_exit']);
  });
});

// The test clock starts at 20:00 in Shanghai.
describe('with active hours', () => {
  const activeHours = { from: '22:00', to: '06:00', timeZone: 'Asia/Shanghai' };
  const fence = { activeHours };

  test('a crossing outside them is muted, but noted', async ({ server }) => {
    const vehicle = await aFencedVehicle(server, { fence });

    await vehicle.module.report(east(500));

    expect(await alertTypes(vehicle)).toEqual([]);
    expect(await readFences(vehicle)).toMatchObject([{ insideNow: false }]);
  });

  test('a crossing after midnight alerts', async ({ server }) => {
    const vehicle = await aFencedVehicle(server, { fence });

    await reportEvery(180, server, vehicle, [RACK, east(500)]);

    expect(await alertTypes(vehicle)).toEqual(['fence_exit']);
  });

  test('a vehicle already outside when they begin alerts once', async ({
    server,
  }) => {
    const vehicle = await aFencedVehicle(server, { fence });

    await reportEvery(90, server, vehicle, Array(5).fill(east(500)));

    expect(await alertTypes(vehicle)).toEqual(['fence_exit']);
  });
});
