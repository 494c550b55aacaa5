// The geofences table.

import {
  METRES_PER_DEGREE,
  type ActiveHours,
  type Geofence,
  type LatLng,
} from '@kickstand/shared';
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

const fromRow = (row: Row): Fence => ({
  ...row,
  enabled: row.enabled === 1,
  onlyWhileLocked: row.onlyWhileLocked === 1,
  guardsSpot: row.guardsSpot === 1,
  insideNow: row.insideNow === 1,
  activeHours: JSON.parse(row.activeHours ?? 'null') as ActiveHours | null,
});

export function listFences(db: Db, vehicleId: string): Fence[] {
  return db
    .all<Row>(
      'SELECT * FROM geofences WHERE vehicleId = ? ORDER BY seq',
      vehicleId
    )
    .map(fromRow);
}

/**
 * The enabled fences, less those that the fix clearly leaves as they are. That
 * is nearly all of them, and reading them would be the largest cost of ingest.
 */
export function listFencesToJudge(
  db: Db,
  vehicleId: string,
  fix: LatLng | null
): Fence[] {
  return db
    .all<Row>(
      `SELECT * FROM geofences
       WHERE vehicleId = :vehicleId AND enabled AND (
         activeHours IS NOT NULL OR crossingSince IS NOT NULL OR
         -- Metres that the fix has left to go before it crosses the edge.
         iif(insideNow, 1, -1) * (radiusM - :metresPerDegree * degrees(acos(min(1,
           sin(radians(centerLat)) * sin(radians(:lat)) +
           cos(radians(centerLat)) * cos(radians(:lat)) *
           cos(radians(centerLng - :lng)))))) < 1
       )`,
      {
        vehicleId,
        lat: fix?.lat ?? null,
        lng: fix?.lng ?? null,
        metresPerDegree: METRES_PER_DEGREE,
      }
    )
    .map(fromRow);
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
