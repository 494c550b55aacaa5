// The one open socket of each connected module.

import type { Socket } from 'node:net';
import type { LinkDownMessage } from '@kickstand/shared';
import { WebSocket } from 'ws';

interface Connection {
  socket: WebSocket;
  tcp: Socket;
  /** The last order may still be on its way. */
  unread: boolean;
}

export function createConnections() {
  const byDevice = new Map<string, Connection>();

  /** A module connects again when it has given up on its last socket. */
  function replace(deviceId: string, socket: WebSocket, tcp: Socket): void {
    const connection = { socket, tcp, unread: false };
    byDevice.get(deviceId)?.socket.terminate();
    byDevice.set(deviceId, connection);
    socket.on('pong', () => (connection.unread = false));
    socket.on('close', () => {
      if (byDevice.get(deviceId) === connection) byDevice.delete(deviceId);
    });
  }

  function isOpen(deviceId: string): boolean {
    return byDevice.get(deviceId)?.socket.readyState === WebSocket.OPEN;
  }

  function send(deviceId: string, message: LinkDownMessage): void {
    const connection = byDevice.get(deviceId);
    connection?.socket.send(JSON.stringify(message));
    if (connection && 'commandId' in message) {
      connection.unread = true;
      connection.socket.ping();
    }
  }

  /** Without a reset, TCP would deliver the order when the signal returned. */
  function recallUnread(deviceId: string): void {
    const connection = byDevice.get(deviceId);
    if (connection?.unread) connection.tcp.resetAndDestroy();
  }

  return { replace, isOpen, send, recallUnread };
}
