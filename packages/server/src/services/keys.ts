// The Bluetooth keys that phones hold.

import assert from 'node:assert';
import type { PhoneKey } from '@kickstand/shared';
import { deriveKey } from '@kickstand/shared/bluetooth';
import type { Context } from '../context';
import { findModule, raiseKeyEpoch } from '../db/modules';
import type { Access } from './access';
import { decryptKey, hmac } from './secrets';

export function getPhoneKey(
  { db, settings }: Context,
  { vehicle, role }: Access
): PhoneKey {
  const module = findModule(db, vehicle.deviceId);
  assert(module);
  const vehicleKey = decryptKey(settings.secretKey, module.btKeyCipher);
  const key = deriveKey(hmac, vehicleKey, role, module.keyEpoch);
  return {
    key: Buffer.from(key).toString('hex'),
    role,
    epoch: module.keyEpoch,
  };
}

/** Makes a change that ends someone's access, and cuts off their keys with it. */
export function withNewKeys(
  { db, events }: Pick<Context, 'db' | 'events'>,
  vehicles: { deviceId: string }[],
  change: () => void
): void {
  db.transaction(() => {
    change();
    for (const { deviceId } of vehicles) raiseKeyEpoch(db, deviceId);
  });
  for (const { deviceId } of vehicles) {
    events.emit('moduleSettingsChanged', deviceId);
  }
}
