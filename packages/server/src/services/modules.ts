// Control modules, as the factory describes them.

import type { Db } from '../db/database';
import {
  findDeviceIdByToken,
  findModule,
  findModuleByVin,
  insertModule,
  type Module,
} from '../db/modules';
import { Refusal } from '../refusal';
import { decryptKey, encryptKey, hashCode, hashToken } from './secrets';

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

/** False if this very module is registered. Refuses one that clashes. */
export function registerIfNew(
  db: Db,
  secretKey: Buffer,
  module: FactoryModule
): boolean {
  const known = findModuleByVin(db, module.vin);
  if (known) {
    const column = findDifference(secretKey, known, module);
    if (!column) return false;
    throw clash(`${column}: ${module.vin} is registered with another value`);
  }

  const sameId = findModule(db, module.deviceId);
  if (sameId) throw clash(`deviceId: Already used by VIN ${sameId.vin}`);
  const sameToken = findDeviceIdByToken(db, hashToken(module.deviceToken));
  if (sameToken)
    throw clash(`deviceToken: Already used by module ${sameToken}`);

  registerModule(db, secretKey, module);
  return true;
}

function findDifference(
  secretKey: Buffer,
  known: Module,
  module: FactoryModule
): string | undefined {
  const codeHash = hashCode(secretKey, module.vin, module.bindingCode);
  const knownKey = decryptKey(secretKey, known.btKeyCipher).toString('hex');
  const matches = {
    bindingCode: known.bindingCodeHash === codeHash,
    deviceId: known.deviceId === module.deviceId,
    deviceToken: known.deviceTokenHash === hashToken(module.deviceToken),
    btMac: known.btMac === module.btMac,
    btKey: knownKey === module.btKey,
    model: known.model === module.model,
  };
  return Object.entries(matches).find(([, same]) => !same)?.[0];
}

function clash(message: string): Refusal {
  return new Refusal(409, 'module_clash', message);
}
