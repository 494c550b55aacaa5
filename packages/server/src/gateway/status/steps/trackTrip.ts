// A trip runs from an unlock to the next lock. It follows the module's own
// messages, not commands, so that a ride unlocked over Bluetooth counts too.

import { randomUUID } from 'node:crypto';
import type { Db } from '../../../db/database';
import {
  deleteOpenTrip,
  findOpenTrip,
  insertOpenTrip,
  type OpenTrip,
} from '../../../db/openTrips';
import { insertTrip } from '../../../db/trips';
import { findUnlocker } from '../../../services/unlocker';
import type { Report, Step } from '../step';

const MIN_TRIP_M = 100;

export const trackTrip: Step = ({ db }, report) => {
  const open = findOpenTrip(db, report.vehicle.id);
  if (!open && !report.message.locked) startTrip(db, report);
  if (open && report.message.locked) endTrip(db, open, report);
};

function startTrip(db: Db, { vehicle, message, at, position }: Report): void {
  insertOpenTrip(db, {
    vehicleId: vehicle.id,
    startAt: at,
    startOdometerKm: message.odometerKm,
    startLat: position?.lat ?? null,
    startLng: position?.lng ?? null,
  });
}

function endTrip(
  db: Db,
  open: OpenTrip,
  { vehicle, message, at, position }: Report
): void {
  deleteOpenTrip(db, vehicle.id);
  // In whole metres, as 100.1 - 100 falls just short of 0.1 in floating point.
  const distanceM = Math.round(
    (message.odometerKm - open.startOdometerKm) * 1000
  );
  if (distanceM < MIN_TRIP_M) return;

  insertTrip(db, {
    ...open,
    id: randomUUID(),
    userId: findUnlocker(db, vehicle.id, open.startAt),
    vehicleName: vehicle.nickname,
    endAt: at,
    distanceM,
    endLat: position?.lat ?? null,
    endLng: position?.lng ?? null,
  });
}
