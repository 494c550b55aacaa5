// A push service with no server behind it: a fixed token, and alerts on demand.

import type { AlertEvent } from '@kickstand/shared';
import type { PushService } from '../packages/mobile/src/device/push';
import { createListeners } from './phone/listeners';

const TOKEN = 'f'.repeat(64);

export interface FakePush extends PushService {
  isRegistered: () => boolean;
  /** Resolves to whether the app showed the alert. */
  emit: (alert: AlertEvent) => Promise<boolean>;
}

export function createFakePush(): FakePush {
  const listeners = createListeners<AlertEvent, Promise<boolean>>();
  let registered = false;

  return {
    register() {
      registered = true;
      return Promise.resolve(TOKEN);
    },
    unregister() {
      registered = false;
      return Promise.resolve();
    },
    onMessage: listeners.add,
    isRegistered: () => registered,
    emit: async alert =>
      registered && (await Promise.all(listeners.emit(alert))).includes(true),
  };
}
