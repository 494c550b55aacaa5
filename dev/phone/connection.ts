// One Bluetooth connection of the stand-in radio, and what can go wrong on it.

import type { Clock } from '@kickstand/shared';
import { SERVICE_UUID } from '@kickstand/shared/bluetooth';
import type { Connection } from '../../packages/mobile/src/device/radio';
import { createListeners } from './listeners';
import type { Peripheral } from './peripheral';
import { rssiOf, signalFrom } from './signal';
import type { PhoneSwitches } from './switches';

/** A test sets these, and each holds until it is unset. */
export interface RadioFaults {
  /** This many of the next attempts to connect fail. */
  failedConnects?: number;
  /** After the write, the module has obeyed but the phone never hears so. */
  dropLink?: 'beforeWrite' | 'afterWrite';
  /** Replaces what the phone reads, as someone in the middle would. */
  forgeRead?: (characteristic: string, value: Uint8Array) => Uint8Array;
}

export interface RadioSetup {
  clock: Clock;
  switches: PhoneSwitches;
  peripherals: () => Peripheral[];
  faults?: RadioFaults;
}

export function openConnection(
  { clock, switches, faults }: RadioSetup,
  peripheral: Peripheral
): Connection {
  let open = true;
  const disconnects = createListeners();
  const stopWatching = switches.watch(
    phone => signalFrom(phone, peripheral.btMac) === null,
    drop
  );

  function drop() {
    if (!open) return;
    open = false;
    stopWatching();
    peripheral.disconnect();
    disconnects.emit();
  }

  function requireSignal() {
    const signal = signalFrom(switches.get(), peripheral.btMac);
    if (!open || !signal) throw new Error('Device was disconnected');
    return signal;
  }

  function requireService(service: string) {
    requireSignal();
    if (service !== SERVICE_UUID) throw new Error('Service not found');
  }

  return {
    async read(service, characteristic) {
      requireService(service);
      const value = await peripheral.read(characteristic);
      return faults?.forgeRead?.(characteristic, value) ?? value;
    },
    async write(service, characteristic, value) {
      if (faults?.dropLink === 'beforeWrite') drop();
      requireService(service);
      await peripheral.write(characteristic, value);
      if (faults?.dropLink === 'afterWrite') drop();
    },
    readRssi: () =>
      new Promise(resolve => resolve(rssiOf(requireSignal(), clock.now()))),
    onDisconnect: disconnects.add,
    disconnect: () => Promise.resolve(drop()),
  };
}
