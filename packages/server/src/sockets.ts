// Hands each WebSocket upgrade to the endpoint for its path, and drops sockets
// that have gone half-open.

import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { every, type Cancel } from '@kickstand/shared';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Context } from './context';
import { Refusal } from './refusal';

export const PING_INTERVAL_MS = 30_000;
const MAX_MESSAGE_BYTES = 4096;

export interface SocketEndpoint {
  /** Throws a Refusal, or returns what to do once the socket is open. */
  admit: (request: IncomingMessage) => (socket: WebSocket) => void;
  stop: () => void;
}

export function serveSockets(
  { clock, logger }: Context,
  http: Server,
  endpoints: Map<string, SocketEndpoint>
): Cancel {
  const sockets = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  const awaitingPong = new WeakSet<WebSocket>();

  function admit(request: IncomingMessage) {
    const [path] = (request.url ?? '').split('?');
    const endpoint = endpoints.get(path);
    if (!endpoint) throw new Refusal(404, 'not_found', 'No such endpoint');
    return endpoint.admit(request);
  }

  http.on('upgrade', (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    try {
      const onOpen = admit(request);
      sockets.handleUpgrade(request, stream, head, socket => {
        socket.on('error', () => socket.terminate());
        socket.on('pong', () => awaitingPong.delete(socket));
        onOpen(socket);
      });
    } catch (error) {
      if (error instanceof Refusal) return refuse(stream, error);
      logger.error({ err: error }, 'socket failed to open');
      stream.destroy();
    }
  });

  const stopPinging = every(clock, PING_INTERVAL_MS, () => {
    for (const socket of sockets.clients) {
      if (awaitingPong.has(socket)) {
        socket.terminate();
      } else {
        awaitingPong.add(socket);
        socket.ping();
      }
    }
  });

  return () => {
    stopPinging();
    for (const endpoint of endpoints.values()) endpoint.stop();
    for (const socket of sockets.clients) socket.terminate();
  };
}

function refuse(stream: Duplex, { status, code, message }: Refusal): void {
  const body = JSON.stringify({ code, message });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  stream.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => stream.destroy());
}
