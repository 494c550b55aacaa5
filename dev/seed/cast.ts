// The people and the modules of a development database.

import { hash } from 'node:crypto';
import type { FactoryModule } from '../../packages/server/src/services/modules';

export const LOGINS = {
  owner: 'owner@example.edu',
  rider: 'rider@example.edu',
  newcomer: 'new@example.edu',
};

export const MODULES = {
  /** The owner's, shared with the rider. */
  shared: fromFactory(1, 'Commuter S2'),
  /** The owner's alone. */
  spare: fromFactory(2, 'Cargo C1'),
  unbound: fromFactory(3, 'Commuter S3'),
};

/** What someone trying the app needs to type. */
export const WELCOME = {
  'Owner of two vehicles': LOGINS.owner,
  'Shared rider': LOGINS.rider,
  'New account': LOGINS.newcomer,
  'Unbound VIN': MODULES.unbound.vin,
  'Its binding code': MODULES.unbound.bindingCode,
};

function fromFactory(digit: number, model: string): FactoryModule {
  return {
    vin: `LKSDEV0000000000${digit}`,
    bindingCode: `2468000${digit}`,
    deviceId: `KS-DEV-${digit}`,
    deviceToken: hash('sha256', `development token ${digit}`),
    btMac: `C0:4B:53:00:00:0${digit}`,
    btKey: hash('sha256', `development key ${digit}`),
    model,
  };
}
