// The trips table.

import type { Trip, TripTotal } from '@kickstand/shared';
import type { Cursor } from '../paging';
import type { Db } from './database';

export interface TripRow extends Omit<
  Trip,
  'startAt' | 'endAt' | 'distanceKm' | 'avgSpeedKmh'
> {
  startAt: number;
  endAt: number;
  distanceM: number;
}

export function insertTrip(db: Db, trip: TripRow & { userId: string }): void {
  db.run(
    `INSERT INTO trips (id, userId, vehicleId, vehicleName, startAt, endAt,
                        distanceM, startLat, startLng, endLat, endLng)
     VALUES (:id, :userId, :vehicleId, :vehicleName, :startAt, :endAt,
             :distanceM, :startLat, :startLng, :endLat, :endLng)`,
    trip
  );
}

/** A member sees the vehicle's present name; a former one, the name it had. */
export function listTripRows(
  db: Db,
  userId: string,
  cursor: Cursor,
  limit: number
): (TripRow & Cursor)[] {
  return db.all(
    `SELECT trips.id, vehicleId, coalesce(nickname, vehicleName) AS vehicleName,
            startAt, endAt, distanceM, startLat, startLng, endLat, endLng,
            startAt AS at, seq
     FROM trips
     LEFT JOIN memberships USING (vehicleId, userId)
     LEFT JOIN vehicles ON vehicles.id = memberships.vehicleId
     WHERE userId = :userId AND (startAt, seq) < (:at, :seq)
     ORDER BY startAt DESC, seq DESC LIMIT :limit`,
    { userId, ...cursor, limit }
  );
}

export function sumTrips(db: Db, userId: string, since: number): TripTotal {
  const [total] = db.all<TripTotal>(
    `SELECT total(distanceM) / 1000 AS distanceKm, count(*) AS rides,
            round(total(endAt - startAt) / 1000) AS durationS
     FROM trips WHERE userId = ? AND startAt >= ?`,
    userId,
    since
  );
  return total;
}

export function listTripStarts(
  db: Db,
  vehicleId: string,
  from: number,
  until: number
): { seq: number; startAt: number }[] {
  return db.all(
    `SELECT seq, startAt FROM trips
     WHERE vehicleId = ? AND startAt BETWEEN ? AND ?`,
    vehicleId,
    from,
    until
  );
}

/** Nobody gains a trip from before they joined its vehicle. */
export function reassignTrip(db: Db, seq: number, userId: string): void {
  db.run(
    `UPDATE trips SET userId = :userId
     WHERE seq = :seq AND startAt >= (
       SELECT createdAt FROM memberships
       WHERE vehicleId = trips.vehicleId AND userId = :userId)`,
    { seq, userId }
  );
}
