// Simulated modules on a test server, and a phone's side of Bluetooth.

import {
  CHALLENGE_UUID,
  COMMAND_UUID,
  decodeReply,
  encodeCommand,
  fromHex,
  REPLY_UUID,
} from '@kickstand/shared/bluetooth';
import { aVehicle } from '../../../../packages/server/src/__tests__/support/builders';
import { test as base } from '../../../../packages/server/src/__tests__/support/test';
import { signer } from '../../../phone/signer';
import { startSimulatedModule } from '../../simulatedModule';

/** Adds a bound `vehicle`, and the `module` that plays it. */
export const test = base.extend({
  vehicle: async ({ server }, use) => use(await aVehicle(server)),
  module: async ({ server, vehicle }, use) => {
    const module = await startSimulatedModule({
      factory: vehicle.module,
      serverUrl: server.url,
      clock: server.clock,
      campus: server.ctx.campus,
    });
    await use(module);
    await module.stop();
  },
});

export async function keyOf(vehicle, member = vehicle.owner) {
  return (await member.get(`${vehicle.path}/key`)).body;
}

/** Takes a challenge and signs a command for it, which `send` then writes. */
export function sign(module, { key, role, epoch }, type, proximity = false) {
  const exchange = {
    hmac: signer.hmacSha256,
    key: fromHex(key),
    deviceId: module.factory.deviceId,
    challenge: module.read(CHALLENGE_UUID),
  };
  const frame = encodeCommand(exchange, { type, proximity, role, epoch });

  function send(written = frame) {
    module.write(COMMAND_UUID, written);
    return decodeReply(exchange, written, module.read(REPLY_UUID));
  }

  return { frame, send };
}
