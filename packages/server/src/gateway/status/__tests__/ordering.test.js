import { describe, expect } from 'vitest';
import { aVehicle } from '../../../__tests__/support/builders';
import { aCommand, aLinkedVehicle } from '../../../__tests__/support/commands';
import {
  aFencedVehicle,
  alertTypes,
  east,
} from '../../../__tests__/support/fences';
import { test } from '../../../__tests__/support/test';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '../../../time';

const read = async ({ owner, path }) => (await owner.get(path)).body;

function postBatch({ module }, statuses) {
  return module.gateway.post('/gateway/status', statuses.map(module.status));
}

test('old points mixed with live ones do not flip a fence', async ({
  server,
}) => {
  const vehicle = await aFencedVehicle(server, { fence: { alertOn: 'both' } });
  const start = server.clock.now();
  server.clock.skip(MINUTE_MS);

  await postBatch(vehicle, [
    { ts: start + 2000 },
    { ts: start + 1000, ...east(500) },
    { ts: start + 3000, ...east(10) },
    { ts: start + 3000, ...east(500) },
  ]);

  expect(await read(vehicle)).toMatchObject(east(10));
  expect(await alertTypes(vehicle)).toEqual([]);
});

describe('one future-dated message', () => {
  test('counts as now', async ({ server }) => {
    const vehicle = await aVehicle(server);

    await vehicle.module.report({ ts: server.clock.now() + DAY_MS });

    expect((await read(vehicle)).statusAt).toBe(toIso(server.clock.now()));
  });

  test.for([0, 5000])(
    'does not freeze a module that is otherwise %i ms ahead',
    async (leadMs, { server }) => {
      const vehicle = await aVehicle(server, {
        ts: server.clock.now() + DAY_MS,
      });

      await postBatch(vehicle, [
        { ts: server.clock.now() + leadMs, ...east(50) },
      ]);

      expect(await read(vehicle)).toMatchObject(east(50));
    }
  );

  test('does not hide the rest of its backlog', async ({ server }) => {
    const vehicle = await aFencedVehicle(server);
    const start = server.clock.now();
    server.clock.skip(HOUR_MS);

    await postBatch(vehicle, [
      { ts: start + DAY_MS },
      { ts: start + MINUTE_MS, ...east(500) },
    ]);

    expect(await alertTypes(vehicle)).toEqual(['fence_exit']);
  });

  test('changes nothing when it is repeated after later ones', async ({
    server,
  }) => {
    const leap = { ts: server.clock.now() + DAY_MS, locked: false };
    const vehicle = await aVehicle(server, leap);
    await vehicle.module.report({ locked: true });

    await vehicle.module.report(leap);

    expect((await read(vehicle)).locked).toBe(true);
  });
});

describe('with a clock that runs ahead', () => {
  const outAndBack = ts => [
    { ts, ...east(500) },
    { ts: ts + 1000, locked: false },
  ];

  test('every message of a batch counts', async ({ server }) => {
    const vehicle = await aFencedVehicle(server);

    await postBatch(vehicle, outAndBack(server.clock.now() + HOUR_MS));

    expect((await read(vehicle)).locked).toBe(false);
    expect(await alertTypes(vehicle)).toEqual(['fence_exit']);
  });

  test.for([0, 2])(
    'a batch repeated %i minutes later changes nothing',
    async (minutes, { server }) => {
      const vehicle = await aFencedVehicle(server);
      const batch = outAndBack(server.clock.now() + MINUTE_MS);
      await postBatch(vehicle, batch);
      const before = await read(vehicle);
      server.clock.skip(minutes * MINUTE_MS);

      await postBatch(vehicle, batch);

      expect(await read(vehicle)).toEqual(before);
      expect(await alertTypes(vehicle)).toEqual(['fence_exit']);
    }
  );
});

describe('after a confirmed lock command', () => {
  async function aRemotelyLockedVehicle(server) {
    const vehicle = await aLinkedVehicle(server, {
      locked: false,
      ts: server.clock.now() - 5 * MINUTE_MS,
    });
    await vehicle.link.obey(await aCommand(vehicle, 'lock'));
    return vehicle;
  }

  test('older statuses give their readings but do not undo it', async ({
    server,
  }) => {
    const vehicle = await aRemotelyLockedVehicle(server);
    const now = server.clock.now();

    await postBatch(vehicle, [
      { ts: now - MINUTE_MS, locked: true },
      { ts: now - 1000, locked: false, batteryPct: 70 },
    ]);

    expect(await read(vehicle)).toMatchObject({
      locked: true,
      armed: true,
      batteryPct: 70,
    });
  });

  test('a newer status unlocks', async ({ server }) => {
    const vehicle = await aRemotelyLockedVehicle(server);

    await vehicle.module.report({ locked: false });

    expect((await read(vehicle)).locked).toBe(false);
  });

  test('a lagging clock can report the lock and then an unlock', async ({
    server,
  }) => {
    const vehicle = await aRemotelyLockedVehicle(server);
    const now = server.clock.now();

    await postBatch(vehicle, [
      { ts: now - 3000, locked: true },
      { ts: now - 1000, locked: false },
    ]);

    expect((await read(vehicle)).locked).toBe(false);
  });
});
