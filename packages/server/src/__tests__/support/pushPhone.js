// A phone on the push stream, as a bare WebSocket client.

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

export async function openStream(server) {
  const socket = new WebSocket(`${server.url}/push/stream`);
  const messages = [];
  socket.on('message', data => messages.push(JSON.parse(data)));
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');

  /** A pong follows whatever either side had already sent. */
  async function settle() {
    socket.ping();
    await Promise.race([once(socket, 'pong'), closeCode]);
  }

  async function say(message) {
    socket.send(JSON.stringify(message));
    await settle();
  }

  async function alerts() {
    await settle();
    return messages.flatMap(message => message.alert ?? []);
  }

  async function acknowledgeAll({ shown }) {
    for (const { id } of await alerts()) {
      await say({ type: 'ack', alertId: id, shown });
    }
  }

  return { socket, messages, closeCode, say, alerts, acknowledgeAll };
}

export async function aPushToken(user, token = randomUUID()) {
  await user.post('/push-tokens', { token, platform: 'android' });
  return token;
}

export async function connectPhone(server, token) {
  const phone = await openStream(server);
  await phone.say({ type: 'hello', token });
  return { ...phone, token };
}

/** Registered and listening. */
export async function aPhone(server, user) {
  return connectPhone(server, await aPushToken(user));
}
