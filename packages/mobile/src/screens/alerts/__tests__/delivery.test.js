import { ALERT_TYPES, moveBy } from '@kickstand/shared';
import { screen, waitFor } from '@testing-library/react-native';
import { aPhone, aSignedInPhone } from '../../../__tests__/support/phone';
import {
  aServer,
  aUser,
  aVehicle,
  pass,
  RACK,
  SECOND,
  settle,
} from '../../../__tests__/support/world';
import { anAlert } from '../../../../../server/src/__tests__/support/alerts';
import { createStreamPush } from '../../../device/native/streamPush';
import { beginSession } from '../../../services/session';

let server;
let vehicle;
beforeEach(async () => {
  server = await aServer();
  vehicle = await aVehicle(server);
});

/** The owner's phone with the production PushService, and no screen yet. */
async function aStreamingPhone(setup) {
  const phone = aPhone(server, setup);
  phone.device.push = createStreamPush({
    ...phone.device,
    serverUrl: server.url,
  });
  await phone.startHeadless();
  await settle(() =>
    beginSession(phone.runtime, {
      token: vehicle.owner.token,
      user: vehicle.owner.user,
    })
  );
  return phone;
}

async function notificationsOn({ notifications }, count) {
  await waitFor(() => expect(notifications).toHaveLength(count));
  await settle();
  return notifications;
}

describe('through the real sender', () => {
  test('acceptance check 8: leaving a geofence creates an alert, and a push arrives', async () => {
    await vehicle.owner.post(`${vehicle.path}/geofences`, {
      name: 'Dorm',
      centerLat: RACK.lat,
      centerLng: RACK.lng,
      radiusM: 200,
      alertOn: 'exit',
    });
    const phone = await aStreamingPhone();
    await phone.open();

    await settle(() => vehicle.module.postPosition(moveBy(RACK, 500, 0)));

    expect(await notificationsOn(phone, 1)).toMatchObject([
      {
        channel: 'theft',
        title: 'Left “Dorm”',
        body: expect.stringContaining('Blue Jay'),
      },
    ]);
    const { body } = await vehicle.owner.get('/alerts');
    expect(body.items).toMatchObject([{ type: 'fence_exit' }]);
    expect(screen.getByLabelText('Alerts, 1 unread')).toBeOnTheScreen();
  });

  test('alerts raised while the phone was away arrive when it is back', async () => {
    const phone = await aStreamingPhone();
    await phone.set({ airplaneMode: true });
    anAlert(server, vehicle, { type: 'vibration' });
    anAlert(server, vehicle, { type: 'low_battery' });

    await phone.set({ airplaneMode: false });

    expect(await notificationsOn(phone, 2)).toMatchObject([
      { title: 'Shaken while locked', channel: 'theft' },
      { title: 'Battery low', channel: 'reminders' },
    ]);
  });

  test('an alert raised while the app was closed arrives when it starts', async () => {
    const phone = await aStreamingPhone();
    phone.kill();
    await vehicle.module.shake();

    await phone.startHeadless();

    expect(await notificationsOn(phone, 1)).toMatchObject([
      { title: 'Shaken while locked' },
    ]);
  });

  test('a tap that starts the app opens Find on the alert, and marks it read', async () => {
    const phone = await aStreamingPhone();
    await vehicle.module.shake();
    const [notification] = await notificationsOn(phone, 1);
    phone.kill();

    phone.tapNotification(notification);
    await phone.open();

    expect(screen.getByText('Shaken while locked')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Where the alert was raised')
    ).toBeOnTheScreen();
    expect((await vehicle.owner.get('/alerts/unread')).body.count).toBe(0);
  });

  test('a left-unlocked notification leads to a Lock button', async () => {
    vehicle = await aVehicle(server, { locked: false });
    const phone = await aStreamingPhone();
    anAlert(server, vehicle, { type: 'left_unlocked' });
    const [notification] = await notificationsOn(phone, 1);
    await phone.open();

    await settle(() => phone.tapNotification(notification));

    expect(screen.getByText('Left unlocked')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Lock' })).toBeEnabled();
  });

  test('a registration that was lost is made again', async () => {
    const phone = await aStreamingPhone({
      airplaneMode: true,
      foreground: false,
    });
    const { carry } = phone;
    phone.carry = () => Promise.reject(new TypeError('Network request failed'));
    await phone.set({ airplaneMode: false });
    phone.carry = carry;

    await pass(server, 30 * SECOND, 30 * SECOND);

    expect(
      phone.requests.filter(line => line === 'POST /push-tokens')
    ).toHaveLength(2);
  });

  test('signing out leaves no notification, token or background job', async () => {
    const phone = await aStreamingPhone();
    await vehicle.module.shake();
    await notificationsOn(phone, 1);

    await settle(phone.runtime.signOut);

    expect(phone.notifications).toEqual([]);
    expect(phone.heldJobs).toEqual([]);
    expect(await phone.device.keychain.get('pushToken')).toBeNull();
  });
});

describe('the notification permission', () => {
  const NOT_YET = {
    notificationsPermission: 'denied',
    notificationsAnswer: 'denied',
  };

  test('without it an alert is reported as not shown', async () => {
    const phone = await aSignedInPhone(server, vehicle.owner, NOT_YET);
    anAlert(server, vehicle);
    const [alert] = (await vehicle.owner.get('/alerts')).body.items;

    expect(await phone.push.emit(alert)).toBe(false);
  });

  test('it is asked for only once the person has a vehicle', async () => {
    const owner = aUser(server);
    const phone = await aSignedInPhone(server, owner, NOT_YET);
    expect(phone.askedPermissions).toEqual([]);

    await aVehicle(server, { owner });
    await pass(server, 5 * SECOND, SECOND);

    expect(phone.askedPermissions).toEqual(['notifications']);
  });

  test('it is not asked for again at the next launch', async () => {
    const phone = await aSignedInPhone(server, vehicle.owner, NOT_YET);
    phone.kill();

    await phone.startHeadless();

    expect(phone.askedPermissions).toEqual(['notifications']);
  });
});

describe('the background job', () => {
  const jobsOf = async (user, setup) =>
    (await aSignedInPhone(server, user, setup)).heldJobs;

  test('it is held while an alert could be shown', async () => {
    expect(await jobsOf(vehicle.owner)).toEqual(['alerts']);
  });

  test('it rests with no vehicle', async () => {
    expect(await jobsOf(aUser(server))).toEqual([]);
  });

  test('it rests with notifications blocked', async () => {
    const setup = { notificationsPermission: 'blocked' };

    expect(await jobsOf(vehicle.owner, setup)).toEqual([]);
  });

  test('it rests with every type switched off', async () => {
    const allOff = Object.fromEntries(ALERT_TYPES.map(type => [type, false]));
    await vehicle.owner.patch('/me/notifications', allOff);

    expect(await jobsOf(vehicle.owner)).toEqual([]);
  });
});
