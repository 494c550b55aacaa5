import { setImmediate } from 'node:timers/promises';
import { expect, vi } from 'vitest';
import { anAlert } from '../../__tests__/support/alerts';
import { aRider, aUser, aVehicle } from '../../__tests__/support/builders';
import { aPhone } from '../../__tests__/support/pushPhone';
import { test } from '../../__tests__/support/test';

/** Lets each minute's messages succeed or fail before the next begins. */
async function liveThrough(server, minutes) {
  for (let minute = 0; minute < minutes; minute++) {
    server.clock.skip(60_000);
    await setImmediate();
  }
}

test('a theft alert that no phone has shown is mailed after a minute', async ({
  server,
}) => {
  const vehicle = await aVehicle(server, { nickname: '<b>Blue</b>' });
  anAlert(server, vehicle, { type: 'fence_exit', fenceName: 'Dorm' });

  await liveThrough(server, 1);

  expect(server.outbox).toEqual([
    {
      to: vehicle.owner.contact,
      subject: 'Kickstand theft alert',
      text: 'Kickstand: "<b>Blue</b>" left "Dorm". Open the app to see where it is.',
    },
  ]);
});

test('nothing is sent within the minute', async ({ server }) => {
  anAlert(server, await aVehicle(server));

  server.clock.skip(59_999);

  expect(server.outbox).toEqual([]);
});

test('someone who signs in by phone gets an SMS', async ({ server }) => {
  const sms = vi.spyOn(server.ctx.senders, 'sms');
  const owner = aUser(server, '+12025550143');
  anAlert(server, await aVehicle(server, { owner }));

  await liveThrough(server, 1);

  expect(sms.mock.calls).toMatchObject([[{ to: '+12025550143' }]]);
});

test('an alert that a phone has shown is not mailed', async ({ server }) => {
  const vehicle = await aVehicle(server);
  const phone = await aPhone(server, vehicle.owner);
  anAlert(server, vehicle);
  await phone.acknowledgeAll({ shown: true });

  await liveThrough(server, 2);

  expect(server.outbox).toHaveLength(0);
});

test('an alert that a phone got but could not show is mailed', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  const phone = await aPhone(server, vehicle.owner);
  anAlert(server, vehicle);
  await phone.acknowledgeAll({ shown: false });

  await liveThrough(server, 2);

  expect(server.outbox).toHaveLength(1);
});

test('a low battery is never mailed', async ({ server }) => {
  anAlert(server, await aVehicle(server), { type: 'low_battery' });

  await liveThrough(server, 2);

  expect(server.outbox).toEqual([]);
});

test('a removed rider is not mailed', async ({ server }) => {
  const vehicle = await aVehicle(server);
  const rider = aRider(server, vehicle);
  anAlert(server, vehicle, { type: 'lost_moved' });
  await vehicle.owner.delete(`${vehicle.path}/members/${rider.id}`);

  await liveThrough(server, 2);

  expect(server.outbox).toMatchObject([{ to: vehicle.owner.contact }]);
});

test('a vehicle sends one message in 15 minutes, also across a restart', async ({
  server,
}) => {
  const vehicle = await aVehicle(server);
  anAlert(server, vehicle);
  await liveThrough(server, 1);
  await server.restart();
  anAlert(server, vehicle);

  await liveThrough(server, 14);

  expect(server.outbox).toHaveLength(1);
});

test('of the alerts held back, only the newest follows', async ({ server }) => {
  const vehicle = await aVehicle(server);
  anAlert(server, vehicle);
  await liveThrough(server, 1);
  anAlert(server, vehicle);
  anAlert(server, vehicle, { type: 'fence_exit', fenceName: 'Dorm' });

  await liveThrough(server, 45);

  expect(server.outbox.map(({ text }) => text)).toEqual([
    expect.stringContaining('was shaken'),
    expect.stringContaining('left "Dorm"'),
  ]);
});

test('a restart within the minute loses no message', async ({ server }) => {
  anAlert(server, await aVehicle(server));
  await server.restart();

  await liveThrough(server, 1);

  expect(server.outbox).toHaveLength(1);
});

test('a message that fails is sent a minute later', async ({ server }) => {
  vi.spyOn(server.ctx.senders, 'mail').mockRejectedValueOnce(new Error('down'));
  anAlert(server, await aVehicle(server));

  await liveThrough(server, 2);

  expect(server.outbox).toHaveLength(1);
});

test('a sender that stays down is given up after seven tries', async ({
  server,
}) => {
  const mail = vi.spyOn(server.ctx.senders, 'mail');
  mail.mockRejectedValue(new Error('down'));
  anAlert(server, await aVehicle(server));

  await liveThrough(server, 120);

  expect(mail).toHaveBeenCalledTimes(7);
});

test("a message that hangs holds up nobody else's", async ({ server }) => {
  const mail = vi.spyOn(server.ctx.senders, 'mail');
  mail.mockReturnValueOnce(new Promise(() => {}));
  anAlert(server, await aVehicle(server));
  anAlert(server, await aVehicle(server));

  await liveThrough(server, 1);

  expect(mail).toHaveBeenCalledTimes(2);
  expect(server.outbox).toHaveLength(1);
});
