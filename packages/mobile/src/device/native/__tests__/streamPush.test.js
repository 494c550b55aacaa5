import { createStandInDevice } from '../../../../../../dev/phone/standInDevice';
import { createTestClock } from '../../../../../server/src/__tests__/support/testClock';
import { createStreamPush } from '../streamPush';

/** A registered service whose sockets the test plays the server on. */
async function aStream(show = async () => true) {
  const clock = createTestClock(0);
  const { device, switches, disk } = createStandInDevice({ clock });
  const sockets = [];

  function openSocket(url) {
    const socket = {
      url,
      openedAt: clock.now(),
      sent: [],
      send: text => socket.sent.push(JSON.parse(text)),
      close: jest.fn(),
      hear(message) {
        socket.onmessage({ data: JSON.stringify(message) });
        return new Promise(setImmediate);
      },
    };
    sockets.push(socket);
    return socket;
  }

  const push = createStreamPush({
    ...device,
    serverUrl: 'https://kickstand.example.edu',
    network: { ...device.network, openSocket },
  });
  push.onMessage(show);
  const token = await push.register();
  return { push, token, sockets, clock, switches, disk };
}

const alert = id => ({ type: 'alert', alert: { id } });

test('the token goes in the first message, not in the URL', async () => {
  const { sockets, token } = await aStream();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://kickstand.example.edu/push/stream');
  expect(sockets[0].sent).toEqual([{ type: 'hello', token }]);
});

test('registering again keeps the token and the socket', async () => {
  const { push, sockets, token } = await aStream();

  expect(await push.register()).toBe(token);
  expect(sockets).toHaveLength(1);
});

test('an alert that fails to show is acknowledged as not shown', async () => {
  const { sockets } = await aStream(() => Promise.reject(new Error('no tray')));

  await sockets[0].hear(alert('a'));

  expect(sockets[0].sent).toEqual([
    { type: 'ack', alertId: 'a', shown: false },
  ]);
});

test('no alert is acknowledged ahead of one still being shown', async () => {
  const show = jest
    .fn(async () => true)
    .mockReturnValueOnce(new Promise(() => {}));
  const { sockets } = await aStream(show);
  await sockets[0].hear(alert('slow'));

  await sockets[0].hear(alert('quick'));

  expect(sockets[0].sent).toEqual([]);
});

test('an alert whose acknowledgement was lost is not shown twice', async () => {
  const show = jest.fn(async () => true);
  const { sockets } = await aStream(show);
  await sockets[0].hear(alert('a'));
  sockets[0].onclose();

  await sockets[1].hear(alert('a'));

  expect(show).toHaveBeenCalledTimes(1);
  expect(sockets[1].sent).toEqual([{ type: 'ack', alertId: 'a', shown: true }]);
});

describe('with the server down', () => {
  function refuseFor(seconds, { sockets, clock }) {
    for (let second = 0; second < seconds; second++) {
      sockets.at(-1).onclose();
      clock.advance(1000);
    }
  }

  test('tries slow down to one every 15 to 30 s', async () => {
    const stream = await aStream();

    refuseFor(300, stream);

    const [previous, last] = stream.sockets.slice(-2);
    expect(last.openedAt - previous.openedAt).toBeGreaterThanOrEqual(15_000);
    expect(last.openedAt).toBeGreaterThan(300_000 - 31_000);
  });

  test('the return of the network cuts the wait short', async () => {
    const stream = await aStream();
    refuseFor(300, stream);
    stream.switches.set({ airplaneMode: true });
    const tries = stream.sockets.length;

    stream.switches.set({ airplaneMode: false });

    expect(stream.sockets).toHaveLength(tries + 1);
  });
});

test('a socket is replaced 75 s after its last heartbeat', async () => {
  const { sockets, clock } = await aStream();
  clock.advance(30_000);
  await sockets[0].hear({ type: 'heartbeat' });

  clock.advance(75_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets.map(({ openedAt }) => openedAt)).toEqual([0, 105_000]);
});

test('unregistering closes the socket for good and forgets the token', async () => {
  const { push, sockets, clock, disk } = await aStream();

  await push.unregister();
  sockets[0].onclose();
  clock.advance(300_000);

  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(disk).toEqual({});
});
