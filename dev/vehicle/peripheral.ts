// The module's Bluetooth side. It checks each frame as firmware must.

import { randomBytes } from 'node:crypto';
import {
  advertisedId,
  BAD_TAG_REPLY,
  CHALLENGE_UUID,
  COMMAND_UUID,
  decodeCommand,
  deriveKey,
  encodeAdvertisement,
  encodeChallenge,
  encodeReply,
  fromHex,
  isCommandSigned,
  NONCE_BYTES,
  REPLY_UUID,
  type CommandFields,
  type SignedReply,
} from '@kickstand/shared/bluetooth';
import type { FactoryModule } from '../../packages/server/src/services/modules';
import type { Peripheral } from '../phone/peripheral';
import { signer } from '../phone/signer';
import type { Lock } from './lock';
import type { ModuleState } from './state';

const hmac = signer.hmacSha256;
const NOTHING: Uint8Array = new Uint8Array();

export function createPeripheral(
  { btMac, btKey, deviceId }: FactoryModule,
  state: ModuleState,
  lock: Lock
) {
  let connected = false;
  let unusedChallenge: Uint8Array | null = null;
  let reply = NOTHING;

  function answer(frame: Uint8Array): Uint8Array {
    const challenge = unusedChallenge;
    unusedChallenge = null;
    const command = decodeCommand(frame);
    if (!challenge || !command) return BAD_TAG_REPLY;

    const key = deriveKey(hmac, fromHex(btKey), command.role, command.epoch);
    const exchange = { hmac, key, deviceId, challenge };
    if (!isCommandSigned(exchange, frame)) return BAD_TAG_REPLY;

    const result = decide(command);
    const { locked } = state;
    return encodeReply(exchange, frame, { result, locked, armed: locked });
  }

  function decide(command: CommandFields): SignedReply['result'] {
    const { type, role, epoch, proximity } = command;
    if (epoch < state.settings.keyEpoch) return 'keyOutOfDate';
    state.settings.keyEpoch = epoch;
    if (state.settings.lostMode && type === 'unlock' && role !== 'owner') {
      return 'lost';
    }
    return lock.obey(type, proximity);
  }

  return {
    btMac,
    advertisement: () => {
      const id = advertisedId(btMac);
      if (connected) return null;
      return encodeAdvertisement({ id, lock: lock.describe() });
    },
    connect() {
      if (connected) return false;
      connected = true;
      return true;
    },
    read(characteristic) {
      if (characteristic === REPLY_UUID) return reply;
      if (characteristic !== CHALLENGE_UUID) return NOTHING;
      const nonce = randomBytes(NONCE_BYTES);
      unusedChallenge = encodeChallenge({ lock: lock.describe(), nonce });
      return unusedChallenge.slice();
    },
    write(characteristic, value) {
      if (characteristic === COMMAND_UUID) reply = answer(value);
    },
    disconnect() {
      connected = false;
      unusedChallenge = null;
      reply = NOTHING;
    },
  } satisfies Peripheral;
}
