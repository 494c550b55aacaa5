import { screen } from '@testing-library/react-native';
import { SETTINGS_LINK } from '../../../../../../dev/phone/system';
import { openApp, tap, toggle } from '../../../__tests__/support/phone';
import {
  aServer,
  aVehicle,
  MINUTE,
  pass,
  SECOND,
} from '../../../__tests__/support/world';
import { formatTime } from '../../../i18n/format';

const TOGGLE = 'Proximity unlock';

let server, vehicle, module;
beforeEach(async () => {
  server = await aServer();
  vehicle = await aVehicle(server);
  module = vehicle.module;
});

const wait = seconds => pass(server, seconds * SECOND, 250);
const theToggle = () => screen.getByRole('switch', { name: TOGGLE });
const onServer = async (path = '') =>
  (await vehicle.owner.get(vehicle.path + path)).body;

async function openSwitchedOn(setup) {
  const phone = await openApp(vehicle, setup);
  await toggle(TOGGLE, true);
  return phone;
}

test.each([
  ['in airplane mode', () => {}],
  ['after a cold start with no network', phone => phone.restart()],
])(
  'acceptance check 6: %s, walking up unlocks and the row syncs later',
  async (_when, prepare) => {
    const phone = await openSwitchedOn();
    await phone.set({ airplaneMode: true });
    await prepare(phone);

    phone.walkUp(module);
    await wait(15);
    expect(module.state.locked).toBe(false);
    expect(screen.getByText('Unlocked')).toBeOnTheScreen();
    expect((await onServer('/commands')).items).toEqual([]);

    await phone.set({ airplaneMode: false });
    expect((await onServer('/commands')).items).toMatchObject([
      { type: 'unlock', channel: 'bluetooth', state: 'succeeded' },
    ]);
  }
);

test('a vehicle that Home is not showing unlocks too, with a notification', async () => {
  const spare = await aVehicle(server, {
    owner: vehicle.owner,
    nickname: 'Spare',
  });
  await spare.owner.patch(`${spare.path}/membership`, {
    proximityUnlock: true,
  });
  const phone = await openApp(vehicle, { modules: [spare.module] });
  await wait(15);

  phone.walkUp(spare.module);
  await wait(15);

  expect(phone.notifications).toMatchObject([
    { title: 'Spare unlocked', data: { vehicleId: spare.id } },
  ]);
});

test('signing in beside a vehicle whose toggle was left on does not unlock it', async () => {
  await vehicle.owner.patch(`${vehicle.path}/membership`, {
    proximityUnlock: true,
  });
  const phone = await openApp(vehicle);

  phone.standAt(module, 1);
  await wait(15);

  expect(module.state.locked).toBe(true);
  expect(screen.getByText('Waiting for you to walk away')).toBeOnTheScreen();
});

describe('the toggle', () => {
  test('explains first, and asks for no permission if declined', async () => {
    const phone = await openApp(vehicle, { bluetoothPermission: 'denied' });
    phone.dialogs.answer = false;

    await toggle(TOGGLE, true);

    expect(phone.dialogs.asked).toMatchObject([
      { title: 'Unlock as you walk up?' },
    ]);
    expect(phone.askedPermissions).toEqual([]);
    expect(theToggle()).not.toBeChecked();
  });

  test('offers a refused permission again', async () => {
    const phone = await openSwitchedOn({
      bluetoothPermission: 'denied',
      bluetoothAnswer: 'denied',
    });
    await phone.set({ bluetoothAnswer: 'granted' });

    await tap('Allow Bluetooth');

    expect(screen.getByText('Looking for your vehicle')).toBeOnTheScreen();
  });

  test('leads to Settings when the permission is blocked', async () => {
    const phone = await openSwitchedOn({ bluetoothPermission: 'blocked' });

    await tap('Open settings');

    expect(screen.getByText('Bluetooth permission needed')).toBeOnTheScreen();
    expect(phone.openedLinks).toEqual([SETTINGS_LINK]);
  });

  test('set offline, outlasts a restart and then reaches the server', async () => {
    const phone = await openApp(vehicle);
    await phone.set({ airplaneMode: true });
    await toggle(TOGGLE, true);
    await phone.restart();

    await phone.set({ airplaneMode: false });

    expect(theToggle()).toBeChecked();
    expect((await onServer()).proximityUnlock).toBe(true);
  });

  test('is not flipped back by a refresh while the server has yet to hear of it', async () => {
    const phone = await openApp(vehicle);
    phone.carry = (request, send) =>
      request.method === 'PATCH'
        ? Promise.reject(new Error('Lost'))
        : send(request);
    await toggle(TOGGLE, true);

    await wait(10);

    expect(theToggle()).toBeChecked();
  });

  test("follows a later change on the person's other phone", async () => {
    await openSwitchedOn();
    await vehicle.owner.patch(`${vehicle.path}/membership`, {
      proximityUnlock: false,
    });

    await wait(5);

    expect(theToggle()).not.toBeChecked();
  });
});

describe('the live line', () => {
  test('says that the phone is getting closer', async () => {
    const phone = await openSwitchedOn();

    phone.standAt(module, 5);
    await wait(2);

    expect(screen.getByText('Getting closer')).toBeOnTheScreen();
  });

  test('says until when a lock has paused it', async () => {
    const phone = await openSwitchedOn();
    phone.standAt(module, 1);
    await wait(5);
    await phone.set({ airplaneMode: true });
    const until = formatTime(server.clock.now() + 5 * MINUTE);

    await tap('Bluetooth lock');
    await wait(15);

    expect(
      screen.getByText(`Paused until ${until} after your lock`)
    ).toBeOnTheScreen();
    expect(module.state.locked).toBe(true);
  });

  test('says that Bluetooth is off', async () => {
    const phone = await openSwitchedOn();

    await phone.set({ radioOn: false });

    expect(screen.getByText(/^Bluetooth is off/)).toBeOnTheScreen();
  });
});

test('a tapped unlock cancels the one about to fire, which does not fire late', async () => {
  const phone = await openSwitchedOn();
  await module.setAnswering('silent');
  phone.standAt(module, 1);
  await wait(2.5);

  await tap('Unlock');
  await wait(10);
  await screen.findByText('Command timed out');
  await wait(10);

  expect(module.state.obeyed).toEqual([]);
});

describe('the signal meter on Find', () => {
  const meter = () => screen.queryByLabelText(/^Bluetooth signal/);

  async function openFind(setup) {
    const phone = await openApp(vehicle, setup);
    phone.hearAt(module, -78);
    await tap('Find');
    await wait(1);
    return phone;
  }

  test.each([
    [-55, 'Warmer, Right beside you'],
    [-90, 'Colder, Just in range'],
  ])('on a move to %i dBm reads "%s"', async (rssi, words) => {
    const phone = await openFind();

    phone.hearAt(module, rssi);
    await wait(2);

    expect(meter()).toHaveAccessibleName(`Bluetooth signal, ${words}`);
  });

  test('goes when the vehicle is out of range', async () => {
    const phone = await openFind();

    phone.leave(module);
    await wait(7);

    expect(meter()).toBeNull();
  });

  test('does not ask for permission', async () => {
    const phone = await openFind({ bluetoothPermission: 'denied' });

    expect(meter()).toBeNull();
    expect(phone.askedPermissions).toEqual([]);
  });

  test('stops scanning in the background', async () => {
    const phone = await openFind();

    await phone.set({ foreground: false });
    await wait(8);

    expect(phone.radio.isScanning()).toBe(false);
  });
});
