import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { anAlert } from '../../__tests__/support/alerts';
import { aRider, aUser, aVehicle } from '../../__tests__/support/builders';
import {
  aPhone,
  aPushToken,
  connectPhone,
  openStream,
} from '../../__tests__/support/pushPhone';
import { test } from '../../__tests__/support/test';

const typesOn = async phone => (await phone.alerts()).map(({ type }) => type);

describe('delivery', () => {
  test('a phone gets each alert once, as the list shows it', async ({
    server,
  }) => {
    const vehicle = await aVehicle(server);
    const phone = await aPhone(server, vehicle.owner);

    anAlert(server, vehicle, { type: 'vibration' });
    anAlert(server, vehicle, { type: 'fence_exit', fenceName: 'Dorm' });

    const { items } = (await vehicle.owner.get('/alerts')).body;
    expect(await phone.alerts()).toEqual([items[1], items[0]]);
  });

  test('alerts raised while the phone was away arrive in order', async ({
    server,
  }) => {
    const vehicle = await aVehicle(server);
    const token = await aPushToken(vehicle.owner);
    anAlert(server, vehicle, { type: 'vibration' });
    anAlert(server, vehicle, { type: 'low_battery' });

    await aPushToken(vehicle.owner, token);
    const phone = await connectPhone(server, token);

    expect(await typesOn(phone)).toEqual(['vibration', 'low_battery']);
  });

  test('a restart neither repeats an acknowledged alert nor loses another', async ({
    server,
  }) => {
    const vehicle = await aVehicle(server);
    const before = await aPhone(server, vehicle.owner);
    anAlert(server, vehicle, { type: 'vibration' });
    await before.acknowledgeAll({ shown: true });
    anAlert(server, vehicle, { type: 'low_battery' });
    await before.alerts();

    await server.restart();

    const after = await connectPhone(server, before.token);
    expect(await typesOn(after)).toEqual(['low_battery']);
  });

  test("one phone's acknowledgement takes nothing from another", async ({
    server,
  }) => {
    const vehicle = await aVehicle(server);
    const phone = await aPhone(server, vehicle.owner);
    const spareToken = await aPushToken(aUser(server, vehicle.owner.contact));
    anAlert(server, vehicle);

    await phone.acknowledgeAll({ shown: true });

    const spare = await connectPhone(server, spareToken);
    expect(await typesOn(spare)).toEqual(['vibration']);
  });

  test('a freshly signed-in phone gets no earlier alerts', async ({
    server,
  }) => {
    const vehicle = await aVehicle(server);
    anAlert(server, vehicle);

    const phone = await aPhone(server, vehicle.owner);

    expect(await phone.alerts()).toEqual([]);
  });

  test('an alert that has been read is no longer pushed', async ({
    server,
  }) => {
    const vehicle = await aVehicle(server);
    const token = await aPushToken(vehicle.owner);
    anAlert(server, vehicle);

    await vehicle.owner.post('/alerts/read');

    expect(await typesOn(await connectPhone(server, token))).toEqual([]);
  });

  test('a removed rider loses the pushes queued for them', async ({
    server,
  }) => {
    const vehicle = await aVehicle(server);
    const rider = aRider(server, vehicle);
    const token = await aPushToken(rider);
    anAlert(server, vehicle, { type: 'lost_moved' });

    await vehicle.owner.delete(`${vehicle.path}/members/${rider.id}`);

    expect(await typesOn(await connectPhone(server, token))).toEqual([]);
  });

  test('a phone hears a heartbeat on arrival and after 30 s', async ({
    server,
  }) => {
    const phone = await aPhone(server, aUser(server));

    server.clock.advance(30_000);

    await phone.alerts();
    expect(phone.messages).toEqual([
      { type: 'heartbeat' },
      { type: 'heartbeat' },
    ]);
  });
});

describe('admission', () => {
  test('a phone may say hello just before it registers', async ({ server }) => {
    const vehicle = await aVehicle(server);
    const phone = await connectPhone(server, randomUUID());
    await aPushToken(vehicle.owner, phone.token);
    server.clock.advance(10_000);

    anAlert(server, vehicle);

    expect(await typesOn(phone)).toEqual(['vibration']);
  });

  test('a silent socket is closed after 10 s', async ({ server }) => {
    const stream = await openStream(server);

    server.clock.advance(10_000);

    expect(await stream.closeCode).toBe(4401);
  });

  test('an unknown token hears nothing and is closed after 10 s', async ({
    server,
  }) => {
    const phone = await connectPhone(server, randomUUID());

    server.clock.advance(10_000);

    expect(await phone.closeCode).toBe(4401);
    expect(phone.messages).toEqual([]);
  });

  test('a token short enough to guess opens no stream', async ({ server }) => {
    const token = await aPushToken(aUser(server), 'my-phone');

    const phone = await connectPhone(server, token);

    expect(await phone.closeCode).toBe(4400);
  });

  test('a message that is not JSON closes the socket', async ({ server }) => {
    const stream = await openStream(server);

    stream.socket.send('hello');

    expect(await stream.closeCode).toBe(4400);
  });

  test('signing out closes the stream at once', async ({ server }) => {
    const user = aUser(server);
    const phone = await aPhone(server, user);

    await user.post('/auth/sign-out');

    expect(await phone.closeCode).toBe(4401);
  });

  test('signing out other phones leaves only this one listening', async ({
    server,
  }) => {
    const vehicle = await aVehicle(server);
    const kept = await aPhone(server, vehicle.owner);
    const lost = await aPhone(server, aUser(server, vehicle.owner.contact));

    await vehicle.owner.post('/auth/sign-out-others');
    anAlert(server, vehicle);

    expect(await typesOn(kept)).toEqual(['vibration']);
    expect(await typesOn(lost)).toEqual([]);
    expect(await lost.closeCode).toBe(4401);
  });
});
