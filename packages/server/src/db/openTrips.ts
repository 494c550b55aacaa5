// The openTrips table.

import type { Db } from './database';

export interface OpenTrip {
  vehicleId: string;
  startAt: number;
  startOdometerKm: number;
  startLat: number | null;
  startLng: number | null;
}

export function insertOpenTrip(db: Db, trip: OpenTrip): void {
  db.run(
    `INSERT INTO openTrips (vehicleId, startAt, startOdometerKm,
                            startLat, startLng)
     VALUES (:vehicleId, :startAt, :startOdometerKm, :startLat, :startLng)`,
    trip
  );
}

export function findOpenTrip(db: Db, vehicleId: string): OpenTrip | undefined {
  return db.get('SELECT * FROM openTrips WHERE vehicleId = ?', vehicleId);
}

export function deleteOpenTrip(db: Db, vehicleId: string): void {
  db.run('DELETE FROM openTrips WHERE vehicleId = ?', vehicleId);
}
