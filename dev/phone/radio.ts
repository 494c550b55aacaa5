// A Bluetooth radio that hears simulated modules. It passes bytes and no more,
// so the app's signing and proximity run as they do on a phone.

import { every, type Cancel } from '@kickstand/shared';
import { SERVICE_UUID } from '@kickstand/shared/bluetooth';
import type { Radio, Sighting } from '../../packages/mobile/src/device/radio';
import { openConnection, type RadioSetup } from './connection';
import { radioState, rssiOf, signalFrom } from './signal';

const ADVERTISING_INTERVAL_MS = 100;

export interface StandInRadio extends Radio {
  isScanning: () => boolean;
  /** When each scan began. */
  scanStarts: number[];
}

export function createStandInRadio(setup: RadioSetup): StandInRadio {
  const { clock, switches, peripherals, faults } = setup;
  const scanStarts: number[] = [];
  let runningScan: Cancel | null = null;

  function listen(): Sighting[] {
    return peripherals().flatMap(({ btMac, advertisement }) => {
      const signal = signalFrom(switches.get(), btMac);
      const serviceData = signal && advertisement();
      if (!signal || !serviceData) return [];
      const rssi = rssiOf(signal, clock.now());
      return { peripheralId: btMac, rssi, serviceData };
    });
  }

  const scan: Radio['scan'] = (service, onSighting, onError) => {
    if (runningScan) throw new Error('A scan is already running');
    const stopTicking = every(clock, ADVERTISING_INTERVAL_MS, tick);
    runningScan = stop;
    scanStarts.push(clock.now());
    // The first sighting needs no time to pass, as a test's clock stands still.
    void Promise.resolve().then(tick);

    function tick() {
      if (runningScan !== stop) return;
      const state = radioState(switches.get());
      if (state !== 'on') {
        stop();
        return onError(new Error(`Bluetooth is ${state}`));
      }
      for (const sighting of service === SERVICE_UUID ? listen() : []) {
        if (runningScan === stop) onSighting(sighting);
      }
    }

    function stop() {
      stopTicking();
      if (runningScan === stop) runningScan = null;
    }
    return stop;
  };

  function nextAdvertisement(abort: AbortSignal): Promise<void> {
    return new Promise(resolve => {
      const cancel = clock.after(ADVERTISING_INTERVAL_MS, finish);
      abort.addEventListener('abort', finish);
      function finish() {
        cancel();
        abort.removeEventListener('abort', finish);
        resolve();
      }
    });
  }

  const connect: Radio['connect'] = async (btMac, abort) => {
    if (faults?.failedConnects) {
      faults.failedConnects -= 1;
      throw new Error('GATT error 133');
    }
    while (!abort.aborted && radioState(switches.get()) === 'on') {
      const peripheral = peripherals().find(each => each.btMac === btMac);
      const inRange = peripheral && signalFrom(switches.get(), btMac);
      if (inRange && (await peripheral.connect())) {
        return openConnection(setup, peripheral);
      }
      await nextAdvertisement(abort);
    }
    throw new Error('Connecting was cancelled');
  };

  return {
    state: () => Promise.resolve(radioState(switches.get())),
    onStateChange: listener => switches.watch(radioState, listener),
    scan,
    connect,
    isScanning: () => runningScan !== null,
    scanStarts,
  };
}
