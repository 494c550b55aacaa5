// Hands each WebSocket upgrade to the endpoint for its path, and drops sockets
// that have gone half-open.

import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { every, type Cancel, type Clock } from '@kickstand/shared';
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
        dropWhenSilent(clock, socket);
        onOpen(socket);
      });
    } catch (error) {
      if (error instanceof Refusal) return refuse(stream, error);
      logger.error({ err: error }, 'socket failed to open');
      stream.destroy();
    }
  });

  return () => {
    for (const endpoint of endpoints.values()) endpoint.stop();
    for (const socket of sockets.clients) socket.terminate();
  };
}

/** A timer for each socket, as pinging thousands at once stalls the server. */
function dropWhenSilent(clock: Clock, socket: WebSocket): void {
  let answered = true;
  const stopPinging = every(clock, PING_INTERVAL_MS, () => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  });
  socket.on('pong', () => (answered = true));
  socket.on('close', stopPinging);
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
