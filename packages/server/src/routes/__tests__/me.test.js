import { expect } from 'vitest';
import { aRider, aUser, aVehicle } from '../../__tests__/support/builders';
import { test } from '../../__tests__/support/test';
import { DAY_MS } from '../../time';

const SIGNED_OUT = { status: 401, body: { code: 'signed_out' } };

test('a new name is tidied and kept', async ({ server }) => {
  const user = aUser(server);

  await user.patch('/me', { displayName: " 小明\n O'Neil " });

  expect((await user.get('/me')).body.displayName).toBe("小明 O'Neil");
});

test.for([' ', 'a'.repeat(31), 7])(
  'the name %j is refused',
  async (displayName, { server }) => {
    const answer = await aUser(server).patch('/me', { displayName });

    expect(answer.status).toBe(400);
  }
);

test('signing out ends the session of that phone alone', async ({ server }) => {
  const phone = aUser(server);
  const tablet = aUser(server, phone.contact);

  await phone.post('/auth/sign-out');

  expect(await phone.get('/me')).toMatchObject(SIGNED_OUT);
  expect((await tablet.get('/me')).status).toBe(200);
});

test('signing out other phones keeps this one and other people', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  const rider = aRider(server, vehicle);
  const lostPhone = aUser(server, vehicle.owner.contact);

  await vehicle.owner.post('/auth/sign-out-others');

  expect(await lostPhone.get('/me')).toMatchObject(SIGNED_OUT);
  expect((await vehicle.owner.get('/me')).status).toBe(200);
  expect((await rider.get('/me')).status).toBe(200);
});

test('a session unused for 90 days ends', async ({ server }) => {
  const user = aUser(server);

  server.clock.skip(90 * DAY_MS);

  expect(await user.get('/me')).toMatchObject(SIGNED_OUT);
});

test('a session in use does not end', async ({ server }) => {
  const user = aUser(server);
  server.clock.skip(80 * DAY_MS);
  await user.get('/me');

  server.clock.skip(80 * DAY_MS);

  expect((await user.get('/me')).status).toBe(200);
});

test('a session past 600 requests a minute is slowed, and no other', async ({
  server,
}) => {
  const user = aUser(server);
  for (let i = 0; i < 600; i++) await user.get('/me');

  expect(await user.get('/me')).toMatchObject({
    status: 429,
    body: { message: 'Too many requests. Try again in a minute.' },
  });
  expect((await aUser(server).get('/me')).status).toBe(200);
});
