// Everything the app asks of a phone. `native/` implements it; an entry point
// hands it in.

import type { Clock } from '@kickstand/shared';
import type { ComponentType } from 'react';
import type { Background } from './background';
import type { Dialogs } from './dialogs';
import type { GradientViewProps } from './gradientView';
import type { Keychain } from './keychain';
import type { Lifecycle } from './lifecycle';
import type { Links } from './links';
import type { Location } from './location';
import type { MapViewProps } from './mapView';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { Permissions } from './permissions';
import type { PushService } from './push';
import type { Radio } from './radio';
import type { Signer } from './signer';
import type { Storage } from './storage';
import type { TimePickerProps } from './timePicker';

export interface Device {
  platform: 'android' | 'ios';
  background: Background;
  clock: Clock;
  dialogs: Dialogs;
  keychain: Keychain;
  lifecycle: Lifecycle;
  links: Links;
  location: Location;
  network: Network;
  notifier: Notifier;
  permissions: Permissions;
  push: PushService;
  radio: Radio;
  signer: Signer;
  storage: Storage;
  GradientView: ComponentType<GradientViewProps>;
  MapView: ComponentType<MapViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
