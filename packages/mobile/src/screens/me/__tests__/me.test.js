import { moveBy } from '@kickstand/shared';
import { screen } from '@testing-library/react-native';
import {
  button,
  everythingOn,
  map,
  openApp,
  tap,
  type,
} from '../../../__tests__/support/phone';
import {
  aRider,
  aServer,
  aUser,
  aVehicle,
  MINUTE,
  pass,
  RACK,
  read,
  SECOND,
  settle,
} from '../../../__tests__/support/world';

const SWAP_URL = 'weixin://dl/business/?t=example';
const LIBRARY = moveBy(RACK, 400, 0);

let server;
let vehicle;
beforeEach(async () => {
  server = await aServer({ settings: { batterySwapUrl: SWAP_URL } });
  vehicle = await aVehicle(server);
});

async function openMe(setup) {
  const phone = await openApp(vehicle, setup);
  await tap(/^Me, tab/);
  return phone;
}

describe('the account', () => {
  test('a new name shows with its initial', async () => {
    await openMe();
    await tap(/edit profile/);
    await type('Name', ' mei Lin ');

    await tap('Save');

    expect(screen.getByText('mei Lin')).toBeOnTheScreen();
    expect(screen.getByText('M')).toBeOnTheScreen();
  });

  test('signing out leaves no token, key, cache or push registration', async () => {
    const phone = await openMe();

    await tap('Sign out');

    expect(button('Send code')).toBeOnTheScreen();
    expect(everythingOn(phone)).not.toMatch(
      new RegExp(`keychain|${vehicle.id}|${vehicle.owner.id}`)
    );
    expect(phone.push.isRegistered()).toBe(false);
  });

  test('signing out ends the session on the server', async () => {
    await openMe();

    await tap('Sign out');

    expect(await read(vehicle.owner, '/me')).toMatchObject({
      code: 'signed_out',
    });
  });

  test('signing out works with no network', async () => {
    const phone = await openMe();
    await phone.set({ airplaneMode: true });

    await tap('Sign out');

    expect(button('Send code')).toBeOnTheScreen();
  });

  test('a lost phone can be signed out from this one', async () => {
    const lostPhone = aUser(server, vehicle.owner.contact);
    await openMe();

    await tap(/^Sign out other phones/);

    expect(
      screen.getByText('Your other phones are signed out.')
    ).toBeOnTheScreen();
    expect(await read(lostPhone, '/me')).toMatchObject({ code: 'signed_out' });
  });
});

describe('My vehicles', () => {
  async function openVehicle(setup) {
    await openMe(setup);
    await tap('My vehicles');
    await tap(/^Blue Jay/);
  }

  test('an owner renames a vehicle', async () => {
    await openVehicle();
    await tap(/^Nickname/);
    await type('Nickname', 'Zippy');

    await tap('Save');

    expect(button('Nickname, Zippy')).toBeOnTheScreen();
  });

  test('a nickname of 31 characters cannot be saved', async () => {
    await openVehicle();
    await tap(/^Nickname/);

    await type('Nickname', '车'.repeat(31));

    expect(screen.getByText('Use 30 characters or fewer.')).toBeOnTheScreen();
    expect(button('Save')).toBeDisabled();
  });

  test('someone it is shared with is listed as a rider', async () => {
    await openVehicle();
    await tap('Share with someone');
    await type('Their phone number or e-mail', 'Mei@Example.edu');

    await tap('Share');

    expect(screen.getByText('mei@example.edu')).toBeOnTheScreen();
  });

  test('a removed rider leaves the list', async () => {
    const rider = aRider(server, vehicle);
    await openVehicle();

    await tap('Remove');

    expect(screen.queryByText(rider.contact)).toBeNull();
  });

  test('after a transfer, the last owner is a rider', async () => {
    aRider(server, vehicle);
    await openVehicle();

    await tap('Make owner');

    expect(button('Leave vehicle')).toBeOnTheScreen();
  });

  test("a rider sees none of the owner's controls", async () => {
    await openVehicle({ as: aRider(server, vehicle) });

    expect(screen.getByText('Frame number')).toBeOnTheScreen();
    expect(button(/^Nickname|^Share|^Unbind/)).toBeNull();
  });

  test('a rider can leave', async () => {
    await openVehicle({ as: aRider(server, vehicle) });

    await tap('Leave vehicle');

    expect(screen.getByText('No vehicle yet')).toBeOnTheScreen();
  });

  test('an owner can unbind', async () => {
    await openVehicle();

    await tap('Unbind vehicle');

    expect(screen.getByText('No vehicle yet')).toBeOnTheScreen();
  });

  test('unbinding a lost vehicle is refused with the reason', async () => {
    await vehicle.owner.patch(vehicle.path, { lostMode: true });
    await openVehicle();

    await tap('Unbind vehicle');

    expect(screen.getByText(/reported lost/)).toBeOnTheScreen();
  });

  test('a rider who is removed while looking at the vehicle is told', async () => {
    const rider = aRider(server, vehicle);
    await openVehicle({ as: rider });
    await settle(() =>
      vehicle.owner.delete(`${vehicle.path}/members/${rider.id}`)
    );

    await pass(server, 5 * SECOND);

    expect(
      screen.getByText('This vehicle is no longer on your account')
    ).toBeOnTheScreen();
  });
});

describe('My riding data', () => {
  async function ride(km, minutes) {
    const { module } = vehicle;
    server.clock.skip(SECOND);
    module.state.locked = false;
    await module.postPosition(RACK);
    server.clock.skip(minutes * MINUTE - 1);
    await module.settled();
    server.clock.skip(1);
    module.state.odometerKm += km;
    module.state.locked = true;
    await module.postPosition(LIBRARY);
  }

  async function openRidingData() {
    await openMe();
    await tap('My riding data');
  }

  test('acceptance check 11: trips of 2.0 and 3.5 km total 5.5 km and 2 rides in 7 days', async () => {
    await ride(2, 8);
    await ride(3.5, 12);

    await openRidingData();

    expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
    expect(screen.getByLabelText('Distance, 5.5 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rides, 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Riding time, 20 min')).toBeOnTheScreen();
  });

  test('a trip of ten days ago counts in 30 days', async () => {
    await ride(2, 8);
    server.clock.skip(10 * 24 * 60 * MINUTE);
    await openRidingData();

    await tap('30 days', 'radio');

    expect(screen.getByLabelText('Distance, 2.0 km')).toBeOnTheScreen();
  });

  test('a trip shows its speed, and its two ends on the map', async () => {
    await ride(3, 12);
    await openRidingData();

    await tap(/3\.0 km$/);

    expect(screen.getByText('15.0 km/h')).toBeOnTheScreen();
    expect(map().markers).toMatchObject([
      { position: RACK },
      { position: LIBRARY },
    ]);
  });

  test('with no trips it says how to make one', async () => {
    await openRidingData();

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });
});

describe('Battery swap', () => {
  test("it opens the operator's mini-program", async () => {
    const phone = await openApp(vehicle);
    await tap('Battery swap');

    await tap('Open the mini-program');

    expect(phone.openedLinks).toEqual([SWAP_URL]);
  });

  test('acceptance check 12: without the host app, the install message shows', async () => {
    await openApp(vehicle, { swapAppInstalled: false });

    await tap('Battery swap');

    expect(
      screen.getByText('Install the required app to swap batteries')
    ).toBeOnTheScreen();
  });

  test('with no link set, it says that swapping is not offered', async () => {
    await openApp(await aVehicle(await aServer()));

    await tap('Battery swap');

    expect(
      screen.getByText('Battery swapping is not offered here')
    ).toBeOnTheScreen();
  });
});
