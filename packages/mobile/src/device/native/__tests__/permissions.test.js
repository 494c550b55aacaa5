// The app's permissions, against a system that answers as the library does.

import { Platform } from 'react-native';
import { check, PERMISSIONS, requestMultiple } from 'react-native-permissions';
import { createPermissions } from '../permissions';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock')
);

const { ANDROID, IOS } = PERMISSIONS;

/** `answers` holds what each prompt answers; any other is refused. */
function phone(OS, Version, answers) {
  Object.assign(Platform, { OS, Version });
  const asked = new Set();
  check.mockImplementation(async name =>
    asked.has(name) && answers[name] === 'granted' ? 'granted' : 'denied'
  );
  requestMultiple.mockImplementation(async names => {
    names.forEach(name => asked.add(name));
    return Object.fromEntries(
      names.map(name => [name, answers[name] ?? 'denied'])
    );
  });
  return { permissions: createPermissions(), asked };
}

test.each([
  ['android', 31, [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]],
  [
    'android',
    30,
    [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  ],
  ['ios', '18.0', [IOS.BLUETOOTH]],
])('Bluetooth on %s %s asks for %j', async (os, version, expected) => {
  const { permissions, asked } = phone(os, version, {});

  await permissions.request('bluetooth');

  expect([...asked]).toEqual(expected);
});

test('an approximate location counts as granted', async () => {
  const { permissions } = phone('android', 34, {
    [ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
  });

  expect(await permissions.request('location')).toBe('granted');
});

test('a permission that Android has blocked still reads as blocked afterwards', async () => {
  const { permissions } = phone('android', 34, {
    [ANDROID.BLUETOOTH_SCAN]: 'blocked',
  });

  await permissions.request('bluetooth');

  expect(await permissions.check('bluetooth')).toBe('blocked');
});

test('a blocked permission reads as granted once Settings allows it', async () => {
  const answers = { [ANDROID.BLUETOOTH_SCAN]: 'blocked' };
  const { permissions } = phone('android', 34, answers);
  await permissions.request('bluetooth');

  answers[ANDROID.BLUETOOTH_SCAN] = 'granted';

  expect(await permissions.check('bluetooth')).toBe('granted');
});

test.each(['granted', 'blocked'])(
  'an iPhone with Bluetooth off still says that it is %s',
  async choice => {
    const { permissions } = phone('ios', '18.0', {
      [IOS.BLUETOOTH]: 'unavailable',
    });
    check.mockResolvedValue(choice);

    expect(await permissions.request('bluetooth')).toBe(choice);
  }
);
