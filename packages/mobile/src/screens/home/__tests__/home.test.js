import { screen } from '@testing-library/react-native';
import {
  aSignedInPhone,
  button,
  openApp,
  tap,
} from '../../../__tests__/support/phone';
import {
  aModule,
  aRider,
  aServer,
  aUser,
  aVehicle,
  MINUTE,
  pass,
  SECOND,
  settle,
} from '../../../__tests__/support/world';

const VEHICLE_OFFLINE = 'Vehicle offline – showing last known state';
const PHONE_OFFLINE = 'You’re offline – showing last known state';

let server;
beforeEach(async () => (server = await aServer()));

async function aSilentVehicle(silentMs) {
  const vehicle = await aVehicle(server, { locked: false });
  await vehicle.module.setSignal(false);
  server.clock.skip(silentMs);
  return vehicle;
}

test('acceptance check 1: a new account opens on the empty state', async () => {
  const phone = await aSignedInPhone(server, aUser(server));

  await phone.restart();

  expect(screen.getByText('No vehicle yet')).toBeOnTheScreen();
  expect(button('Bind a vehicle')).toBeEnabled();
});

test('Home shows what the vehicle last reported', async () => {
  const vehicle = await aVehicle(server, {
    batteryPct: 50,
    odometerKm: 1234.5,
  });

  await openApp(vehicle);

  for (const text of [
    'Blue Jay',
    'Online · Updated just now',
    'Locked',
    'Armed',
    '50%',
    '30 km',
    '1,234.5 km',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a vehicle that has never reported is not called unlocked', async () => {
  const owner = aUser(server);
  const { vin, bindingCode } = aModule(server);
  await owner.post('/vehicles/bind', { vin, code: bindingCode });
  const phone = await aSignedInPhone(server, owner);

  await phone.open();

  expect(screen.getByText('No status yet')).toBeOnTheScreen();
});

test('acceptance check 5: a status 15 minutes old shows the banner and disables remote Lock', async () => {
  await openApp(await aSilentVehicle(15 * MINUTE));

  expect(screen.getByText(VEHICLE_OFFLINE)).toBeOnTheScreen();
  expect(button('Lock')).toBeDisabled();
  expect(button('Bluetooth lock')).toBeEnabled();
});

test('a vehicle that stays silent goes offline while Home is open', async () => {
  await openApp(await aSilentVehicle(9 * MINUTE));

  await settle(() => server.clock.skip(2 * MINUTE));

  expect(
    screen.getByText('Offline · Updated 11 minutes ago')
  ).toBeOnTheScreen();
});

test('ages are right on a phone whose clock is an hour fast', async () => {
  const fastClock = {
    ...server.clock,
    now: () => server.clock.now() + 60 * MINUTE,
  };

  await openApp(await aSilentVehicle(3 * MINUTE), { clock: fastClock });

  expect(screen.getByText('Online · Updated 3 minutes ago')).toBeOnTheScreen();
});

test('with no network, Home opens on the cached status with remote commands disabled', async () => {
  const phone = await openApp(await aVehicle(server, { batteryPct: 64 }));
  await phone.set({ airplaneMode: true });

  await phone.restart();

  expect(screen.getByText(PHONE_OFFLINE)).toBeOnTheScreen();
  expect(screen.getByText('64%')).toBeOnTheScreen();
  expect(button('Unlock')).toBeDisabled();
});

test('a Wi-Fi login page counts as an unreachable server', async () => {
  const phone = await openApp(await aVehicle(server));
  phone.carry = async () => new Response('<h1>Log in</h1>', { status: 401 });

  await pass(server, 5 * SECOND);

  expect(
    screen.getByText('Can’t reach Kickstand – showing last known state')
  ).toBeOnTheScreen();
  expect(button('Unlock')).toBeDisabled();
});

test('the banner goes when the network returns', async () => {
  const phone = await openApp(await aVehicle(server));
  await phone.set({ airplaneMode: true });

  await phone.set({ airplaneMode: false });

  expect(screen.queryByText(PHONE_OFFLINE)).toBeNull();
  expect(button('Unlock')).toBeEnabled();
});

test("another member's lock shows within five seconds", async () => {
  const vehicle = await aVehicle(server, { locked: false });
  const rider = aRider(server, vehicle);
  await openApp(vehicle);
  await settle(async () => {
    await rider.post(`${vehicle.path}/commands`, {
      commandId: 'by-rider',
      type: 'lock',
    });
    await rider.get('/commands/by-rider?wait=true');
  });

  await pass(server, 5 * SECOND);

  expect(screen.getByText('Locked')).toBeOnTheScreen();
});

test('pulling down fetches the newest status', async () => {
  const vehicle = await aVehicle(server);
  await openApp(vehicle);
  await settle(() => vehicle.module.setBattery(41));

  await settle(screen.getByTestId('home').props.refreshControl.props.onRefresh);

  expect(screen.getByText('41%')).toBeOnTheScreen();
});

test('the switcher changes the vehicle that Home shows', async () => {
  const first = await aVehicle(server);
  await aVehicle(server, { owner: first.owner, nickname: 'Spare' });
  await openApp(first);

  await tap('Blue Jay, switch vehicle');
  await tap('Spare, Locked');

  expect(button('Spare, switch vehicle')).toBeOnTheScreen();
});

test('acceptance check 10: a shared rider sees no Geofence or Security tile, and can lock', async () => {
  const vehicle = await aVehicle(server, { locked: false });
  await openApp(vehicle, { as: aRider(server, vehicle) });

  await tap('Lock');

  expect(await screen.findByText('Armed')).toBeOnTheScreen();
  expect(button('Find')).toBeOnTheScreen();
  expect(button('Geofence')).toBeNull();
  expect(button('Security')).toBeNull();
});

test('a render error shows a way back to Home', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await openApp(await aVehicle(server));
  phone.device.MapView = () => {
    throw new Error('The map broke');
  };
  await tap('Find');

  await tap('Back to Home');

  expect(button('Unlock')).toBeOnTheScreen();
  logged.mockRestore();
});
