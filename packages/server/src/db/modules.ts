// The modules table.

import type { Db } from './database';

export interface NewModule {
  deviceId: string;
  vin: string;
  bindingCodeHash: string;
  deviceTokenHash: string;
  btMac: string;
  btKeyCipher: string;
  model: string;
}

export interface Module extends NewModule {
  keyEpoch: number;
  settingsVersion: number;
  appliedSettingsVersion: number;
}

export function insertModule(db: Db, module: NewModule): void {
  db.run(
    `INSERT INTO modules (deviceId, vin, bindingCodeHash, deviceTokenHash,
                          btMac, btKeyCipher, model)
     VALUES (:deviceId, :vin, :bindingCodeHash, :deviceTokenHash,
             :btMac, :btKeyCipher, :model)`,
    module
  );
}

export function findModule(db: Db, deviceId: string): Module | undefined {
  return db.get('SELECT * FROM modules WHERE deviceId = ?', deviceId);
}

export function findModuleByVin(db: Db, vin: string): Module | undefined {
  return db.get('SELECT * FROM modules WHERE vin = ?', vin);
}

export function findDeviceIdByToken(
  db: Db,
  tokenHash: string
): string | undefined {
  return db.get<{ deviceId: string }>(
    'SELECT deviceId FROM modules WHERE deviceTokenHash = ?',
    tokenHash
  )?.deviceId;
}

/** An acknowledgement of anything but the current settings counts for nothing. */
export function markSettingsApplied(
  db: Db,
  deviceId: string,
  version: number
): void {
  db.run(
    `UPDATE modules SET appliedSettingsVersion = settingsVersion
     WHERE deviceId = ? AND settingsVersion = ?
       AND appliedSettingsVersion < settingsVersion`,
    deviceId,
    version
  );
}

export function raiseSettingsVersion(db: Db, deviceId: string): void {
  db.run(
    `UPDATE modules SET settingsVersion = settingsVersion + 1
     WHERE deviceId = ?`,
    deviceId
  );
}

/** Cuts off every key that phones hold. The epoch is one of the settings. */
export function raiseKeyEpoch(db: Db, deviceId: string): void {
  db.run(
    `UPDATE modules
     SET keyEpoch = keyEpoch + 1, settingsVersion = settingsVersion + 1
     WHERE deviceId = ?`,
    deviceId
  );
}

export function markUnbound(db: Db, deviceId: string, at: number): void {
  db.run('UPDATE modules SET unboundAt = ? WHERE deviceId = ?', at, deviceId);
}

export function wasUnboundAfter(db: Db, deviceId: string, at: number): boolean {
  const row = db.get(
    'SELECT 1 FROM modules WHERE deviceId = ? AND unboundAt > ?',
    deviceId,
    at
  );
  return row !== undefined;
}
