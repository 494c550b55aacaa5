import { moveBy } from '@kickstand/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { sampleCampus } from '../../../../../server/src/__tests__/support/testServer';
import { button, map, openApp, tap } from '../../../__tests__/support/phone';
import {
  aServer,
  aVehicle,
  MINUTE,
  pass,
  RACK,
  SECOND,
  settle,
} from '../../../__tests__/support/world';

const ACROSS_CAMPUS = moveBy(RACK, 0, -300);

const routeRequests = phone =>
  phone.requests.filter(line => line.startsWith('GET /route'));
const pin = name => screen.queryByRole('img', { name });

async function openFind({ serverParts, readings, ...switches } = {}) {
  const vehicle = await aVehicle(await aServer(serverParts), readings);
  const phone = await openApp(vehicle, {
    position: ACROSS_CAMPUS,
    ...switches,
  });
  await tap('Find');
  return { ...vehicle, phone };
}

test('one tap shows the distance, and a walking route with its length and time', async () => {
  await openFind();

  expect(screen.getByText('300 m away')).toBeOnTheScreen();
  expect(screen.getByText(/^\d min walk · [345]\d\d m$/)).toBeOnTheScreen();
  expect(map().lines[0].points.length).toBeGreaterThan(2);
});

test("the position's age keeps advancing", async () => {
  const { server, module } = await openFind();
  await settle(() => module.setSignal(false));

  await settle(() => server.clock.skip(4 * MINUTE));

  expect(screen.getByText('Position from 4 minutes ago')).toBeOnTheScreen();
});

test('within 30 m no route is asked for', async () => {
  const { phone } = await openFind({ position: moveBy(RACK, 0, 29.9) });

  expect(screen.getByText(/almost there/)).toBeOnTheScreen();
  expect(routeRequests(phone)).toEqual([]);
});

test('a few steps change the distance without a new route', async () => {
  const { phone } = await openFind();

  await phone.set({ position: moveBy(ACROSS_CAMPUS, 0, 8) });

  expect(screen.getByText('292 m away')).toBeOnTheScreen();
  expect(routeRequests(phone)).toHaveLength(1);
});

test('the route is planned again once the walker has moved on', async () => {
  const { phone } = await openFind();
  const further = moveBy(ACROSS_CAMPUS, 0, 50);

  await phone.set({ position: further });

  expect(map().lines[0].points[0].lat).toBeCloseTo(further.lat, 4);
});

test('the route is planned again when the vehicle moves', async () => {
  const { server, module } = await openFind();
  const elsewhere = moveBy(RACK, 150, 0);
  await settle(() => module.postPosition(elsewhere));

  await pass(server, 5 * SECOND);

  expect(map().lines[0].points.at(-1).lng).toBeCloseTo(elsewhere.lng, 4);
});

test('with no route to be had, the straight line and distance show', async () => {
  const offCampus = moveBy(RACK, 0, 5200);

  await openFind({ position: offCampus });

  expect(screen.getByText('5.2 km away')).toBeOnTheScreen();
  expect(map().lines).toMatchObject([
    { points: [offCampus, RACK], dashed: true },
  ]);
});

test('acceptance check 9: with location denied there is the pin, no route and the settings prompt', async () => {
  await openFind({ locationPermission: 'denied', locationAnswer: 'denied' });

  expect(pin('Blue Jay')).toBeOnTheScreen();
  expect(map().lines).toEqual([]);
  expect(button('Open settings')).toBeOnTheScreen();
});

test('coming back from Settings with location allowed shows the way', async () => {
  const { phone } = await openFind({ locationPermission: 'blocked' });
  await phone.set({ foreground: false, locationPermission: 'granted' });

  await phone.set({ foreground: true });

  expect(screen.getByText('300 m away')).toBeOnTheScreen();
});

test('a phone with no fix says so', async () => {
  await openFind({ position: null });

  expect(
    screen.getByText('Your phone can’t tell where it is')
  ).toBeOnTheScreen();
});

test('a vehicle with no position says so, and has no pin', async () => {
  await openFind({ readings: { position: { lat: 0, lng: 0 } } });

  expect(
    screen.getByText('The vehicle hasn’t reported a position')
  ).toBeOnTheScreen();
  expect(pin('Blue Jay')).toBeNull();
});

test('Honk sounds the horn', async () => {
  const { module } = await openFind();

  await tap('Honk');

  await screen.findByText('Horn sounded');
  expect(module.state.obeyed).toEqual(['honk']);
});

test('with no network, Honk goes over Bluetooth', async () => {
  const { module, phone } = await openFind();
  await phone.set({ airplaneMode: true });
  phone.standAt(module, 3);

  await tap('Honk');
  await pass(phone.device, SECOND);

  expect(module.state.obeyed).toEqual(['honk']);
});

test('a panned map stops following the walker', async () => {
  await openFind();

  fireEvent(screen.getByTestId('map'), 'pan');

  expect(map().following).toBe(false);
  expect(button('Recentre the map')).toBeOnTheScreen();
});

test('imported map data shows its credit', async () => {
  const campus = {
    ...sampleCampus,
    info: { ...sampleCampus.info, source: 'openstreetmap' },
  };

  await openFind({ serverParts: { campus } });

  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});
