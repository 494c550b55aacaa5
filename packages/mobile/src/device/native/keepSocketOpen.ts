// Keeps the push stream's socket open through drops, silence and lost signal.

import { PUSH_HEARTBEAT_MS, type Cancel } from '@kickstand/shared';
import type { Device } from '..';

/** Two missed heartbeats mean that the socket is half-open. */
const SILENCE_LIMIT_MS = 2.5 * PUSH_HEARTBEAT_MS;
const RETRY_DELAYS_MS = [0, 1000, 2000, 5000, 10_000];
const LONGEST_RETRY_DELAY_MS = 30_000;

interface Handlers {
  onOpen: (socket: WebSocket) => void;
  onText: (socket: WebSocket, text: string) => void;
}

export function keepSocketOpen(
  { network, clock }: Pick<Device, 'network' | 'clock'>,
  url: string,
  { onOpen, onText }: Handlers
): Cancel {
  let current: WebSocket | undefined;
  let cancelTimer: Cancel | undefined;
  let failures = 0;

  function connect() {
    const socket = network.openSocket(url);
    current = socket;
    socket.onopen = () => onOpen(socket);
    socket.onmessage = ({ data }) => {
      failures = 0;
      awaitHeartbeat();
      onText(socket, String(data));
    };
    socket.onerror = socket.onclose = () => {
      if (socket === current) reconnect();
    };
    awaitHeartbeat();
  }

  function awaitHeartbeat() {
    cancelTimer?.();
    cancelTimer = clock.after(SILENCE_LIMIT_MS, reconnect);
  }

  function reconnect() {
    disconnect();
    const delayMs = RETRY_DELAYS_MS[failures++] ?? LONGEST_RETRY_DELAY_MS;
    if (delayMs === 0) return connect();
    // Spread out, or a whole campus would return at once after a restart.
    cancelTimer = clock.after(delayMs * (1 - Math.random() / 2), connect);
  }

  function disconnect() {
    cancelTimer?.();
    const socket = current;
    current = undefined;
    if (!socket) return;
    socket.onopen = socket.onmessage = null;
    socket.close();
  }

  const stopWatching = network.watch(online => {
    disconnect();
    failures = 0;
    if (online) connect();
  });

  return () => {
    stopWatching();
    disconnect();
  };
}
