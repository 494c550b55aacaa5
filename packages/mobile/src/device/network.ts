// The phone's connection.

import type { Cancel } from '@kickstand/shared';

export interface Network {
  fetch: (request: Request) => Promise<Response>;
  openSocket: (url: string) => WebSocket;
  /** Calls the listener with the current state, then on each change. */
  watch: (listener: (online: boolean) => void) => Cancel;
}
