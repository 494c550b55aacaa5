// The production PushService: a WebSocket to the server's own sender.

import type {
  AlertEvent,
  Cancel,
  PushMessage,
  PushReply,
} from '@kickstand/shared';
import type { Device } from '..';
import type { PushService } from '../push';
import { keepSocketOpen } from './keepSocketOpen';

const TOKEN_NAME = 'pushToken';

type Parts = Pick<Device, 'network' | 'keychain' | 'signer' | 'clock'> & {
  serverUrl: string;
};

export function createStreamPush(parts: Parts): PushService {
  const { serverUrl, keychain, signer } = parts;
  const url = `${serverUrl.replace(/^http/, 'ws')}/push/stream`;
  // An alert comes again when its acknowledgement was lost.
  const outcomes = new Map<string, Promise<boolean>>();
  let show: ((alert: AlertEvent) => Promise<boolean>) | undefined;
  let closeSocket: Cancel | undefined;
  let lastTask: Promise<unknown> = Promise.resolve();

  /** Keeps acknowledgements in order, and a sign-out after its sign-in. */
  function inTurn<Result>(task: () => Result | Promise<Result>) {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  }

  async function loadToken() {
    const token = (await keychain.get(TOKEN_NAME)) ?? signer.randomUuid();
    await keychain.set(TOKEN_NAME, token);
    return token;
  }

  async function receive(socket: WebSocket, alert: AlertEvent) {
    if (!show) return;
    const outcome = outcomes.get(alert.id) ?? show(alert).catch(() => false);
    outcomes.set(alert.id, outcome);
    reply(socket, { type: 'ack', alertId: alert.id, shown: await outcome });
  }

  async function register() {
    const token = await loadToken();
    closeSocket ??= keepSocketOpen(parts, url, {
      onOpen: socket => reply(socket, { type: 'hello', token }),
      onText(socket, text) {
        const message = JSON.parse(text) as PushMessage;
        if (message.type !== 'alert') return;
        void inTurn(() => receive(socket, message.alert));
      },
    });
    return token;
  }

  async function unregister() {
    closeSocket?.();
    closeSocket = undefined;
    outcomes.clear();
    await keychain.remove(TOKEN_NAME);
  }

  return {
    register: () => inTurn(register),
    unregister: () => inTurn(unregister),
    onMessage(listener) {
      show = listener;
      return () => {
        show = undefined;
      };
    },
  };
}

function reply(socket: WebSocket, message: PushReply) {
  socket.send(JSON.stringify(message));
}
