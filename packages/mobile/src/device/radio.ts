// The Bluetooth radio, with nothing of Kickstand's protocol in it.

import type { Cancel } from '@kickstand/shared';

export type RadioState = 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface Sighting {
  /** A MAC on Android and a UUID on iOS: good only for `connect`. */
  peripheralId: string;
  /** As the platform gives it, which may be null or 127. */
  rssi: number | null;
  /** What the peripheral advertises under the scanned service. */
  serviceData: Uint8Array | null;
}

export interface Connection {
  read: (service: string, characteristic: string) => Promise<Uint8Array>;
  write: (
    service: string,
    characteristic: string,
    value: Uint8Array
  ) => Promise<void>;
  readRssi: () => Promise<number | null>;
  onDisconnect: (listener: () => void) => Cancel;
  /** Resolves also when the link is already gone. */
  disconnect: () => Promise<void>;
}

export interface Radio {
  /** Waits until the platform knows. */
  state: () => Promise<RadioState>;
  onStateChange: (listener: (state: RadioState) => void) => Cancel;
  /** The radio runs one scan at a time. An error ends it. */
  scan: (
    service: string,
    onSighting: (sighting: Sighting) => void,
    onError: (error: Error) => void
  ) => Cancel;
  /** Stays pending until the peripheral is in range or `signal` aborts. */
  connect: (peripheralId: string, signal: AbortSignal) => Promise<Connection>;
}
