import { screen } from '@testing-library/react-native';
import {
  aPhone,
  aSignedInPhone,
  button,
  everythingOn,
  openApp,
  tap,
  type,
} from '../../../__tests__/support/phone';
import {
  aModule,
  aServer,
  aUser,
  aVehicle,
  pass,
  SECOND,
} from '../../../__tests__/support/world';

let server;
beforeEach(async () => (server = await aServer()));

describe('signing in', () => {
  const lastCode = () => server.outbox.at(-1).text.match(/\d{6}/)[0];

  async function askForCode(contact) {
    const phone = aPhone(server);
    await phone.open();
    await type('Phone number or e-mail', contact);
    await tap('Send code');
    return phone;
  }

  test('the right code leads an owner to Home', async () => {
    const { owner } = await aVehicle(server);
    await askForCode(` ${owner.contact.toUpperCase()} `);

    await type('Code', lastCode());

    expect(screen.getByText('Blue Jay')).toBeOnTheScreen();
  });

  test('a newcomer with a phone number is led to Bind', async () => {
    await askForCode('(201) 555-0123');

    await type('Code', lastCode().replace(/(...)/, '$1 '));

    expect(screen.getByLabelText('Frame number (VIN)')).toBeOnTheScreen();
  });

  test('a wrong code is named beside the field', async () => {
    await askForCode('ada@example.edu');

    await type('Code', lastCode() === '000000' ? '111111' : '000000');

    expect(screen.getByLabelText('Code').props.accessibilityHint).toMatch(
      /code/i
    );
  });

  test('a contact that is neither kind keeps what was typed', async () => {
    await askForCode('ada at example');

    expect(screen.getByLabelText('Phone number or e-mail')).toHaveDisplayValue(
      'ada at example'
    );
    expect(server.outbox).toEqual([]);
  });

  test('the resend button counts down', async () => {
    await askForCode('ada@example.edu');

    await pass(server, 10 * SECOND);

    expect(button('Send a new code in 20 s')).toBeDisabled();
  });

  test('a new code can be sent after the countdown', async () => {
    await askForCode('ada@example.edu');
    await pass(server, 30 * SECOND);

    await tap('Send a new code');

    expect(server.outbox).toHaveLength(2);
  });

  test('the token is kept in the keychain and nowhere else', async () => {
    const vehicle = await aVehicle(server);

    const { disk } = await openApp(vehicle);

    const holders = Object.keys(disk).filter(name =>
      disk[name].includes(vehicle.owner.token)
    );
    expect(holders).toEqual(['keychain/session']);
  });

  test('a session that the server has ended returns to Sign-in', async () => {
    const vehicle = await aVehicle(server);
    const phone = await openApp(vehicle);
    await aUser(server, vehicle.owner.contact).post('/auth/sign-out-others');

    await pass(server, 5 * SECOND);

    expect(
      screen.getByText('Your session has ended. Please sign in again.')
    ).toBeOnTheScreen();
    expect(everythingOn(phone)).not.toContain(vehicle.id);
  });

  test('a token left in the keychain by an earlier install signs nobody in', async () => {
    const phone = aPhone(server);
    await phone.device.keychain.set('session', aUser(server).token);

    await phone.open();

    expect(button('Send code')).toBeOnTheScreen();
  });
});

describe('binding', () => {
  async function fillIn(vin, code) {
    const phone = await aSignedInPhone(server, aUser(server));
    await phone.open();
    await type('Frame number (VIN)', vin);
    await type('Binding code', code);
  }

  test('acceptance check 2: a 16-character VIN shows an error and disables Save', async () => {
    await fillIn('LKSTEST000000001', '01234567');

    expect(
      screen.getByText('A frame number has 17 characters. This has 16.')
    ).toBeOnTheScreen();
    expect(button('Save')).toBeDisabled();
  });

  test('a letter O in the VIN is named', async () => {
    await fillIn('LKSTESTO000000001', '01234567');

    expect(screen.getByText(/no I, O or Q/)).toBeOnTheScreen();
  });

  test('numbers pasted in lower case and with dashes bind, and lead to Home', async () => {
    await fillIn(
      aModule(server).vin.toLowerCase().replace(/(...)/g, '$1-'),
      '0123 4567'
    );
    await type('Nickname (optional)', 'Zippy');

    await tap('Save');

    expect(screen.getByRole('heading', { name: 'Zippy' })).toBeOnTheScreen();
  });

  test('a wrong code is refused and nothing typed is lost', async () => {
    const { vin } = aModule(server);
    await fillIn(vin, '99999999');

    await tap('Save');

    expect(screen.getByText('Code does not match')).toBeOnTheScreen();
    expect(screen.getByLabelText('Frame number (VIN)')).toHaveDisplayValue(vin);
  });

  test("someone else's vehicle points to its owner", async () => {
    const { factory } = (await aVehicle(server)).module;
    await fillIn(factory.vin, factory.bindingCode);

    await tap('Save');

    expect(
      screen.getByText('Vehicle already bound; ask its owner to share')
    ).toBeOnTheScreen();
  });
});
