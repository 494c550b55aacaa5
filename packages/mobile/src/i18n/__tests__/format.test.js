import { i18n } from '..';
import {
  formatAge,
  formatDay,
  formatDistance,
  formatDuration,
} from '../format';

const NOW = new Date(2026, 2, 10, 0, 30).getTime();

test.each([
  [0.2, '0 m'],
  [999.4, '999 m'],
  [999.6, '1.0 km'],
  [1260, '1.3 km'],
])('%d metres read as %s', (metres, text) => {
  expect(formatDistance(metres)).toBe(text);
});

test.each([
  [0, '0 min'],
  [10, '1 min'],
  [3590, '1 h 0 min'],
  [5400, '1 h 30 min'],
])('%d seconds read as %s', (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});

test('a time a little in the future is just now', () => {
  expect(formatAge(NOW + 3000, NOW)).toBe('just now');
});

test('an hour ago, before midnight, is yesterday', () => {
  expect(formatDay(NOW - 3_600_000, NOW)).toBe('Yesterday');
});

test("a person's text stays text", () => {
  const name = '$t(common.save) {{name}} <b>&';

  expect(i18n.t('home.switchVehicle', { name })).toBe(
    `${name}, switch vehicle`
  );
});
