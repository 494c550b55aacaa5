// The one open socket of each connected module.

import type { LinkDownMessage } from '@kickstand/shared';
import { WebSocket } from 'ws';

export function createConnections() {
  const byDevice = new Map<string, WebSocket>();

  /** A module connects again when it has given up on its last socket. */
  function replace(deviceId: string, socket: WebSocket): void {
    byDevice.get(deviceId)?.terminate();
    byDevice.set(deviceId, socket);
    socket.on('close', () => {
      if (byDevice.get(deviceId) === socket) byDevice.delete(deviceId);
    });
  }

  function isOpen(deviceId: string): boolean {
    return byDevice.get(deviceId)?.readyState === WebSocket.OPEN;
  }

  function send(deviceId: string, message: LinkDownMessage): void {
    byDevice.get(deviceId)?.send(JSON.stringify(message));
  }

  return { replace, isOpen, send };
}
