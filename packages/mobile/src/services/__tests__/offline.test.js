// What the phone keeps for use with no network: the queue, keys and the cache.

import { screen } from '@testing-library/react-native';
import {
  aPhone,
  aSignedInPhone,
  everythingOn,
} from '../../__tests__/support/phone';
import {
  aRider,
  aServer,
  aUser,
  aVehicle,
  commandsOf,
  pass,
  SECOND,
  settle,
} from '../../__tests__/support/world';
import { beginSession } from '../session';
import savedInFormat1 from './savedInFormat1.json';

let server;
beforeEach(async () => (server = await aServer()));

/** Oldest first, read through a session of its own. */
async function typesOn({ owner, path }) {
  const commands = await commandsOf({
    owner: aUser(server, owner.contact),
    path,
  });
  return commands.map(({ type }) => type).reverse();
}

const syncs = phone =>
  phone.requests.filter(line => line.endsWith('/bluetooth-commands'));

async function anOfflinePhone(user, ...vehicles) {
  const phone = await aSignedInPhone(server, user, {
    modules: vehicles.map(({ module }) => module),
  });
  await phone.set({ airplaneMode: true });
  return phone;
}

function sendOverBluetooth(phone, vehicle, type) {
  phone.standAt(vehicle.module, 1);
  phone.runtime.control.tap({
    vehicleId: vehicle.id,
    type,
    channel: 'bluetooth',
  });
  return pass(server, SECOND);
}

describe('the queue', () => {
  async function aQueuedHonk() {
    const vehicle = await aVehicle(server);
    const phone = await anOfflinePhone(vehicle.owner, vehicle);
    await sendOverBluetooth(phone, vehicle, 'honk');
    return { vehicle, phone };
  }

  test('it syncs once and in order when the network returns', async () => {
    const { vehicle, phone } = await aQueuedHonk();
    await sendOverBluetooth(phone, vehicle, 'unlock');
    await sendOverBluetooth(phone, vehicle, 'lock');

    await phone.set({ airplaneMode: false });

    expect(await typesOn(vehicle)).toEqual(['honk', 'unlock', 'lock']);
    expect(syncs(phone)).toHaveLength(3);
  });

  test('it survives a restart', async () => {
    const { vehicle, phone } = await aQueuedHonk();
    phone.kill();
    await phone.set({ airplaneMode: false });

    await phone.startHeadless();

    expect(await typesOn(vehicle)).toEqual(['honk']);
  });

  test('it tries again in the background after the server was unreachable', async () => {
    const { vehicle, phone } = await aQueuedHonk();
    const carryAsUsual = phone.carry;
    phone.carry = async () => new Response('Bad gateway', { status: 502 });
    await phone.set({ airplaneMode: false, foreground: false });

    phone.carry = carryAsUsual;
    await pass(server, 30 * SECOND);

    expect(await typesOn(vehicle)).toEqual(['honk']);
  });

  test('a row that is refused for good does not block the next', async () => {
    const borrowed = await aVehicle(server);
    const rider = aRider(server, borrowed);
    const own = await aVehicle(server, { owner: rider });
    const phone = await anOfflinePhone(rider, borrowed, own);
    await sendOverBluetooth(phone, borrowed, 'honk');
    await sendOverBluetooth(phone, own, 'flash');
    await borrowed.owner.delete(`${borrowed.path}/members/${rider.id}`);

    await phone.set({ airplaneMode: false });

    expect(await typesOn(own)).toEqual(['flash']);
  });

  async function signInAfterSessionEnds({ vehicle, phone }, person) {
    await vehicle.owner.post('/auth/sign-out');
    await phone.set({ airplaneMode: false });
    await settle(() =>
      beginSession(phone.runtime, { token: person.token, user: person.user })
    );
  }

  test('it outlasts an ended session for the same person', async () => {
    const queued = await aQueuedHonk();

    await signInAfterSessionEnds(
      queued,
      aUser(server, queued.vehicle.owner.contact)
    );

    expect(await typesOn(queued.vehicle)).toEqual(['honk']);
  });

  test('it passes to no other account', async () => {
    const queued = await aQueuedHonk();

    await signInAfterSessionEnds(queued, aRider(server, queued.vehicle));

    expect(await typesOn(queued.vehicle)).toEqual([]);
  });

  test('signing out syncs it first', async () => {
    const { vehicle, phone } = await aQueuedHonk();
    const carryAsUsual = phone.carry;
    phone.carry = () => Promise.reject(new TypeError('Network request failed'));
    await phone.set({ airplaneMode: false });
    phone.carry = carryAsUsual;

    await settle(phone.runtime.signOut);

    expect(await typesOn(vehicle)).toEqual(['honk']);
  });
});

describe('keys', () => {
  const keyFetches = phone =>
    phone.requests.filter(line => line.endsWith('/key'));

  test('a key is fetched once, however often the vehicle reports', async () => {
    const vehicle = await aVehicle(server);
    const phone = await aSignedInPhone(server, vehicle.owner);
    await vehicle.module.setBattery(50);

    await pass(server, 10 * SECOND);

    expect(keyFetches(phone)).toHaveLength(1);
  });

  test("the owner's phone carries a revocation to a vehicle with no signal", async () => {
    const vehicle = await aVehicle(server);
    const rider = aRider(server, vehicle);
    const ridersPhone = await anOfflinePhone(rider, vehicle);
    const ownersPhone = await aSignedInPhone(server, vehicle.owner, {
      modules: [vehicle.module],
    });
    await vehicle.module.setSignal(false);
    await vehicle.owner.delete(`${vehicle.path}/members/${rider.id}`);
    await pass(server, 5 * SECOND);
    await sendOverBluetooth(ownersPhone, vehicle, 'flash');

    await sendOverBluetooth(ridersPhone, vehicle, 'unlock');

    expect(vehicle.module.state.obeyed).toEqual(['flash']);
  });

  test("a removed rider's phone drops the vehicle and its key at next contact", async () => {
    const vehicle = await aVehicle(server);
    const rider = aRider(server, vehicle);
    const phone = await anOfflinePhone(rider, vehicle);
    await vehicle.owner.delete(`${vehicle.path}/members/${rider.id}`);

    await phone.set({ airplaneMode: false });

    expect(everythingOn(phone)).not.toContain(vehicle.id);
  });
});

test('a cache left without its session passes to no other account', async () => {
  const vehicle = await aVehicle(server);
  const phone = await anOfflinePhone(vehicle.owner, vehicle);
  phone.kill();
  await phone.device.keychain.clear();
  await phone.startHeadless();
  const { token, user } = aUser(server);

  await settle(() => beginSession(phone.runtime, { token, user }));

  expect(everythingOn(phone)).not.toContain(vehicle.id);
});

describe('what format 1 stored', () => {
  async function openOn(disk) {
    const phone = aPhone(server, { airplaneMode: true });
    for (const [name, value] of Object.entries(disk)) {
      phone.disk[name] =
        typeof value === 'string' ? value : JSON.stringify(value);
    }
    await phone.open();
    return phone.runtime.store.getState();
  }

  test('the cache opens', async () => {
    await openOn(savedInFormat1);

    expect(screen.getByText('Blue Jay')).toBeOnTheScreen();
    expect(screen.getByText('Unlocked')).toBeOnTheScreen();
  });

  test('a toggle that was never sent opens, with its pause', async () => {
    await openOn(savedInFormat1);

    expect(
      screen.getByText(/^Paused until .* after your lock$/)
    ).toBeOnTheScreen();
  });

  test('the queue opens whole, also beside a damaged cache', async () => {
    const { queue } = await openOn({
      ...savedInFormat1,
      'storage/garage': '{"format":1,"sta',
    });

    expect(queue).toEqual(savedInFormat1['storage/queue'].state);
  });
});
