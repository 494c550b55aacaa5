// What the app's tests rely on the stand-in phone to do.

import { once } from 'node:events';
import {
  COMMAND_UUID,
  REPLY_UUID,
  SERVICE_UUID,
} from '@kickstand/shared/bluetooth';
import { expect, vi } from 'vitest';
import {
  keyOf,
  sign,
  test as base,
} from '../../vehicle/__tests__/support/simulate';
import { createStandInDevice } from '../standInDevice';

const test = base.extend({
  phone: ({ server, module }, use) =>
    use(createStandInDevice({ clock: server.clock, modules: [module] })),
});

const connect = (phone, module) =>
  phone.radio.connect(module.btMac, new AbortController().signal);

test('walking past gives a signal that rises, falls and ends', ({
  server,
  module,
  phone,
}) => {
  const heard = [];
  phone.radio.scan(SERVICE_UUID, ({ rssi }) => heard.push(rssi));

  phone.walkPast(module);
  server.clock.advance(60_000);

  expect(heard[0]).toBeLessThan(-75);
  expect(Math.max(...heard)).toBeGreaterThan(-55);
  expect(heard.at(-1)).toBeLessThan(-80);
  expect(heard.length).toBeLessThan(330);
});

test('a connection stays pending until the vehicle is in range', async ({
  server,
  module,
  phone,
}) => {
  const pending = connect(phone, module);
  const advertisedMeanwhile = module.advertisement();

  phone.hearAt(module, -61);
  server.clock.advance(100);

  expect(advertisedMeanwhile).not.toBeNull();
  expect(await (await pending).readRssi()).toBe(-61);
});

test('switching the radio off drops the connection', async ({
  module,
  phone,
}) => {
  const onDisconnect = vi.fn();
  phone.standAt(module, 1);
  (await connect(phone, module)).onDisconnect(onDisconnect);

  phone.switches.set({ radioOn: false });

  expect(onDisconnect).toHaveBeenCalledOnce();
  expect(module.advertisement()).not.toBeNull();
});

test('a link dropped after the write hides that the vehicle obeyed', async ({
  vehicle,
  module,
  phone,
}) => {
  phone.standAt(module, 1);
  phone.faults.dropLink = 'afterWrite';
  const connection = await connect(phone, module);
  const { frame } = sign(module, await keyOf(vehicle), 'unlock');

  await connection.write(SERVICE_UUID, COMMAND_UUID, frame);

  await expect(connection.read(SERVICE_UUID, REPLY_UUID)).rejects.toThrow(
    'disconnected'
  );
  expect(module.state.locked).toBe(false);
});

test('airplane mode fails a request that is under way', async ({
  server,
  phone,
}) => {
  const answer = phone.device.network.fetch(
    new Request(`${server.url}/health`)
  );

  phone.switches.set({ airplaneMode: true });

  await expect(answer).rejects.toThrow('Network request failed');
});

test('airplane mode closes an open socket', async ({ server, phone }) => {
  const socket = phone.device.network.openSocket(`${server.url}/push/stream`);
  await once(socket, 'open');

  phone.switches.set({ airplaneMode: true });

  expect(socket.readyState).toBe(socket.CLOSING);
});
