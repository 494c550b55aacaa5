// `release VIN`: unbinds a vehicle whose owner cannot.

import { EventEmitter } from 'node:events';
import { cleanCode, systemClock } from '@kickstand/shared';
import { Command } from 'commander';
import { existingDatabaseFile } from '../config/databaseFile';
import type { ServerEvents } from '../context';
import { openDatabase, type Db } from '../db/database';
import { findModuleByVin } from '../db/modules';
import { findVehicleByDevice } from '../db/vehicles';
import { unbindVehicle } from '../services/binding';

interface Options {
  evenIfLost?: boolean;
}

export const releaseCommand = new Command('release')
  .description('unbind a vehicle whose owner cannot')
  .argument('<vin>', 'its frame number', cleanCode)
  .option('--even-if-lost', 'release it although it is reported lost')
  .action((vin: string, options: Options) => {
    const db = openDatabase(existingDatabaseFile());
    try {
      console.log(db.transaction(() => release(db, vin, options)));
    } finally {
      db.close();
    }
  });

function release(db: Db, vin: string, { evenIfLost }: Options): string {
  const module = findModuleByVin(db, vin);
  if (!module) throw new Error(`No module is registered with VIN ${vin}.`);

  const vehicle = findVehicleByDevice(db, module.deviceId);
  if (!vehicle) return `${vin} is not bound to anyone.`;
  if (vehicle.lostMode && !evenIfLost) {
    throw new Error(
      `${vin} is reported lost, and whoever holds it could bind it. If it is in the right hands, add --even-if-lost.`
    );
  }

  const events = new EventEmitter<ServerEvents>();
  unbindVehicle(
    { db, clock: systemClock, events },
    { ...vehicle, lostMode: false }
  );
  return `Released ${vin}. It can be bound again.`;
}
