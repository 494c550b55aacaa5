// Bluetooth and the switches, as a phone in another process gets them.

import { COMMAND_UUID, SERVICE_UUID } from '@kickstand/shared/bluetooth';
import { expect, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createPhoneSwitches } from '../../phone/switches';
import { LOOPBACK } from '../../ports';
import {
  keyOf,
  sign,
  test as base,
} from '../../vehicle/__tests__/support/simulate';
import { joinAir } from '../joinAir';
import { startSwitchboard } from '../switchboard';

const PATIENCE = { timeout: 10_000 };

const test = base.extend({
  air: async ({ module }, use) => {
    const switches = createPhoneSwitches({
      signals: { [module.btMac]: { distanceM: 1 } },
    });
    const board = await startSwitchboard(
      { modules: [module], switches },
      { host: LOOPBACK, port: 0 }
    );
    let socket;
    vi.stubGlobal('WebSocket', function (url) {
      return (socket = new WebSocket(url));
    });
    const phone = joinAir(`http://${LOOPBACK}:${board.port}`);
    const connection = await phone.radio.connect(
      module.btMac,
      new AbortController().signal
    );
    await use({ switches, phone, connection, socket });
    await board.stop();
  },
});

test('a signed frame crosses to the module', async ({
  vehicle,
  module,
  air,
}) => {
  const { frame } = sign(module, await keyOf(vehicle), 'unlock');

  await air.connection.write(SERVICE_UUID, COMMAND_UUID, frame);

  expect(module.state.locked).toBe(false);
});

test('a page closed while connected frees the module', async ({
  module,
  air,
}) => {
  air.socket.terminate();

  await expect.poll(module.advertisement, PATIENCE).not.toBeNull();
});

test('a permission answered on the phone shows on the switchboard', async ({
  air,
}) => {
  air.phone.switches.set({ locationPermission: 'blocked' });

  await expect
    .poll(air.switches.get, PATIENCE)
    .toMatchObject({ locationPermission: 'blocked' });
});
