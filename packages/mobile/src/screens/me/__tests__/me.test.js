import { screen } from '@testing-library/react-native';
import {
  button,
  everythingOn,
  openMe,
  tap,
  type,
} from '../../../__tests__/support/phone';
import {
  aServer,
  aUser,
  aVehicle,
  read,
} from '../../../__tests__/support/world';

let server;
let vehicle;
beforeEach(async () => {
  server = await aServer();
  vehicle = await aVehicle(server);
});

test('a new name shows with its initial', async () => {
  await openMe(vehicle);
  await tap(/edit profile/);
  await type('Name', ' mei Lin ');

  await tap('Save');

  expect(screen.getByText('mei Lin')).toBeOnTheScreen();
  expect(screen.getByText('M')).toBeOnTheScreen();
});

test('signing out leaves no token, key, cache or push registration', async () => {
  const phone = await openMe(vehicle);

  await tap('Sign out');

  expect(button('Send code')).toBeOnTheScreen();
  expect(everythingOn(phone)).not.toMatch(
    new RegExp(`keychain|${vehicle.id}|${vehicle.owner.id}`)
  );
  expect(phone.push.isRegistered()).toBe(false);
});

test('signing out ends the session on the server', async () => {
  await openMe(vehicle);

  await tap('Sign out');

  expect(await read(vehicle.owner, '/me')).toMatchObject({
    code: 'signed_out',
  });
});

test('signing out works with no network', async () => {
  const phone = await openMe(vehicle);
  await phone.set({ airplaneMode: true });

  await tap('Sign out');

  expect(button('Send code')).toBeOnTheScreen();
});

test('a lost phone can be signed out from this one', async () => {
  const lostPhone = aUser(server, vehicle.owner.contact);
  await openMe(vehicle);

  await tap(/^Sign out other phones/);

  expect(
    screen.getByText('Your other phones are signed out.')
  ).toBeOnTheScreen();
  expect(await read(lostPhone, '/me')).toMatchObject({ code: 'signed_out' });
});
