// A module's end of the command link, worked by hand.

import { once } from 'node:events';
import { WebSocket } from 'ws';

export async function connectModule(server, { deviceToken }, options) {
  const socket = new WebSocket(`${server.url}/gateway/link`, {
    headers: { Authorization: `Bearer ${deviceToken}` },
    ...options,
  });
  const received = [];
  socket.on('message', data => received.push(JSON.parse(data)));
  const closed = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');

  /** A pong shows that each end has read all that the other sent before it. */
  async function roundTrip() {
    socket.ping();
    await once(socket, 'pong');
  }

  async function receivedWith(field) {
    await roundTrip();
    return received.filter(message => field in message);
  }

  function send(message) {
    socket.send(
      typeof message === 'string' ? message : JSON.stringify(message)
    );
    return roundTrip();
  }

  return {
    closed,
    roundTrip,
    send,
    obey: command => send({ commandId: command.id, result: 'ok' }),
    orders: () => receivedWith('commandId'),
    async settings() {
      return (await receivedWith('settings')).map(({ settings }) => settings);
    },
    async close() {
      socket.close();
      await closed;
    },
  };
}
