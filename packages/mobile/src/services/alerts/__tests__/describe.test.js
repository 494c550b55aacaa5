import { moveBy } from '@kickstand/shared';
import { describePlace } from '../describe';

const VEHICLE = { lat: 63.42, lng: 10.4 };

test.each([
  [0, 500, '500 m north of where it is now'],
  [-150, 477, '500 m north of where it is now'],
  [900, -900, '1.3 km south-east of where it is now'],
  [-1, -80, '80 m south of where it is now'],
  [-40, 0, '40 m west of where it is now'],
  [10, 10, 'Near where it is now'],
])('a spot %i m east and %i m north reads "%s"', (east, north, words) => {
  expect(describePlace(moveBy(VEHICLE, east, north), VEHICLE)).toBe(words);
});

test('an alert with no fix says so', () => {
  expect(describePlace(null, VEHICLE)).toBe('Position unknown');
});
