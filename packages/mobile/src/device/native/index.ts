// The real phone: every capability, on its native library.

import { systemClock as clock } from '@kickstand/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Device } from '..';
import { createBackground } from './background';
import { dialogs } from './dialogs';
import { GradientView } from './GradientView';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { createLocation } from './location';
import { MapView } from './MapView';
import { network } from './network';
import { createNotifier } from './notifier';
import { createPermissions } from './permissions';
import { createRadio } from './radio';
import { signer } from './signer';
import { createStreamPush } from './streamPush';
import { TimePicker } from './TimePicker';

export function createNativeDevice(serverUrl: string): Device {
  const permissions = createPermissions();
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    background: createBackground(lifecycle),
    clock,
    dialogs,
    keychain,
    lifecycle,
    links,
    location: createLocation(clock),
    network,
    notifier: createNotifier(),
    permissions,
    push: createStreamPush({ serverUrl, network, keychain, signer, clock }),
    radio: createRadio(permissions, clock),
    signer,
    // The default store is the one that stays out of iCloud backups.
    storage: AsyncStorage,
    GradientView,
    MapView,
    TimePicker,
  };
}
