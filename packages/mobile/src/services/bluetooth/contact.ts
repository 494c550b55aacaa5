// One visit to a vehicle: find it, connect, take its challenge, let the caller
// send one signed command, and disconnect so that another phone can connect.

import type { CommandType, PhoneKey, Vehicle } from '@kickstand/shared';
import {
  CHALLENGE_UUID,
  COMMAND_UUID,
  decodeChallenge,
  decodeReply,
  encodeCommand,
  fromHex,
  REPLY_UUID,
  SERVICE_UUID,
  type LockState,
  type Reply,
} from '@kickstand/shared/bluetooth';
import type { Connection, RadioState } from '../../device/radio';
import { selectVehicle } from '../../store/garage';
import type { Outcome, ReachProblem } from '../control/outcome';
import type { Core } from '../core';
import { connectTo } from './connectTo';
import { currentKey } from './keys';
import type { Scanner } from './scanner';

/** Disconnecting ends a read or write that the vehicle never answers. */
const HANG_UP_AFTER_MS = 5000;

const RADIO_PROBLEMS: Record<RadioState, ReachProblem | null> = {
  on: null,
  off: 'radioOff',
  unauthorized: 'permissionBlocked',
  unsupported: 'noRadio',
};

export type Heard = Reply | { result: 'linkLost' | 'unverified' };

export interface Contact {
  lock: LockState;
  send: (type: CommandType, proximity: boolean) => Promise<Heard>;
}

interface Target {
  vehicleId: string;
  connection?: Connection;
  signal?: AbortSignal;
}

export async function withContact<Result>(
  core: Core,
  scanner: Scanner,
  target: Target,
  visit: (contact: Contact) => Promise<Result>
): Promise<Result | Outcome> {
  const { clock, radio } = core.device;
  let { connection } = target;
  let cancelHangUp;

  try {
    const problem = RADIO_PROBLEMS[await radio.state()];
    if (problem) return { problem };

    const vehicle = selectVehicle(core.store.getState(), target.vehicleId);
    const key = vehicle && (await currentKey(core, vehicle));
    if (!vehicle || !key) return { problem: 'noKey' };

    connection ??= await connectTo(core, scanner, vehicle, target.signal);
    if (!connection) return { problem: 'outOfRange' };

    cancelHangUp = clock.after(
      HANG_UP_AFTER_MS,
      () => void connection?.disconnect()
    );
    return await visit(await takeChallenge(core, connection, vehicle, key));
  } catch {
    return { problem: 'connectFailed' };
  } finally {
    cancelHangUp?.();
    await connection?.disconnect();
  }
}

async function takeChallenge(
  { device }: Core,
  connection: Connection,
  { deviceId }: Vehicle,
  { key, role, epoch }: PhoneKey
): Promise<Contact> {
  const challenge = await connection.read(SERVICE_UUID, CHALLENGE_UUID);
  const offered = decodeChallenge(challenge);
  if (!offered) throw new Error('The challenge is not of this protocol');
  const exchange = {
    hmac: device.signer.hmacSha256,
    key: fromHex(key),
    deviceId,
    challenge,
  };

  async function send(type: CommandType, proximity: boolean): Promise<Heard> {
    const command = encodeCommand(exchange, { type, proximity, role, epoch });
    try {
      // A write can fail after the vehicle has taken it.
      await connection.write(SERVICE_UUID, COMMAND_UUID, command);
      const reply = await connection.read(SERVICE_UUID, REPLY_UUID);
      return decodeReply(exchange, command, reply) ?? { result: 'unverified' };
    } catch {
      return { result: 'linkLost' };
    }
  }

  return { lock: offered.lock, send };
}
