// Opens a Bluetooth link to one peripheral, ready to be read and written.

import type {
  BleError,
  BleManager,
  Device as Peripheral,
} from 'react-native-ble-plx';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { Connection } from '../radio';

/** Android's GATT_ERROR, often a passing fault, and its connection timeout. */
const RETRIED_CODES: (number | null)[] = [133, 147];
const DIRECT_ATTEMPTS = 2;

export async function connect(
  ble: BleManager,
  id: string,
  signal: AbortSignal
): Promise<Connection> {
  // This makes a pending connect or discovery reject.
  const cancel = () => void disconnect(ble, id);

  signal.addEventListener('abort', cancel);
  try {
    // iOS hands a relaunched app its links already open.
    if (!(await ble.isDeviceConnected(id))) await openLink(ble, id, signal);
    if (signal.aborted) {
      // The abort came too early to reach the platform.
      cancel();
      throw abortError();
    }
    const peripheral =
      await ble.discoverAllServicesAndCharacteristicsForDevice(id);
    return connectionTo(ble, peripheral);
  } catch (error) {
    // After an abort, the link may already be the next caller's.
    if (!signal.aborted) cancel();
    throw error;
  } finally {
    signal.removeEventListener('abort', cancel);
  }
}

export async function disconnect(ble: BleManager, id: string): Promise<void> {
  // The library rejects when the link was only pending, or is already gone.
  await ble.cancelDeviceConnection(id).catch(() => {});
}

/**
 * iOS waits for the peripheral by itself. On Android a direct attempt is quick
 * but gives up after 30 s, and `autoConnect` is slow but waits.
 */
async function openLink(ble: BleManager, id: string, signal: AbortSignal) {
  for (let attempt = 1; !signal.aborted; attempt++) {
    const autoConnect = attempt > DIRECT_ATTEMPTS;
    try {
      return await ble.connectToDevice(id, { autoConnect });
    } catch (error) {
      const { androidErrorCode } = error as BleError;
      if (autoConnect || !RETRIED_CODES.includes(androidErrorCode)) throw error;
    }
  }
  throw abortError();
}

function abortError(): Error {
  return new Error('The Bluetooth connection was aborted');
}

function connectionTo(ble: BleManager, peripheral: Peripheral): Connection {
  return {
    async read(service, characteristic) {
      const { value } = await peripheral.readCharacteristicForService(
        service,
        characteristic
      );
      return toByteArray(value ?? '');
    },
    async write(service, characteristic, value) {
      await peripheral.writeCharacteristicWithResponseForService(
        service,
        characteristic,
        fromByteArray(value)
      );
    },
    readRssi: async () => (await peripheral.readRSSI()).rssi,
    onDisconnect(listener) {
      const subscription = peripheral.onDisconnected(() => listener());
      return () => subscription.remove();
    },
    disconnect: () => disconnect(ble, peripheral.id),
  };
}
