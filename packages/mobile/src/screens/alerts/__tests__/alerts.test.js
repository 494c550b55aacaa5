import { moveBy } from '@kickstand/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { SETTINGS_LINK } from '../../../../../../dev/phone/system';
import { anAlert } from '../../../../../server/src/__tests__/support/alerts';
import { openApp, tap, toggle } from '../../../__tests__/support/phone';
import {
  aRider,
  aServer,
  aVehicle,
  MINUTE,
  pass,
  RACK,
  SECOND,
  settle,
} from '../../../__tests__/support/world';

let server;
let vehicle;
beforeEach(async () => {
  server = await aServer();
  vehicle = await aVehicle(server);
});

const unreadRows = () => screen.queryAllByRole('button', { name: /^Unread/ });

async function openAlerts(setup) {
  const phone = await openApp(vehicle, setup);
  await tap(/^Alerts/);
  return phone;
}

describe('the Alerts tab', () => {
  test('with no alerts it says what will appear', async () => {
    await openAlerts();

    expect(screen.getByText('All quiet')).toBeOnTheScreen();
  });

  test('an alert says what happened to which vehicle, when and where', async () => {
    anAlert(server, vehicle, {
      type: 'fence_exit',
      fenceName: 'Dorm',
      position: moveBy(RACK, 0, 500),
      at: server.clock.now() - 24 * 60 * MINUTE,
    });

    await openAlerts();

    for (const text of [
      'Yesterday',
      'Left “Dorm”',
      /^\d\d:\d\d · Blue Jay$/,
      '500 m north of where it is now',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('older alerts load at the end of the list', async () => {
    anAlert(server, vehicle, { type: 'low_battery' });
    for (let count = 0; count < 30; count++) anAlert(server, vehicle);
    await openAlerts();
    expect(screen.queryByText('Battery low')).toBeNull();

    await settle(() => fireEvent(screen.getByTestId('day-list'), 'endReached'));

    expect(screen.getByText('Battery low')).toBeOnTheScreen();
  });

  test('tapping an alert marks it read and shows its spot on the map', async () => {
    anAlert(server, vehicle);
    await openAlerts();

    await tap(/Shaken while locked/);

    expect(
      screen.getByLabelText('Where the alert was raised')
    ).toBeOnTheScreen();
    expect((await vehicle.owner.get('/alerts/unread')).body.count).toBe(0);
  });

  test('marking all read clears the marks and the badge', async () => {
    anAlert(server, vehicle);
    anAlert(server, vehicle);
    await openAlerts();
    expect(unreadRows()).toHaveLength(2);

    await tap('Mark all read');

    expect(unreadRows()).toEqual([]);
    expect(screen.queryByLabelText(/unread$/)).toBeNull();
  });

  test("a rider's badge counts an alert that was pushed only to the owner", async () => {
    await openApp(vehicle, { as: aRider(server, vehicle) });
    anAlert(server, vehicle);

    await pass(server, 30 * SECOND, 10 * SECOND);

    expect(screen.getByLabelText('Alerts, 1 unread')).toBeOnTheScreen();
  });

  test('with notifications blocked the list works, and the hint opens Settings', async () => {
    anAlert(server, vehicle);
    const phone = await openAlerts({ notificationsPermission: 'blocked' });

    await tap('Open settings');

    expect(unreadRows()).toHaveLength(1);
    expect(phone.openedLinks).toEqual([SETTINGS_LINK]);
  });

  test('the hint asks again while the system allows it, and then goes', async () => {
    const phone = await openAlerts({
      notificationsPermission: 'denied',
      notificationsAnswer: 'denied',
    });
    await phone.set({ notificationsAnswer: 'granted' });

    await tap('Turn on notifications');

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('a list that failed offline loads when the network returns', async () => {
    anAlert(server, vehicle);
    const phone = await openAlerts({ airplaneMode: true });
    expect(screen.getByText('Couldn’t load this')).toBeOnTheScreen();

    await phone.set({ airplaneMode: false });

    expect(unreadRows()).toHaveLength(1);
  });
});

describe('notification settings', () => {
  const batterySwitch = () =>
    screen.getByRole('switch', { name: 'Battery low' });

  async function openSettings() {
    const phone = await openApp(vehicle);
    await tap(/^Me/);
    await tap(/^Notification settings/);
    return phone;
  }

  test('a switch is saved on the server', async () => {
    await openSettings();

    await toggle('Battery low', false);

    const { body } = await vehicle.owner.get('/me/notifications');
    expect(body).toMatchObject({ low_battery: false, vibration: true });
    expect(batterySwitch()).not.toBeChecked();
  });

  test('a switch that could not be saved moves back and says why', async () => {
    const phone = await openSettings();
    await phone.set({ airplaneMode: true });

    await toggle('Battery low', false);

    expect(batterySwitch()).toBeChecked();
    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });
});
