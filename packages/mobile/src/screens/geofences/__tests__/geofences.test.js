import { haversineM, moveBy } from '@kickstand/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  button,
  map,
  openApp,
  tap,
  toggle,
  type,
} from '../../../__tests__/support/phone';
import {
  aServer,
  aVehicle,
  pass,
  RACK,
  read,
  SECOND,
  settle,
} from '../../../__tests__/support/world';

const LIBRARY = moveBy(RACK, 400, 0);

let vehicle;
beforeEach(async () => (vehicle = await aVehicle(await aServer())));

const savedFences = () => read(vehicle.owner, `${vehicle.path}/geofences`);
const centredOn = ({ lat, lng }) => ({ centerLat: lat, centerLng: lng });

function aFence(name) {
  return vehicle.owner.post(`${vehicle.path}/geofences`, {
    name,
    ...centredOn(RACK),
    radiusM: 200,
    alertOn: 'exit',
  });
}

async function openList() {
  const phone = await openApp(vehicle);
  await tap('Geofence');
  return phone;
}

async function startFence(name) {
  const phone = await openList();
  await tap('Add a geofence');
  await type('Name', name);
  return phone;
}

function slideTo(share) {
  const slider = screen.getByLabelText('Radius');
  fireEvent(slider, 'valueChange', share * slider.props.maximumValue);
}

async function carryTo(position) {
  vehicle.module.state.position = position;
  await settle(vehicle.module.shake);
  await pass(vehicle.server, 5 * SECOND);
}

describe('the list', () => {
  test('it counts the fences and draws them all', async () => {
    await Promise.all(['Dorm', 'Gym', 'Lab'].map(aFence));

    await openList();

    expect(screen.getByText('3 of 10')).toBeOnTheScreen();
    expect(map().circles).toHaveLength(3);
  });

  test('it shows when the vehicle has gone outside', async () => {
    await aFence('Dorm');
    await openList();

    await carryTo(LIBRARY);

    expect(
      button(/^Dorm, Vehicle outside · 200 m\sAlerts on exit$/)
    ).toBeOnTheScreen();
  });

  test('a switch turns a fence off', async () => {
    await aFence('Dorm');
    await openList();

    await toggle('Dorm', false);

    expect(await savedFences()).toMatchObject([{ enabled: false }]);
  });

  test('a switch that could not be saved goes back, and says why', async () => {
    await aFence('Dorm');
    const phone = await openList();
    await phone.set({ airplaneMode: true });

    await toggle('Dorm', false);

    expect(screen.getByRole('switch', { name: 'Dorm' })).toBeChecked();
    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });

  test('at ten fences, Add is disabled with the reason', async () => {
    await Promise.all([...'0123456789'].map(aFence));

    await openList();

    expect(button('Add a geofence')).toBeDisabled();
    expect(screen.getByText(/Delete one to add another/)).toBeOnTheScreen();
  });

  test('Guard this spot puts a 100 m exit fence around the vehicle', async () => {
    await openList();

    await tap(/^Guard this spot/);

    expect(await savedFences()).toMatchObject([
      { ...centredOn(RACK), radiusM: 100, alertOn: 'exit' },
    ]);
  });

  test('the next Guard this spot moves that fence', async () => {
    await vehicle.owner.post(`${vehicle.path}/guard-spot`);
    await openList();
    await carryTo(LIBRARY);

    await tap(/^Guard this spot/);

    expect(await savedFences()).toMatchObject([centredOn(LIBRARY)]);
  });
});

describe('the editor', () => {
  test('a saved fence shows in the list', async () => {
    await startFence('  Dorm ');
    await tap('Both', 'radio');

    await tap('Save');

    expect(
      button(/^Dorm, Vehicle inside · 200 m\sAlerts on exit and entry$/)
    ).toBeOnTheScreen();
  });

  test('tapping the map moves the centre', async () => {
    await startFence('Library');
    fireEvent(screen.getByTestId('map'), 'press', LIBRARY);

    await tap('Save');

    expect(await savedFences()).toMatchObject([centredOn(LIBRARY)]);
  });

  test('during a drag the circle follows the pin and the camera stays', async () => {
    await startFence('Library');
    const { frame } = map();

    fireEvent(
      screen.getByLabelText('Centre of the geofence'),
      'drag',
      LIBRARY,
      false
    );

    expect(map()).toMatchObject({ frame, circles: [{ center: LIBRARY }] });
  });

  test.each([
    [0, '100 m'],
    [0.25, '300 m'],
    [1, '5.0 km'],
  ])('the slider at %d gives %s', async (share, radius) => {
    await startFence('Dorm');

    slideTo(share);

    expect(screen.getByText(radius)).toBeOnTheScreen();
  });

  test('a growing circle is kept in view, also after panning', async () => {
    await startFence('Town');
    fireEvent(screen.getByTestId('map'), 'pan');

    slideTo(1);

    expect(map().following).toBe(true);
    expect(haversineM(...map().frame)).toBeGreaterThan(10_000);
  });

  test('a fence with no name is not saved', async () => {
    await startFence('   ');

    await tap('Save');

    expect(
      screen.getByText('Give it a name. Alerts will use it.')
    ).toBeOnTheScreen();
    expect(await savedFences()).toEqual([]);
  });

  test("conditions are saved, the hours in the phone's time zone", async () => {
    await startFence('Dorm');
    await toggle('Only while locked', true);
    await toggle('Only at certain hours', true);
    await type('Until', '06:30');

    await tap('Save');

    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    expect(await savedFences()).toMatchObject([
      {
        onlyWhileLocked: true,
        activeHours: { from: '22:00', to: '06:30', timeZone },
      },
    ]);
  });

  test('a fence can be renamed', async () => {
    await aFence('Dorm');
    await openList();
    await tap(/^Dorm/);
    await type('Name', '宿舍');

    await tap('Save');

    expect(await savedFences()).toMatchObject([{ name: '宿舍' }]);
  });

  test('a failed save keeps the edits', async () => {
    const phone = await startFence('Dorm');
    await phone.set({ airplaneMode: true });

    await tap('Save');

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dorm');
  });

  test('leaving with edits asks first', async () => {
    const phone = await startFence('Dorm');
    phone.dialogs.answer = false;

    await tap('Back');

    expect(phone.dialogs.asked).toMatchObject([
      { title: 'Discard your changes?' },
    ]);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dorm');
  });

  test('Delete asks, then removes the fence', async () => {
    await aFence('Dorm');
    const phone = await openList();
    await tap(/^Dorm/);

    await tap('Delete');

    expect(phone.dialogs.asked).toMatchObject([{ title: 'Delete “Dorm”?' }]);
    expect(screen.getByText('No geofences yet')).toBeOnTheScreen();
  });
});
