// Keeps the module's WebSocket to the gateway open.

import type { Cancel, LinkDownMessage, LinkUpMessage } from '@kickstand/shared';
import { WebSocket } from 'ws';
import type { ModuleSetup } from './simulatedModule';
import type { ModuleState } from './state';

const RETRY_MS = 2000;

export function createLink(
  { factory, serverUrl, clock }: ModuleSetup,
  state: ModuleState,
  answer: (message: LinkDownMessage) => LinkUpMessage | null
) {
  let current: WebSocket | null = null;
  let cancelRetry: Cancel | undefined;
  const awaitingPong: (() => void)[] = [];
  const release = () => awaitingPong.splice(0).forEach(resolve => resolve());

  function open() {
    if (current) return;
    cancelRetry?.();
    const socket = new WebSocket(`${serverUrl}/gateway/link`, {
      headers: { Authorization: `Bearer ${factory.deviceToken}` },
    });
    current = socket;
    let wasOpen = false;

    socket.on('open', () => {
      wasOpen = true;
      if (awaitingPong.length > 0) socket.ping();
    });
    socket.on('message', (data: Buffer) => {
      if (current !== socket) return;
      const reply = answer(JSON.parse(data.toString()) as LinkDownMessage);
      if (reply) socket.send(JSON.stringify(reply));
    });
    socket.on('pong', release);
    socket.on('error', () => socket.terminate());
    socket.on('close', () => {
      if (current !== socket) return;
      current = null;
      if (wasOpen) return open();
      cancelRetry = clock.after(RETRY_MS, open);
      release();
    });
  }

  function close() {
    const socket = current;
    current = null;
    socket?.terminate();
    cancelRetry?.();
    release();
  }

  /** Resolves once each end has heard the other out, or connecting has failed. */
  function roundTrip(): Promise<void> {
    if (!state.hasSignal) return Promise.resolve();
    open();
    if (current?.readyState === WebSocket.OPEN) current.ping();
    return new Promise(resolve => awaitingPong.push(resolve));
  }

  return { close, roundTrip };
}
