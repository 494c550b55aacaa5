import { REPLY_UUID } from '@kickstand/shared/bluetooth';
import { screen } from '@testing-library/react-native';
import { SETTINGS_LINK } from '../../../../../../dev/phone/system';
import { openApp, tap } from '../../../__tests__/support/phone';
import {
  aRider,
  aServer,
  aVehicle,
  commandsOf,
  pass,
  SECOND,
  settle,
} from '../../../__tests__/support/world';

let server;
beforeEach(async () => (server = await aServer()));

/** The control sheet, open beside the vehicle, in airplane mode. */
async function standBeside(vehicle, setup) {
  const phone = await openApp(vehicle, setup);
  await phone.set({ airplaneMode: true });
  phone.standAt(vehicle.module, 1);
  await tap(/^Controls/);
  return phone;
}

async function aLostVehicle() {
  const vehicle = await aVehicle(server);
  await vehicle.owner.patch(vehicle.path, { lostMode: true });
  await vehicle.module.settled();
  return vehicle;
}

test('acceptance check 6, tapped: it unlocks in airplane mode and the command syncs afterwards', async () => {
  const vehicle = await aVehicle(server);
  const phone = await standBeside(vehicle);

  await tap('Bluetooth unlock');
  await phone.set({ airplaneMode: false });

  expect(vehicle.module.state.locked).toBe(false);
  expect(await commandsOf(vehicle)).toMatchObject([
    { type: 'unlock', channel: 'bluetooth', state: 'succeeded' },
  ]);
});

test('a queued command shows in recent activity as waiting', async () => {
  await standBeside(await aVehicle(server));

  await tap('Bluetooth horn');

  expect(screen.getByText('You sounded the horn')).toBeOnTheScreen();
  expect(screen.getByText(/Bluetooth · Waiting to sync$/)).toBeOnTheScreen();
});

test("the vehicle's signed reply outranks an older status from the server", async () => {
  const vehicle = await aVehicle(server);
  await vehicle.module.setSignal(false);
  const phone = await standBeside(vehicle);
  await tap('Bluetooth unlock');

  await phone.set({ airplaneMode: false });

  expect(screen.getByText('Unlocked · Blue Jay')).toBeOnTheScreen();
});

test('a newer status outranks the signed reply', async () => {
  const vehicle = await aVehicle(server);
  const phone = await standBeside(vehicle);
  await tap('Bluetooth unlock');
  await pass(server, SECOND);
  await settle(vehicle.module.lockByHand);

  await phone.set({ airplaneMode: false });

  expect(screen.getByText('Locked · Blue Jay')).toBeOnTheScreen();
});

test("a nearer vehicle of the owner's is left alone", async () => {
  const vehicle = await aVehicle(server);
  const neighbour = await aVehicle(server, { owner: vehicle.owner });
  const phone = await standBeside(vehicle, {
    modules: [neighbour.module, vehicle.module],
  });
  phone.standAt(neighbour.module, 0.5);

  await tap('Bluetooth unlock');

  expect([vehicle.module.state.locked, neighbour.module.state.locked]).toEqual([
    false,
    true,
  ]);
});

test('the phone hangs up, so that the vehicle advertises again', async () => {
  const vehicle = await aVehicle(server);
  await standBeside(vehicle);

  await tap('Bluetooth lights');

  expect(vehicle.module.state.obeyed).toEqual(['flash']);
  expect(vehicle.module.advertisement()).not.toBeNull();
});

test.each([
  [
    'Bluetooth permission needed',
    { bluetoothPermission: 'denied', bluetoothAnswer: 'denied' },
  ],
  ['Bluetooth is off', { radioOn: false }],
])('it says "%s"', async (message, switches) => {
  await standBeside(await aVehicle(server), switches);

  await tap('Bluetooth unlock');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a blocked permission leads to Settings', async () => {
  const phone = await standBeside(await aVehicle(server), {
    bluetoothPermission: 'blocked',
  });
  await tap('Bluetooth unlock');

  await tap('Open settings');

  expect(phone.openedLinks).toEqual([SETTINGS_LINK]);
});

test('a vehicle that is not heard is out of range', async () => {
  await standBeside(await aVehicle(server), { modules: [] });
  await tap('Bluetooth unlock');

  await pass(server, 8 * SECOND);

  expect(screen.getByText('Vehicle out of range')).toBeOnTheScreen();
});

test('a failed connection says that nothing has changed', async () => {
  const phone = await standBeside(await aVehicle(server));
  phone.faults.failedConnects = 1;

  await tap('Bluetooth unlock');

  expect(
    screen.getByText('Nothing has changed. Move closer and try again.')
  ).toBeOnTheScreen();
});

test('a link lost midway says that the outcome is unknown', async () => {
  const phone = await standBeside(await aVehicle(server));
  phone.faults.dropLink = 'afterWrite';

  await tap('Bluetooth unlock');

  expect(
    screen.getByText('Bluetooth link lost – outcome unknown')
  ).toBeOnTheScreen();
});

test('a forged reply is not believed', async () => {
  const phone = await standBeside(
    await aVehicle(server, { locked: false, speedKmh: 15 })
  );
  const claimLocked = reply =>
    Uint8Array.of(reply[0], 0, 0b11, ...reply.slice(3));
  phone.faults.forgeRead = (uuid, value) =>
    uuid === REPLY_UUID ? claimLocked(value) : value;

  await tap('Bluetooth lock');

  expect(
    screen.getByText('Reply not verified – outcome unknown')
  ).toBeOnTheScreen();
  expect(screen.getByText('Unlocked · Blue Jay')).toBeOnTheScreen();
});

test('a moving vehicle refuses to lock', async () => {
  await standBeside(await aVehicle(server, { locked: false, speedKmh: 15 }));

  await tap('Bluetooth lock');

  expect(
    screen.getByText('It won’t lock until it has stopped.')
  ).toBeOnTheScreen();
});

test("a removed rider's offline phone is told that its key is out of date", async () => {
  const vehicle = await aVehicle(server);
  const rider = aRider(server, vehicle);
  await standBeside(vehicle, { as: rider });
  await settle(() =>
    vehicle.owner.delete(`${vehicle.path}/members/${rider.id}`)
  );
  await settle(vehicle.module.settled);

  await tap('Bluetooth unlock');

  expect(screen.getByText('Your key is out of date')).toBeOnTheScreen();
  expect(vehicle.module.state.locked).toBe(true);
});

test("after unbinding, the last owner's key no longer opens the vehicle", async () => {
  const vehicle = await aVehicle(server);
  await standBeside(vehicle);
  await settle(() => vehicle.owner.delete(vehicle.path));
  await settle(vehicle.module.settled);

  await tap('Bluetooth unlock');

  expect(screen.getByText('Your key is out of date')).toBeOnTheScreen();
  expect(vehicle.module.state.locked).toBe(true);
});

test('in lost mode a rider cannot unlock', async () => {
  const vehicle = await aLostVehicle();
  await standBeside(vehicle, { as: aRider(server, vehicle) });

  await tap('Bluetooth unlock');

  expect(
    screen.getByText('Only its owner can unlock it now.')
  ).toBeOnTheScreen();
  expect(vehicle.module.state.locked).toBe(true);
});

test('in lost mode the owner can unlock', async () => {
  const vehicle = await aLostVehicle();
  await standBeside(vehicle);

  await tap('Bluetooth unlock');

  expect(vehicle.module.state.locked).toBe(false);
});
