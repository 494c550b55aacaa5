// Tells which module is calling, from its own token.

import type { IncomingMessage } from 'node:http';
import { bearerToken } from '../bearerToken';
import type { Context } from '../context';
import { findDeviceIdByToken } from '../db/modules';
import { Refusal } from '../refusal';
import { hashToken } from '../services/secrets';

export function identifyModule(
  { db }: Context,
  request: IncomingMessage
): string {
  const deviceId = findDeviceIdByToken(db, hashToken(bearerToken(request)));
  if (!deviceId) {
    throw new Refusal(401, 'unknown_module', 'Device token not recognised');
  }
  return deviceId;
}
