// The module's Bluetooth side, with keys that the real server hands out.

import { decodeAdvertisement } from '@kickstand/shared/bluetooth';
import { expect } from 'vitest';
import {
  aRider,
  aVehicle,
} from '../../../packages/server/src/__tests__/support/builders';
import { keyOf, sign, test } from './support/simulate';

const TWO_MINUTES_MS = 120_000;

const advertisedLock = module =>
  decodeAdvertisement(module.advertisement()).lock;

async function reportLost(vehicle, module) {
  await vehicle.owner.patch(vehicle.path, { lostMode: true });
  await module.settled();
}

async function aRemovedRidersKey(server, vehicle) {
  const rider = aRider(server, vehicle);
  const key = await keyOf(vehicle, rider);
  await vehicle.owner.delete(`${vehicle.path}/members/${rider.id}`);
  return key;
}

test('a signed unlock opens and disarms the vehicle', async ({
  vehicle,
  module,
}) => {
  const reply = sign(module, await keyOf(vehicle), 'unlock').send();

  expect(reply).toEqual({ result: 'ok', locked: false, armed: false });
});

test('a replayed frame is refused', async ({ vehicle, module }) => {
  const unlock = sign(module, await keyOf(vehicle), 'unlock');
  unlock.send();
  await module.lockByHand();

  expect(unlock.send()).toEqual({ result: 'badTag' });
  expect(module.state.locked).toBe(true);
});

test('a frame held back does not answer a later challenge', async ({
  vehicle,
  module,
}) => {
  const key = await keyOf(vehicle);
  const { frame } = sign(module, key, 'unlock');

  expect(sign(module, key, 'unlock').send(frame)).toEqual({ result: 'badTag' });
});

test('a honk altered into an unlock is refused', async ({
  vehicle,
  module,
}) => {
  const honk = sign(module, await keyOf(vehicle), 'honk');

  expect(honk.send(honk.frame.with(1, 0x01))).toEqual({ result: 'badTag' });
  expect(module.state.locked).toBe(true);
});

test("another vehicle's key is refused", async ({ server, module }) => {
  const otherKey = await keyOf(await aVehicle(server));

  expect(sign(module, otherKey, 'unlock').send()).toEqual({ result: 'badTag' });
  expect(module.state.locked).toBe(true);
});

test("a rider's key cannot claim to be the owner's", async ({
  server,
  vehicle,
  module,
}) => {
  const key = await keyOf(vehicle, aRider(server, vehicle));

  expect(sign(module, { ...key, role: 'owner' }, 'unlock').send()).toEqual({
    result: 'badTag',
  });
});

test("a removed rider's key is out of date", async ({
  server,
  vehicle,
  module,
}) => {
  const key = await aRemovedRidersKey(server, vehicle);
  await module.settled();

  expect(sign(module, key, 'unlock').send()).toMatchObject({
    result: 'keyOutOfDate',
    locked: true,
  });
});

test("the owner's phone carries a revocation to a vehicle with no signal", async ({
  server,
  vehicle,
  module,
}) => {
  await module.setSignal(false);
  const oldKey = await aRemovedRidersKey(server, vehicle);
  const before = sign(module, oldKey, 'honk').send();

  sign(module, await keyOf(vehicle), 'honk').send();

  expect(before.result).toBe('ok');
  expect(sign(module, oldKey, 'honk').send().result).toBe('keyOutOfDate');
});

test('an epoch claimed by a forged frame is not adopted', async ({
  vehicle,
  module,
}) => {
  const key = await keyOf(vehicle);

  sign(module, { ...key, epoch: key.epoch + 1 }, 'honk').send();

  expect(sign(module, key, 'unlock').send().result).toBe('ok');
});

test("a rider's unlock is refused in lost mode", async ({
  server,
  vehicle,
  module,
}) => {
  const key = await keyOf(vehicle, aRider(server, vehicle));
  await reportLost(vehicle, module);

  expect(sign(module, key, 'unlock').send()).toMatchObject({
    result: 'lost',
    locked: true,
  });
});

test("the owner's unlock is allowed in lost mode", async ({
  vehicle,
  module,
}) => {
  await reportLost(vehicle, module);

  expect(sign(module, await keyOf(vehicle), 'unlock').send()).toMatchObject({
    result: 'ok',
    locked: false,
  });
});

test('a moving vehicle refuses to lock', async ({ vehicle, module }) => {
  await module.setRiding(true);

  expect(sign(module, await keyOf(vehicle), 'lock').send()).toMatchObject({
    result: 'moving',
    locked: false,
  });
});

test('it locks again two minutes after an unused proximity unlock', async ({
  server,
  vehicle,
  module,
}) => {
  sign(module, await keyOf(vehicle), 'unlock', true).send();

  server.clock.advance(TWO_MINUTES_MS + 7000);

  expect(advertisedLock(module)).toEqual({
    locked: true,
    relocked: true,
    secondsSinceLock: 7,
  });
});

test('riding off cancels the relock', async ({ server, vehicle, module }) => {
  sign(module, await keyOf(vehicle), 'unlock', true).send();
  await module.setRiding(true);
  await module.setRiding(false);

  server.clock.advance(TWO_MINUTES_MS);

  expect(module.state.locked).toBe(false);
});

test('walking up to a vehicle that was unlocked by a tap starts no relock', async ({
  server,
  vehicle,
  module,
}) => {
  const key = await keyOf(vehicle);
  sign(module, key, 'unlock').send();
  sign(module, key, 'unlock', true).send();

  server.clock.advance(TWO_MINUTES_MS);

  expect(module.state.locked).toBe(false);
});

test("a member's lock is advertised as no relock", async ({
  server,
  vehicle,
  module,
}) => {
  sign(module, await keyOf(vehicle), 'lock').send();

  server.clock.advance(3000);

  expect(advertisedLock(module)).toEqual({
    locked: true,
    relocked: false,
    secondsSinceLock: 3,
  });
});

test('a connected module neither advertises nor takes a second phone', ({
  module,
}) => {
  module.connect();

  expect(module.advertisement()).toBeNull();
  expect(module.connect()).toBe(false);
});
