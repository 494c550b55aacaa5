// A person's riding data.

import type { Page, Trip, TripTotals } from '@kickstand/shared';
import type { Context } from '../context';
import {
  listTripRows,
  listTripStarts,
  reassignTrip,
  sumTrips,
  type TripRow,
} from '../db/trips';
import { findUnlockSender, UNLOCK_MATCH_MS } from '../db/unlocks';
import { readPage, type Cursor } from '../paging';
import { DAY_MS, HOUR_MS, toIso } from '../time';
import type { Access } from './access';

export function listTrips(
  { db }: Context,
  userId: string,
  cursor: Cursor
): Page<Trip> {
  return readPage(limit => listTripRows(db, userId, cursor, limit), toTrip);
}

export function totalTrips({ db, clock }: Context, userId: string): TripTotals {
  return {
    last7Days: sumTrips(db, userId, clock.now() - 7 * DAY_MS),
    last30Days: sumTrips(db, userId, clock.now() - 30 * DAY_MS),
    allTime: sumTrips(db, userId, 0),
  };
}

/** Gives a member the finished trip that their unlock now explains best. */
export function claimTrip(
  { db }: Context,
  { userId, vehicle }: Access,
  unlockedAt: number
): void {
  const from = unlockedAt - UNLOCK_MATCH_MS;
  const until = unlockedAt + UNLOCK_MATCH_MS;
  for (const trip of listTripStarts(db, vehicle.id, from, until)) {
    if (findUnlockSender(db, vehicle.id, trip.startAt) === userId) {
      reassignTrip(db, trip.seq, userId);
    }
  }
}

function toTrip(row: TripRow & Cursor): Trip {
  const distanceKm = row.distanceM / 1000;
  const hours = (row.endAt - row.startAt) / HOUR_MS;
  return {
    id: row.id,
    vehicleId: row.vehicleId,
    vehicleName: row.vehicleName,
    startAt: toIso(row.startAt),
    endAt: toIso(row.endAt),
    distanceKm,
    avgSpeedKmh: hours > 0 ? Number((distanceKm / hours).toFixed(1)) : 0,
    startLat: row.startLat,
    startLng: row.startLng,
    endLat: row.endLat,
    endLng: row.endLng,
  };
}
