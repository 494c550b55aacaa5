// The geofences table.

import type { ActiveHours, Geofence } from '@kickstand/shared';
import type { Db, Stored } from './database';

export interface FenceState {
  insideNow: boolean;
  /** Since when every fix has been on the other side, but may be drift. */
  crossingSince: number | null;
  /** The last day whose active hours have been seen to begin. */
  lastActiveDay: number | null;
}

export type Fence = Geofence & FenceState & { seq: number };

type Row = Stored<Omit<Fence, 'activeHours'>> & { activeHours: string | null };

export function listFences(db: Db, vehicleId: string): Fence[] {
  const rows = db.all<Row>(
    'SELECT * FROM geofences WHERE vehicleId = ? ORDER BY seq',
    vehicleId
  );
  return rows.map(row => ({
    ...row,
    enabled: row.enabled === 1,
    onlyWhileLocked: row.onlyWhileLocked === 1,
    guardsSpot: row.guardsSpot === 1,
    insideNow: row.insideNow === 1,
    activeHours: JSON.parse(row.activeHours ?? 'null') as ActiveHours | null,
  }));
}

export function saveFence(db: Db, fence: Fence): void {
  db.run(
    `REPLACE INTO geofences
       (vehicleId, id, seq, name, centerLat, centerLng, radiusM, alertOn,
        enabled, onlyWhileLocked, activeHours, guardsSpot,
        insideNow, crossingSince, lastActiveDay)
     VALUES
       (:vehicleId, :id, :seq, :name, :centerLat, :centerLng, :radiusM, :alertOn,
        :enabled, :onlyWhileLocked, :activeHours, :guardsSpot,
        :insideNow, :crossingSince, :lastActiveDay)`,
    {
      ...fence,
      enabled: Number(fence.enabled),
      onlyWhileLocked: Number(fence.onlyWhileLocked),
      guardsSpot: Number(fence.guardsSpot),
      insideNow: Number(fence.insideNow),
      activeHours: fence.activeHours && JSON.stringify(fence.activeHours),
    }
  );
}

export function deleteFence(db: Db, { vehicleId, id }: Fence): void {
  db.run('DELETE FROM geofences WHERE vehicleId = ? AND id = ?', vehicleId, id);
}
