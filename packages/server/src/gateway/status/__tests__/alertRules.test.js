import { describe, expect, vi } from 'vitest';
import { aRider, aUser, aVehicle } from '../../../__tests__/support/builders';
import { postBluetoothRecord } from '../../../__tests__/support/commands';
import {
  alertTypes,
  east,
  reportEvery,
} from '../../../__tests__/support/fences';
import { test } from '../../../__tests__/support/test';

const SHAKEN = { event: 'vibration' };

describe('vibration', () => {
  test('alerts at most every five minutes', async ({ server }) => {
    const vehicle = await aVehicle(server);

    await reportEvery(1, server, vehicle, Array(6).fill(SHAKEN));

    expect(await alertTypes(vehicle)).toEqual(['vibration', 'vibration']);
  });

  test('raises nothing while the vehicle is not armed', async ({ server }) => {
    const vehicle = await aVehicle(server);

    await vehicle.module.report({ ...SHAKEN, locked: false });

    expect(await alertTypes(vehicle)).toEqual([]);
  });
});

describe('low battery', () => {
  test.for([
    [[16, 15], 0],
    [[14, 13, 19, 14], 1],
    [[14, 20, 14], 2],
  ])('levels of %j alert %i times', async ([levels, times], { server }) => {
    const vehicle = await aVehicle(server);

    await reportEvery(
      5,
      server,
      vehicle,
      levels.map(batteryPct => ({ batteryPct }))
    );

    expect(await alertTypes(vehicle)).toEqual(Array(times).fill('low_battery'));
  });

  test('alerts the next owner afresh', async ({ server }) => {
    const { owner, path, module } = await aVehicle(server, { batteryPct: 9 });
    const buyer = aUser(server);
    await owner.delete(path);
    await buyer.post('/vehicles/bind', {
      vin: module.vin,
      code: module.bindingCode,
    });

    await module.report({ batteryPct: 8 });

    expect(await alertTypes({ owner: buyer })).toEqual(['low_battery']);
  });
});

describe('a lost vehicle', () => {
  async function aLostVehicle(server) {
    const vehicle = await aVehicle(server);
    await vehicle.owner.patch(vehicle.path, { lostMode: true });
    return vehicle;
  }

  test('alerts each time it is 100 m from the spot last reported', async ({
    server,
  }) => {
    const vehicle = await aLostVehicle(server);

    await reportEvery(6, server, vehicle, [60, 120, 180, 240].map(east));

    expect((await vehicle.owner.get('/alerts')).body.items).toMatchObject([
      { type: 'lost_moved', ...east(240) },
      { type: 'lost_moved', ...east(120) },
    ]);
  });

  test('on the move alerts at most every five minutes', async ({ server }) => {
    const vehicle = await aLostVehicle(server);

    await reportEvery(2, server, vehicle, [200, 400, 600, 600].map(east));

    expect(await alertTypes(vehicle)).toEqual(['lost_moved', 'lost_moved']);
  });

  test('that is shaken raises one alert, not two', async ({ server }) => {
    const vehicle = await aLostVehicle(server);

    await vehicle.module.report(SHAKEN);

    expect(await alertTypes(vehicle)).toEqual(['lost_moved']);
  });

  test('that was found and lost again is watched from its new spot', async ({
    server,
  }) => {
    const vehicle = await aLostVehicle(server);
    await vehicle.module.report();
    await vehicle.owner.patch(vehicle.path, { lostMode: false });
    await vehicle.module.report(east(900));
    await vehicle.owner.patch(vehicle.path, { lostMode: true });

    await vehicle.module.report(east(900));

    expect(await alertTypes(vehicle)).toEqual([]);
  });
});

describe('an unlocked vehicle', () => {
  const UNLOCKED = { locked: false };

  test('left standing alerts once, whatever speed its GPS claims', async ({
    server,
  }) => {
    const vehicle = await aVehicle(server, UNLOCKED);

    await reportEvery(
      5,
      server,
      vehicle,
      Array(5).fill({ ...UNLOCKED, speedKmh: 28 })
    );

    expect(await alertTypes(vehicle)).toEqual(['left_unlocked']);
  });

  test('alerts on a report that comes a moment before the ten minutes', async ({
    server,
  }) => {
    const vehicle = await aVehicle(server, UNLOCKED);

    await reportEvery(4.99, server, vehicle, [UNLOCKED, UNLOCKED]);

    expect(await alertTypes(vehicle)).toEqual(['left_unlocked']);
  });

  test('on a long ride with short stops raises nothing', async ({ server }) => {
    const vehicle = await aVehicle(server, UNLOCKED);

    await reportEvery(
      9,
      server,
      vehicle,
      [100, 101, 101, 102].map(odometerKm => ({ ...UNLOCKED, odometerKm }))
    );

    expect(await alertTypes(vehicle)).toEqual([]);
  });

  test('that was locked in between starts its ten minutes again', async ({
    server,
  }) => {
    const vehicle = await aVehicle(server, UNLOCKED);

    await reportEvery(5, server, vehicle, [
      { locked: true },
      UNLOCKED,
      UNLOCKED,
    ]);

    expect(await alertTypes(vehicle)).toEqual([]);
  });

  test('reminds the rider who unlocked it', async ({ server }) => {
    const vehicle = await aVehicle(server);
    const rider = aRider(server, vehicle);
    await vehicle.module.report(UNLOCKED);
    await postBluetoothRecord(vehicle, { by: rider, at: server.clock.now() });
    const pushedTo = vi.fn();
    server.ctx.events.on('pushQueued', pushedTo);

    await reportEvery(10, server, vehicle, [UNLOCKED]);

    expect(pushedTo.mock.calls).toEqual([[rider.id]]);
  });
});
