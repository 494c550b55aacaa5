// Starts the API, the two WebSocket endpoints and the jobs, and stops them.

import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buildApp } from './app';
import type { Context, ServerParts } from './context';
import { startCommandLink } from './gateway/link/commandLink';
import { startJobs } from './jobs/schedule';
import { startPushStream } from './push/pushStream';
import { serveSockets } from './sockets';

const SHUTDOWN_GRACE_MS = 3000;

export interface RunningServer {
  ctx: Context;
  port: number;
  /** Lets requests under way finish. The caller closes the database. */
  stop: () => Promise<void>;
}

export async function startServer(
  parts: ServerParts,
  address: { host: string; port: number }
): Promise<RunningServer> {
  // Listening comes first: a second copy started by mistake must fail before it
  // touches the first one's commands.
  const http = createServer().listen(address);
  await once(http, 'listening');

  const ctx: Context = { ...parts, events: new EventEmitter() };
  const link = startCommandLink(ctx);
  const endpoints = new Map([
    ['/gateway/link', link],
    ['/push/stream', startPushStream(ctx)],
  ]);
  http.on('request', buildApp(ctx, link));
  const stopSockets = serveSockets(ctx, http, endpoints);
  const stopJobs = startJobs(ctx);

  async function stop() {
    stopJobs();
    stopSockets();
    const closeIdle = setInterval(() => http.closeIdleConnections(), 10);
    const closeAll = setTimeout(
      () => http.closeAllConnections(),
      SHUTDOWN_GRACE_MS
    );
    await once(http.close(), 'close');
    clearInterval(closeIdle);
    clearTimeout(closeAll);
  }

  return { ctx, port: (http.address() as AddressInfo).port, stop };
}
