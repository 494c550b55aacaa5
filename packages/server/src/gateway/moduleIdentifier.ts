// Tells which module is calling, from its own token.

import type { IncomingMessage } from 'node:http';
import { bearerToken } from '../bearerToken';
import type { Db } from '../db/database';
import { findDeviceIdByToken } from '../db/modules';
import { Refusal } from '../refusal';
import { hashToken } from '../services/secrets';

export function moduleIdentifier(db: Db): (request: IncomingMessage) => string {
  // A registered module never changes, so each is looked up once.
  const deviceIds = new Map<string, string>();

  return request => {
    const tokenHash = hashToken(bearerToken(request));
    const deviceId =
      deviceIds.get(tokenHash) ?? findDeviceIdByToken(db, tokenHash);
    if (!deviceId) {
      throw new Refusal(401, 'unknown_module', 'Device token not recognised');
    }
    deviceIds.set(tokenHash, deviceId);
    return deviceId;
  };
}
