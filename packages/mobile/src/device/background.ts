// Keeps the app running with the screen off, where the platform allows it.

import type { Cancel } from '@kickstand/shared';

export type BackgroundJob = 'proximity' | 'alerts';

export interface Background {
  /**
   * Android runs one foreground service while any job is held. iOS has no such
   * thing: it wakes the app for Bluetooth events only.
   */
  hold: (job: BackgroundJob) => Cancel;
}
