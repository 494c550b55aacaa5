import { expect } from 'vitest';
import { aRider, aUser, aVehicle } from '../../__tests__/support/builders';
import { httpClient } from '../../__tests__/support/httpClient';
import { test } from '../../__tests__/support/test';
import { aVisitor } from '../../__tests__/support/visitor';

const share = ({ owner, path }, contact) =>
  owner.post(`${path}/members`, { contact });

test('a newcomer finds a shared vehicle at first sign-in', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  await share(vehicle, '(415) 555-0123');

  const { body } = await aVisitor(server, '+14155550123').signIn();

  const vehicles = await httpClient(server.url, body.token).get('/vehicles');
  expect(vehicles.body).toMatchObject([{ id: vehicle.id, role: 'rider' }]);
});

test('sharing does not tell who has an account', async ({ server }) => {
  const { contact } = aUser(server);
  const vehicle = await aVehicle(server);

  const known = await share(vehicle, contact);
  const unknown = await share(vehicle, 'new@example.edu');

  expect([known.status, unknown.status]).toEqual([201, 201]);
  expect(known.body).toEqual({
    ...unknown.body,
    contact,
    userId: expect.any(String),
  });
});

test('sharing twice lists the rider once', async ({ server }) => {
  const vehicle = await aVehicle(server);
  await share(vehicle, 'bo@example.edu');

  const again = await share(vehicle, 'Bo@Example.edu');

  const members = await vehicle.owner.get(`${vehicle.path}/members`);
  expect(members.body).toMatchObject([{ role: 'owner' }, again.body]);
});

test('owners cannot share with themselves', async ({ server }) => {
  const vehicle = await aVehicle(server);

  const answer = await share(vehicle, vehicle.owner.contact);

  expect(answer).toMatchObject({
    status: 409,
    body: { code: 'already_owner' },
  });
});

test('an eleventh rider is refused', async ({ server }) => {
  const vehicle = await aVehicle(server);
  for (let i = 0; i < 10; i++) aRider(server, vehicle);

  const answer = await share(vehicle, 'bo@example.edu');

  expect(answer).toMatchObject({
    status: 409,
    body: { code: 'too_many_riders' },
  });
});

test('a removed rider loses the vehicle', async ({ server }) => {
  const vehicle = await aVehicle(server);
  const rider = aRider(server, vehicle);

  await vehicle.owner.delete(`${vehicle.path}/members/${rider.id}`);

  expect((await rider.get('/vehicles')).body).toEqual([]);
});

test('a rider can leave', async ({ server }) => {
  const vehicle = await aVehicle(server);
  const rider = aRider(server, vehicle);

  await rider.delete(`${vehicle.path}/membership`);

  expect((await rider.get('/vehicles')).body).toEqual([]);
});

test('a transfer swaps the owner and the rider', async ({ server }) => {
  const vehicle = await aVehicle(server);
  const rider = aRider(server, vehicle);

  await vehicle.owner.post(`${vehicle.path}/transfer`, { userId: rider.id });

  expect((await rider.get(`${vehicle.path}/members`)).body).toMatchObject([
    { userId: rider.id, role: 'owner' },
    { userId: vehicle.owner.id, role: 'rider' },
  ]);
});

test('a transfer to a stranger changes nothing', async ({ server }) => {
  const { owner, path } = await aVehicle(server);

  const answer = await owner.post(`${path}/transfer`, {
    userId: aUser(server).id,
  });

  expect(answer.status).toBe(404);
  expect((await owner.get(path)).body.role).toBe('owner');
});

test("proximity unlock is each member's own choice", async ({ server }) => {
  const vehicle = await aVehicle(server);
  const { owner, path } = vehicle;
  const rider = aRider(server, vehicle);

  await rider.patch(`${path}/membership`, { proximityUnlock: true });

  expect((await rider.get(path)).body.proximityUnlock).toBe(true);
  expect((await owner.get(path)).body.proximityUnlock).toBe(false);
});
