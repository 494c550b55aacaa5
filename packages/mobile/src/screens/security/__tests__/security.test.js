import { screen } from '@testing-library/react-native';
import { openApp, tap, toggle } from '../../../__tests__/support/phone';
import {
  aServer,
  aVehicle,
  pass,
  SECOND,
  settle,
} from '../../../__tests__/support/world';

let server;
beforeEach(async () => (server = await aServer()));

const settingsOf = async ({ module }) => {
  await settle(module.settled);
  return module.state.settings;
};

test('acceptance check 7: in lost mode, remote Unlock is refused and nothing is sent', async () => {
  const vehicle = await aVehicle(server);
  await vehicle.owner.patch(vehicle.path, { lostMode: true });
  const phone = await openApp(vehicle);

  await tap('Unlock');

  expect(screen.getByText('Vehicle reported lost')).toBeOnTheScreen();
  expect(phone.requests).not.toContain(`POST ${vehicle.path}/commands`);
});

test('a confirmed Report lost makes the vehicle report every 30 s', async () => {
  const vehicle = await aVehicle(server);
  await openApp(vehicle);
  await tap('Security');

  await toggle('Report lost', true);

  expect(await settingsOf(vehicle)).toMatchObject({
    lostMode: true,
    reportIntervalS: 30,
  });
});

test('a cancelled Report lost changes nothing', async () => {
  const vehicle = await aVehicle(server);
  const phone = await openApp(vehicle);
  phone.dialogs.answer = false;
  await tap('Security');

  await toggle('Report lost', true);

  expect(await settingsOf(vehicle)).toMatchObject({ lostMode: false });
});

async function chooseHighWithNoSignal() {
  const vehicle = await aVehicle(server);
  await vehicle.module.setSignal(false);
  await openApp(vehicle);
  await tap('Security');
  await tap('High', 'radio');
  return vehicle;
}

test('the screen says when a setting has not reached the vehicle', async () => {
  await chooseHighWithNoSignal();

  expect(screen.getByText('Waiting for the vehicle')).toBeOnTheScreen();
});

test('a setting reaches a vehicle that was offline', async () => {
  const vehicle = await chooseHighWithNoSignal();

  await settle(() => vehicle.module.setSignal(true));
  await pass(server, 5 * SECOND);

  expect(await settingsOf(vehicle)).toMatchObject({
    alarmSensitivity: 'high',
  });
  expect(screen.getByText('The vehicle has these settings.')).toBeOnTheScreen();
});
