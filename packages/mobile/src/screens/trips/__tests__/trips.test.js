import { moveBy } from '@kickstand/shared';
import { screen } from '@testing-library/react-native';
import { map, openMe, tap } from '../../../__tests__/support/phone';
import {
  aServer,
  aVehicle,
  MINUTE,
  RACK,
  SECOND,
} from '../../../__tests__/support/world';

const LIBRARY = moveBy(RACK, 400, 0);

let server;
let vehicle;
beforeEach(async () => {
  server = await aServer();
  vehicle = await aVehicle(server);
});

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
  await openMe(vehicle);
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
