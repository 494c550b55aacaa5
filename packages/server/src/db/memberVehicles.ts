// Vehicles as one member sees them, joined with their module and status.

import { isOnline, type Vehicle } from '@kickstand/shared';
import { toIsoOrNull } from '../time';
import type { Db, Stored } from './database';

type Times = 'lockChangedAt' | 'positionAt' | 'statusAt';
type Row = Stored<Omit<Vehicle, Times | 'online'>> &
  Record<Times, number | null>;

export function listMemberVehicles(
  db: Db,
  userId: string,
  now: number
): Vehicle[] {
  const rows = db.all<Row>(
    `SELECT vehicles.id, vin, deviceId, btMac, nickname, model,
            batteryPct, rangeKm, odometerKm, locked, armed, lockChangedAt,
            lat, lng, positionAt, statusAt, lostMode, alarmSensitivity,
            appliedSettingsVersion = settingsVersion AS settingsApplied,
            keyEpoch, role, proximityUnlock
     FROM memberships
     JOIN vehicles ON vehicles.id = memberships.vehicleId
     JOIN modules USING (deviceId)
     LEFT JOIN statuses USING (deviceId)
     WHERE userId = ?
     ORDER BY memberships.createdAt`,
    userId
  );
  return rows.map(row => ({
    ...row,
    locked: row.locked === 1,
    armed: row.armed === 1,
    lostMode: row.lostMode === 1,
    settingsApplied: row.settingsApplied === 1,
    proximityUnlock: row.proximityUnlock === 1,
    online: isOnline(row.statusAt, now),
    lockChangedAt: toIsoOrNull(row.lockChangedAt),
    positionAt: toIsoOrNull(row.positionAt),
    statusAt: toIsoOrNull(row.statusAt),
  }));
}
