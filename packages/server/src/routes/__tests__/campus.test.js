import { haversineM, moveBy } from '@kickstand/shared';
import polyline from '@mapbox/polyline';
import { expect } from 'vitest';
import { aUser, RACK } from '../../__tests__/support/builders';
import { test } from '../../__tests__/support/test';

const LECTURE = moveBy(RACK, 300, -250);

const typed = ({ lat, lng }) => `${lat},${lng}`;
const routeFrom = from =>
  `/route?${new URLSearchParams({ from, to: typed(RACK) })}`;

test('the sample campus says that it is made up', async ({ server }) => {
  const { body } = await aUser(server).get('/campus');

  expect(body).toMatchObject({
    name: expect.stringContaining('made up'),
    source: 'sample',
    batterySwapUrl: null,
  });
});

test('a route runs door to door at walking pace', async ({ server }) => {
  const { body } = await aUser(server).get(routeFrom(typed(LECTURE)));

  const points = polyline
    .decode(body.polyline)
    .map(([lat, lng]) => ({ lat, lng }));
  expect(haversineM(points[0], LECTURE)).toBeLessThan(1);
  expect(haversineM(points.at(-1), RACK)).toBeLessThan(1);
  expect(body.lengthM).toBeGreaterThan(haversineM(LECTURE, RACK));
  expect(body.lengthM / body.durationS).toBeCloseTo(1.35);
});

test('a position may be typed with spaces', async ({ server }) => {
  const user = aUser(server);
  const plain = await user.get(routeFrom('42.052,-101.348'));

  const spaced = await user.get(routeFrom(' 42.052 , -101.348 '));

  expect(spaced).toMatchObject({ status: 200, body: plain.body });
});

test.for([
  ['', 'Give latitude,longitude'],
  ['42.05,', 'Give latitude,longitude'],
  ['42,05,-101,35', 'Give latitude,longitude'],
  ['-101.35,42.05', 'Latitude comes first'],
  ['42.05,181', 'Longitude must be'],
])('the position "%s" is refused: %s', async ([from, cause], { server }) => {
  const { status, body } = await aUser(server).get(routeFrom(from));

  expect(status).toBe(400);
  expect(body.message).toContain(`from: ${cause}`);
});

test('a point 200 km away is off the map', async ({ server }) => {
  const farAway = moveBy(RACK, 0, 200_000);

  const answer = await aUser(server).get(routeFrom(typed(farAway)));

  expect(answer).toMatchObject({ status: 422, body: { code: 'off_the_map' } });
});
