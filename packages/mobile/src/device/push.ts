// Carries alerts from the server to this phone.

import type { AlertEvent, Cancel } from '@kickstand/shared';

export interface PushService {
  /** Starts listening. The server must be told the token that it returns. */
  register: () => Promise<string>;
  unregister: () => Promise<void>;
  /** The listener answers whether it could show the alert to the person. */
  onMessage: (listener: (alert: AlertEvent) => Promise<boolean>) => Cancel;
}
