import { screen } from '@testing-library/react-native';
import { button, openMe, tap, type } from '../../../__tests__/support/phone';
import {
  aRider,
  aServer,
  aVehicle,
  pass,
  SECOND,
  settle,
} from '../../../__tests__/support/world';

let server;
let vehicle;
beforeEach(async () => {
  server = await aServer();
  vehicle = await aVehicle(server);
});

async function openVehicle(setup) {
  await openMe(vehicle, setup);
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
