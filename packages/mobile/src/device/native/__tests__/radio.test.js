// The radio on the real react-native-ble-plx, with the test playing its
// native half.

import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createTestClock } from '../../../../../server/src/__tests__/support/testClock';

jest.mock('react-native-quick-base64', () => ({
  toByteArray: text => Uint8Array.from(Buffer.from(text, 'base64')),
  fromByteArray: bytes => Buffer.from(bytes).toString('base64'),
}));

// The library looks for its native half as it loads.
const native = (NativeModules.BlePlx = {});
const { BleManager } = require('react-native-ble-plx');
const { createRadio } = require('../radio');

const SERVICE = '0000FFF0-0000-1000-8000-00805F9B34FB';
const ID = 'C0:FF:EE:00:00:01';
const never = () => new AbortController().signal;
const failure = androidErrorCode =>
  new Error(JSON.stringify({ errorCode: 201, androidErrorCode }));

function setUp({ permission = 'granted' } = {}) {
  const peripheral = () => jest.fn(async id => ({ id }));
  Object.assign(native, {
    ScanEvent: 'scan',
    StateChangeEvent: 'state',
    RestoreStateEvent: 'restore',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    destroyClient: jest.fn(),
    state: jest.fn(async () => 'PoweredOn'),
    startDeviceScan: jest.fn(),
    stopDeviceScan: jest.fn(),
    isDeviceConnected: jest.fn(async () => false),
    connectToDevice: peripheral(),
    cancelDeviceConnection: peripheral(),
    discoverAllServicesAndCharacteristicsForDevice: peripheral(),
    servicesForDevice: async () => [],
    readRSSIForDevice: async id => ({ id, rssi: -58 }),
  });
  const clock = createTestClock();
  const radio = createRadio({ check: async () => permission }, clock);
  return { radio, clock };
}

function scanWith(radio) {
  const heard = [];
  const hear = report => heard.push(report);
  return { heard, stop: radio.scan(SERVICE, hear, hear) };
}

function advertise() {
  const serviceData = { [SERVICE.toLowerCase()]: 'AQI=' };
  DeviceEventEmitter.emit('scan', [null, { id: ID, rssi: -60, serviceData }]);
}

async function relaunchWithLink(radio) {
  await radio.state();
  native.isDeviceConnected.mockResolvedValue(true);
  DeviceEventEmitter.emit('restore', { connectedPeripherals: [{ id: ID }] });
}

afterEach(() => new BleManager().destroy());

test('asking about the radio does not raise the Bluetooth prompt', async () => {
  const { radio } = setUp({ permission: 'denied' });

  radio.onStateChange(() => {});

  expect(await radio.state()).toBe('unauthorized');
  expect(native.createClient).not.toHaveBeenCalled();
});

test('the state waits until the platform knows it', async () => {
  const { radio } = setUp();
  native.state.mockResolvedValue('Unknown');
  const state = radio.state();
  await new Promise(setImmediate);

  DeviceEventEmitter.emit('state', 'PoweredOff');

  expect(await state).toBe('off');
});

test('a scan reports what is advertised under its service', () => {
  const { heard } = scanWith(setUp().radio);

  advertise();

  expect(heard).toEqual([
    { peripheralId: ID, rssi: -60, serviceData: Uint8Array.of(1, 2) },
  ]);
});

test('a scan replaces the one before, whose late stop leaves it running', () => {
  const { radio } = setUp();
  const [first, second] = [scanWith(radio), scanWith(radio)];

  first.stop();
  advertise();

  expect([first.heard.length, second.heard.length]).toEqual([0, 1]);
});

test('GATT 133 is retried at once, and then left pending', async () => {
  const { radio } = setUp();
  native.connectToDevice
    .mockRejectedValueOnce(failure(133))
    .mockRejectedValueOnce(failure(133));

  await radio.connect(ID, never());

  const attempts = native.connectToDevice.mock.calls;
  expect(attempts.map(([, options]) => options.autoConnect)).toEqual([
    false,
    false,
    true,
  ]);
});

test('any other failure to connect is not retried', async () => {
  const { radio } = setUp();
  native.connectToDevice.mockRejectedValueOnce(failure(null));

  await expect(radio.connect(ID, never())).rejects.toThrow('disconnected');
});

test('an abort ends a pending connect', async () => {
  const { radio } = setUp();
  const attempt = new AbortController();
  native.connectToDevice.mockImplementation(
    () =>
      new Promise((_, reject) => {
        native.cancelDeviceConnection = async () => reject(failure(null));
        attempt.abort();
      })
  );

  await expect(radio.connect(ID, attempt.signal)).rejects.toThrow();
});

test('a link whose services cannot be read is closed', async () => {
  const { radio } = setUp();
  native.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(
    failure(129)
  );

  await expect(radio.connect(ID, never())).rejects.toThrow();

  expect(native.cancelDeviceConnection).toHaveBeenCalledWith(ID);
});

test('a link that iOS restored is used as it is, and kept', async () => {
  const { radio, clock } = setUp();
  await relaunchWithLink(radio);

  const connection = await radio.connect(ID, never());
  clock.advance(60_000);

  expect(await connection.readRssi()).toBe(-58);
  expect(native.connectToDevice).not.toHaveBeenCalled();
  expect(native.cancelDeviceConnection).not.toHaveBeenCalled();
});

test('a restored link that nobody wants is freed for other phones', async () => {
  const { radio, clock } = setUp();
  await relaunchWithLink(radio);

  clock.advance(5000);

  expect(native.cancelDeviceConnection).toHaveBeenCalledWith(ID);
});
