// Proximity unlock with no screen mounted and the app in the background.

import { aSignedInPhone } from '../../../__tests__/support/phone';
import {
  aRider,
  aServer,
  aVehicle,
  MINUTE,
  pass,
  SECOND,
  settle,
} from '../../../__tests__/support/world';
import { switchProximity } from '../toggle';
import { suspendLikeIos } from './support/suspendLikeIos';

const NIGHT = 8 * 60 * MINUTE;

let server, vehicle, module;
beforeEach(async () => {
  server = await aServer();
  vehicle = await aVehicle(server);
  module = vehicle.module;
});

const wait = seconds => pass(server, seconds * SECOND, 250);
const sleep = ms => settle(() => server.clock.skip(ms));

/** The toggle goes on, and the phone is put away and carried out of range. */
async function aPocketedPhone({
  as = vehicle.owner,
  inSight = true,
  ...setup
} = {}) {
  const phone = await aSignedInPhone(server, as, {
    modules: [module],
    ...setup,
  });
  if (setup.platform === 'ios') {
    phone.kill();
    suspendLikeIos(phone);
    await phone.startHeadless();
  }
  phone.standAt(module, inSight ? 20 : 100);
  await settle(() => switchProximity(phone.runtime, vehicle.id, true));
  phone.leave(module);
  await phone.set({ foreground: false });
  await wait(10);
  return phone;
}

async function walkUp(phone) {
  phone.walkUp(module);
  await wait(20);
}

describe.each(['android', 'ios'])('on %s', platform => {
  let phone;
  beforeEach(async () => (phone = await aPocketedPhone({ platform })));

  test('walking up still unlocks after a long time in the background', async () => {
    await sleep(NIGHT);

    await walkUp(phone);

    expect(module.state.obeyed).toEqual(['unlock']);
  });

  test('it recovers after Bluetooth was off', async () => {
    await phone.set({ radioOn: false });
    await wait(5);
    await phone.set({ radioOn: true });

    await walkUp(phone);

    expect(module.state.obeyed).toEqual(['unlock']);
  });

  test('with no network, it opens again after the relock of a walk past', async () => {
    await phone.set({ airplaneMode: true });
    await walkUp(phone);
    phone.leave(module);
    await wait(130);

    await walkUp(phone);

    expect(module.state.obeyed).toEqual(['unlock', 'unlock']);
  });

  test('under a bedroom window it stays locked, through a sleep and a restart', async () => {
    phone.standAt(module, 1.5);
    await wait(2);
    await module.lockByHand();

    await sleep(NIGHT);
    await wait(20);
    phone.kill();
    await sleep(NIGHT);
    await phone.startHeadless();
    await wait(20);

    expect(module.state.obeyed).toEqual([]);
  });

  test("another member's lock holds though Bluetooth was off at the time", async () => {
    await phone.set({ radioOn: false, airplaneMode: true });
    phone.standAt(module, 1.5);
    await wait(1);
    await module.lockByHand();
    await wait(15);
    await sleep(NIGHT);

    await phone.set({ radioOn: true });
    await wait(20);

    expect(module.state.obeyed).toEqual([]);
  });

  test('having walked away is remembered after the system ends the app', async () => {
    await module.lockByHand();
    await walkUp(phone);
    phone.leave(module);
    await wait(15);
    phone.kill();
    await sleep(NIGHT);

    phone.standAt(module, 1);
    await phone.startHeadless();
    await wait(5);

    expect(module.state.obeyed).toEqual(['unlock']);
  });

  test('staying 20 m off, still in range, counts as having left', async () => {
    await module.lockByHand();
    await walkUp(phone);
    phone.standAt(module, 20);
    await wait(5 * 60);

    await walkUp(phone);

    expect(module.state.obeyed).toEqual(['unlock']);
  });

  test('a nearer vehicle with its toggle off keeps this one locked', async () => {
    const other = await aVehicle(server, { owner: vehicle.owner });
    phone.modules.push(other.module);
    await phone.set({ foreground: true });
    await phone.set({ foreground: false });

    phone.hearAt(other.module, -50);
    phone.hearAt(module, -60);
    await wait(30);

    expect(module.state.obeyed).toEqual([]);
  });

  test('signing out stops it', async () => {
    await settle(phone.runtime.signOut);

    await walkUp(phone);

    expect(module.state.obeyed).toEqual([]);
    expect(phone.radio.isScanning()).toBe(false);
    expect(phone.heldJobs).toEqual([]);
  });
});

test('an iPhone opens a vehicle that it had never heard while on screen', async () => {
  const phone = await aPocketedPhone({ platform: 'ios', inSight: false });

  await walkUp(phone);

  expect(module.state.obeyed).toEqual(['unlock']);
});

test('an iPhone lying nearby leaves the module free most of the time, with no scan', async () => {
  const phone = await aPocketedPhone({ platform: 'ios' });
  await module.lockByHand();
  phone.standAt(module, 1);

  let freeS = 0;
  for (let second = 0; second < 30; second++) {
    await wait(1);
    if (module.advertisement()) freeS += 1;
  }

  expect(freeS).toBeGreaterThanOrEqual(24);
  expect(phone.radio.isScanning()).toBe(false);
});

test('the time that an iPhone app spent force-quit does not count as away', async () => {
  const phone = await aPocketedPhone({ platform: 'ios' });
  phone.kill();
  phone.standAt(module, 1.5);
  await module.lockByHand();
  await sleep(NIGHT);

  await phone.set({ foreground: true, radioOn: false });
  await phone.startHeadless();
  await phone.set({ foreground: false });
  await phone.set({ radioOn: true });
  await wait(20);

  expect(module.state.obeyed).toEqual([]);
});

test('beside an unlocked vehicle the radio rests, and the service stays up', async () => {
  const phone = await aPocketedPhone();
  await walkUp(phone);

  await wait(30);

  expect(phone.radio.isScanning()).toBe(false);
  expect(phone.heldJobs).toContain('proximity');
});

test('a failed connection is tried again', async () => {
  const phone = await aPocketedPhone();
  phone.faults.failedConnects = 1;

  await walkUp(phone);

  expect(module.state.obeyed).toEqual(['unlock']);
});

test.each([
  ['removal', rider => `${vehicle.path}/members/${rider.user.id}`],
  ['unbinding', () => vehicle.path],
])("%s stops a rider's phone at the first refusal", async (_what, pathFor) => {
  const rider = aRider(server, vehicle);
  const phone = await aPocketedPhone({ as: rider });
  await vehicle.owner.delete(pathFor(rider));
  await module.settled();

  await walkUp(phone);

  expect(module.state.locked).toBe(true);
  expect(phone.radio.isScanning()).toBe(false);
  expect(phone.heldJobs).not.toContain('proximity');
});
