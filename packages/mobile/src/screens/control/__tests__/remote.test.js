import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { button, openApp, tap } from '../../../__tests__/support/phone';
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

async function aSilentVehicle(readings) {
  const vehicle = await aVehicle(server, readings);
  await vehicle.module.setAnswering('silent');
  return vehicle;
}

/** Makes the phone's first command reach the server, and its answer get lost. */
function loseFirstAnswer(phone) {
  const carryAsUsual = phone.carry;
  phone.carry = async (request, send) => {
    const answer = await send(request);
    if (!request.url.endsWith('/commands')) return answer;
    phone.carry = carryAsUsual;
    throw new TypeError('Network request failed');
  };
}

describe('the big button', () => {
  test('acceptance check 3: Lock shows pending, then locked and armed', async () => {
    await openApp(await aVehicle(server, { locked: false }));

    fireEvent.press(button('Lock'));

    expect(button('Locking…')).toBeBusy();
    expect(await screen.findByText('Armed')).toBeOnTheScreen();
    expect(screen.getByText('Locked')).toBeOnTheScreen();
  });

  test('Unlock takes the armed badge away', async () => {
    await openApp(await aVehicle(server));

    await tap('Unlock');

    expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
    expect(screen.queryByText('Armed')).toBeNull();
  });

  test('the result is announced to screen readers', async () => {
    await openApp(await aVehicle(server, { locked: false }));
    AccessibilityInfo.announceForAccessibility.mockClear();

    await tap('Lock');

    await screen.findByText('Locked and armed');
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Locked and armed'],
    ]);
  });

  test('acceptance check 4: a silent vehicle times the command out after 10 s', async () => {
    const vehicle = await aSilentVehicle();
    await openApp(vehicle);
    await tap('Unlock');

    await pass(server, 10 * SECOND);

    expect(await screen.findByText('Command timed out')).toBeOnTheScreen();
    expect(await commandsOf(vehicle)).toMatchObject([{ state: 'timed_out' }]);
  });

  test('after a timeout, one tap tries Bluetooth instead', async () => {
    const vehicle = await aSilentVehicle();
    const phone = await openApp(vehicle);
    phone.standAt(vehicle.module, 1);
    await tap('Unlock');
    await pass(server, 10 * SECOND);

    await tap('Try Bluetooth');

    expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
  });

  test("a refusal shows the vehicle's reason", async () => {
    await openApp(await aVehicle(server, { locked: false, speedKmh: 15 }));

    await tap('Lock');

    expect(await screen.findByText('Vehicle is moving')).toBeOnTheScreen();
  });

  test('a double tap sends one command', async () => {
    const vehicle = await aSilentVehicle();
    const phone = await openApp(vehicle);
    const unlock = button('Unlock');

    await settle(() => [fireEvent.press(unlock), fireEvent.press(unlock)]);

    expect(
      phone.requests.filter(line => line === `POST ${vehicle.path}/commands`)
    ).toHaveLength(1);
  });

  test("a tap during another member's command is refused", async () => {
    const vehicle = await aSilentVehicle();
    await aRider(server, vehicle).post(`${vehicle.path}/commands`, {
      commandId: 'first',
      type: 'honk',
    });
    await openApp(vehicle);

    await tap('Unlock');

    expect(button('Try again')).toBeOnTheScreen();
    expect(await commandsOf(vehicle)).toMatchObject([{ id: 'first' }]);
  });

  test('a lost response is asked for again, and the vehicle obeys once', async () => {
    const vehicle = await aVehicle(server);
    loseFirstAnswer(await openApp(vehicle));
    await tap('Unlock');

    await pass(server, SECOND);

    expect(
      await screen.findByText('Unlocked and ready to ride')
    ).toBeOnTheScreen();
    expect(vehicle.module.state.obeyed).toEqual(['unlock']);
  });

  test('a tap that never got through is not sent when the network returns', async () => {
    const vehicle = await aVehicle(server);
    const phone = await openApp(vehicle);
    const carryAsUsual = phone.carry;
    phone.carry = () => Promise.reject(new TypeError('Network request failed'));
    await tap('Unlock');
    await pass(server, 7 * SECOND);

    phone.carry = carryAsUsual;
    await pass(server, 10 * SECOND);

    expect(
      screen.getByText('Connection lost – outcome unknown')
    ).toBeOnTheScreen();
    expect(await commandsOf(vehicle)).toEqual([]);
  });

  test('a command that was pending when the app closed tells how it ended', async () => {
    const phone = await openApp(await aSilentVehicle());
    await tap('Unlock');
    phone.kill();
    await pass(server, 10 * SECOND);

    await phone.open();

    expect(await screen.findByText('Command timed out')).toBeOnTheScreen();
  });
});

describe('the control sheet', () => {
  test.each([
    ['Sound horn', 'Horn sounded', 'honk'],
    ['Flash lights', 'Lights flashed', 'flash'],
  ])('%s reaches the vehicle', async (control, result, type) => {
    const vehicle = await aVehicle(server);
    await openApp(vehicle);
    await tap(/^Controls/);

    await tap(control);

    expect(await screen.findByText(result)).toBeOnTheScreen();
    await settle();
    expect(vehicle.module.state.obeyed).toEqual([type]);
  });

  test('offline, the remote controls say why they are disabled', async () => {
    const phone = await openApp(await aVehicle(server));
    await phone.set({ airplaneMode: true });

    await tap(/^Controls/);

    expect(button('Remote lock')).toBeDisabled();
    expect(
      screen.getByText('Remote control needs internet, and you’re offline.')
    ).toBeOnTheScreen();
  });

  test('a pending remote command disables Bluetooth too', async () => {
    await openApp(await aSilentVehicle());
    await tap(/^Controls/);

    await tap('Remote unlock');

    expect(button('Bluetooth unlock')).toBeDisabled();
    expect(
      screen.getByText('Wait for this command to finish.')
    ).toBeOnTheScreen();
  });

  test('recent activity tells who did what, and how', async () => {
    const vehicle = await aVehicle(server);
    const rider = aRider(server, vehicle);
    await rider.patch('/me', { displayName: 'Mei' });
    await rider.post(`${vehicle.path}/commands`, {
      commandId: 'hers',
      type: 'unlock',
    });
    await rider.get('/commands/hers?wait=true');
    await openApp(vehicle);

    await tap(/^Controls/);

    expect(screen.getByText('Mei unlocked it')).toBeOnTheScreen();
    expect(screen.getByText(/^Today, \d\d:\d\d · Remote$/)).toBeOnTheScreen();
  });
});
