// Control modules, as the factory describes them.

import type { Db } from '../db/database';
import { insertModule } from '../db/modules';
import { encryptKey, hashCode, hashToken } from './secrets';

export interface FactoryModule {
  vin: string;
  bindingCode: string;
  deviceId: string;
  deviceToken: string;
  btMac: string;
  /** 64 hex digits. */
  btKey: string;
  model: string;
}

export function registerModule(
  db: Db,
  secretKey: Buffer,
  module: FactoryModule
): void {
  insertModule(db, {
    deviceId: module.deviceId,
    vin: module.vin,
    bindingCodeHash: hashCode(secretKey, module.vin, module.bindingCode),
    deviceTokenHash: hashToken(module.deviceToken),
    btMac: module.btMac,
    btKeyCipher: encryptKey(secretKey, Buffer.from(module.btKey, 'hex')),
    model: module.model,
  });
}
