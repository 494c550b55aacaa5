// The Bluetooth radio, on react-native-ble-plx.

import type { Clock } from '@kickstand/shared';
import {
  BleManager,
  fullUUID,
  ScanMode,
  State,
  type BleRestoredState,
  type Device as Peripheral,
} from 'react-native-ble-plx';
import { toByteArray } from 'react-native-quick-base64';
import type { Permissions } from '../permissions';
import type { Radio, RadioState, Sighting } from '../radio';
import { connect, disconnect } from './radioConnection';

const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
const CLAIM_RESTORED_MS = 5000;

const STATES: Record<State, RadioState | null> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Resetting]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
  [State.Unknown]: null,
};

export function createRadio(permissions: Permissions, clock: Clock): Radio {
  const stateListeners = new Set<(state: RadioState) => void>();
  const claimed = new Set<string>();
  let started: BleManager | undefined;
  let stopScan: (() => void) | undefined;

  // Creating the manager is what makes iOS ask for Bluetooth, so it waits for
  // the first use. On a background relaunch, proximity unlock is that use.
  function manager(): BleManager {
    if (!started) {
      started = new BleManager({
        restoreStateIdentifier: 'app.kickstand.radio',
        restoreStateFunction: releaseUnclaimed,
      });
      watchState(started, state => stateListeners.forEach(tell => tell(state)));
    }
    return started;
  }

  // A restored link that nobody takes up would keep other phones out.
  function releaseUnclaimed(restored: BleRestoredState | null) {
    for (const { id } of restored?.connectedPeripherals ?? []) {
      clock.after(CLAIM_RESTORED_MS, () => {
        if (!claimed.has(id)) void disconnect(manager(), id);
      });
    }
  }

  return {
    async state() {
      const allowed = (await permissions.check('bluetooth')) === 'granted';
      return allowed ? knownState(manager()) : 'unauthorized';
    },
    onStateChange(listener) {
      stateListeners.add(listener);
      return () => stateListeners.delete(listener);
    },
    scan(service, onSighting, onError) {
      function stop() {
        if (stopScan !== stop) return;
        stopScan = undefined;
        manager().stopDeviceScan().catch(console.warn);
      }
      function fail(error: Error) {
        stop();
        onError(error);
      }

      // The library would leave an earlier scan running for good.
      stopScan?.();
      stopScan = stop;
      manager()
        .startDeviceScan([service], SCAN_OPTIONS, (error, peripheral) => {
          if (error) fail(error);
          else if (peripheral) onSighting(sightingOf(peripheral, service));
        })
        .catch(fail);
      return stop;
    },
    connect(peripheralId, signal) {
      claimed.add(peripheralId);
      return connect(manager(), peripheralId, signal);
    },
  };
}

/** Reports the current state, then each change, once the platform knows. */
function watchState(ble: BleManager, listener: (state: RadioState) => void) {
  return ble.onStateChange(systemState => {
    const state = STATES[systemState];
    if (state) listener(state);
  }, true);
}

function knownState(ble: BleManager): Promise<RadioState> {
  return new Promise(resolve => {
    const subscription = watchState(ble, state => {
      subscription.remove();
      resolve(state);
    });
  });
}

function sightingOf(peripheral: Peripheral, service: string): Sighting {
  const data = peripheral.serviceData?.[fullUUID(service)];
  return {
    peripheralId: peripheral.id,
    rssi: peripheral.rssi,
    serviceData: data ? toByteArray(data) : null,
  };
}
