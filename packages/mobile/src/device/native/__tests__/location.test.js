// Following the phone, with the test playing the location library.

import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { createTestClock } from '../../../../../server/src/__tests__/support/testClock';
import { createLocation } from '../location';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const DENIED = { code: 1 };
const UNAVAILABLE = { code: 2 };
const fixAt = latitude => ({ coords: { latitude, longitude: 104 } });

function watchOn(os) {
  Platform.OS = os;
  const phone = { clock: createTestClock(), heard: [], watch: null };
  Geolocation.getCurrentPosition.mockImplementation(answer => {
    phone.answerRoughly = answer;
  });
  Geolocation.watchPosition.mockImplementation((answer, fail, options) => {
    phone.watch = { answer, fail, precise: options.enableHighAccuracy };
  });
  Geolocation.clearWatch.mockImplementation(() => (phone.watch = null));

  const hear = report => phone.heard.push(report);
  phone.stop = createLocation(phone.clock).watch(hear, hear);
  return phone;
}

test('Android with approximate permission gets a fix, and no problem', () => {
  const phone = watchOn('android');

  phone.watch.fail(UNAVAILABLE);
  phone.watch.answer(fixAt(30));

  expect(phone.watch.precise).toBe(false);
  expect(phone.heard).toEqual([{ lat: 30, lng: 104 }]);
});

test('Android with location switched off says so, and watches again', () => {
  const phone = watchOn('android');
  phone.watch.fail(UNAVAILABLE);
  phone.watch.fail(UNAVAILABLE);

  phone.clock.advance(5000);

  expect(phone.heard).toEqual(['noFix']);
  expect(phone.watch.precise).toBe(true);
});

test('a watch stopped while it waits to retry stays stopped', () => {
  const phone = watchOn('android');
  phone.watch.fail(UNAVAILABLE);
  phone.watch.fail(UNAVAILABLE);

  phone.stop();
  phone.clock.advance(60_000);

  expect(phone.watch).toBeNull();
});

test('a late rough fix does not replace a precise one', () => {
  const phone = watchOn('android');
  phone.watch.answer(fixAt(30));

  phone.answerRoughly(fixAt(31));

  expect(phone.heard).toEqual([{ lat: 30, lng: 104 }]);
});

test('an iPhone that loses its fix stays precise', () => {
  const phone = watchOn('ios');

  phone.watch.fail(UNAVAILABLE);

  expect(phone.watch.precise).toBe(true);
});

test('a watch that stays silent reports no fix', () => {
  const phone = watchOn('ios');

  phone.clock.advance(15_000);

  expect(phone.heard).toEqual(['noFix']);
});

test('a denial is not later reported as no fix', () => {
  const phone = watchOn('ios');

  phone.watch.fail(DENIED);
  phone.clock.advance(60_000);

  expect(phone.heard).toEqual(['denied']);
});
