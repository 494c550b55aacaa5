import { expect, test } from 'vitest';
import { activeDayAt } from '../activeHours';

const timeZone = 'America/New_York';
const NIGHT = { from: '22:00', to: '06:00', timeZone };
const DAY = { from: '09:00', to: '17:30', timeZone };

const dayAt = (hours, time) => activeDayAt(hours, Date.parse(time));

test.for([
  ['2026-01-10T21:59-05:00', false, NIGHT],
  ['2026-01-10T22:00-05:00', true, NIGHT],
  ['2026-01-10T08:59-05:00', false, DAY],
  ['2026-01-10T17:29-05:00', true, DAY],
  ['2026-01-10T17:30-05:00', false, DAY],
  // The mornings on which the clocks go forward and back.
  ['2026-03-08T05:59-04:00', true, NIGHT],
  ['2026-03-08T06:00-04:00', false, NIGHT],
  ['2026-11-01T05:59-05:00', true, NIGHT],
  ['2026-11-01T06:00-05:00', false, NIGHT],
])(
  'hours follow the wall clock: at %s, active is %s',
  ([time, active, hours]) => {
    expect(dayAt(hours, time) !== null).toBe(active);
  }
);

test('a night counts as one day across midnight and a clock change', () => {
  const evening = dayAt(NIGHT, '2026-10-31T22:00-04:00');

  expect(dayAt(NIGHT, '2026-11-01T05:59-05:00')).toBe(evening);
  expect(dayAt(NIGHT, '2026-11-01T22:00-05:00')).toBe(evening + 1);
});
