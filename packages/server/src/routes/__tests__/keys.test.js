import { deriveKey } from '@kickstand/shared/bluetooth';
import { expect } from 'vitest';
import { aRider, aVehicle } from '../../__tests__/support/builders';
import { aLinkedVehicle } from '../../__tests__/support/commands';
import { test } from '../../__tests__/support/test';
import { hmac } from '../../services/secrets';

const ENDS_OF_ACCESS = {
  'removing a rider': ({ owner, path }, rider) =>
    owner.delete(`${path}/members/${rider.id}`),
  leaving: ({ path }, rider) => rider.delete(`${path}/membership`),
  'a transfer': ({ owner, path }, rider) =>
    owner.post(`${path}/transfer`, { userId: rider.id }),
  unbinding: ({ owner, path }) => owner.delete(path),
  'signing out other phones': (_vehicle, rider) =>
    rider.post('/auth/sign-out-others'),
};

function keyOf(module, role, epoch) {
  const key = deriveKey(hmac, Buffer.from(module.btKey, 'hex'), role, epoch);
  return { key: key.toString('hex'), role, epoch };
}

test('each member gets the key of their own role', async ({ server }) => {
  const vehicle = await aVehicle(server);
  const { owner, path, module } = vehicle;
  const rider = aRider(server, vehicle);

  expect((await owner.get(`${path}/key`)).body).toEqual(
    keyOf(module, 'owner', 1)
  );
  expect((await rider.get(`${path}/key`)).body).toEqual(
    keyOf(module, 'rider', 1)
  );
});

test('members who stay get the key of the new epoch', async ({ server }) => {
  const vehicle = await aVehicle(server);
  const { owner, path, module } = vehicle;

  await aRider(server, vehicle).delete(`${path}/membership`);

  expect((await owner.get(`${path}/key`)).body).toEqual(
    keyOf(module, 'owner', 2)
  );
});

test.for(Object.entries(ENDS_OF_ACCESS))(
  '%s tells the module to refuse the old keys',
  async ([, endAccess], { server }) => {
    const vehicle = await aLinkedVehicle(server);

    await endAccess(vehicle, aRider(server, vehicle));

    expect(await vehicle.link.settings()).toMatchObject([
      { keyEpoch: 1, version: 1 },
      { keyEpoch: 2, version: 2 },
    ]);
  }
);
