// A trip runs from an unlock to the next lock. It follows the module's own
// messages, not commands, so that a ride unlocked over Bluetooth counts too.

import { randomUUID } from 'node:crypto';
import type { Db } from '../../../db/database';
import type { TripStart } from '../../../db/ruleMemories';
import { insertTrip } from '../../../db/trips';
import { findUnlocker } from '../../../services/unlocker';
import type { Report, Step } from '../step';

const MIN_TRIP_M = 100;

export const trackTrip: Step = ({ db }, report) => {
  const { message, at, position, memory } = report;
  if (!message.locked) {
    memory.tripStart ??= { at, odometerKm: message.odometerKm, position };
  } else if (memory.tripStart) {
    endTrip(db, memory.tripStart, report);
    delete memory.tripStart;
  }
};

function endTrip(
  db: Db,
  start: TripStart,
  { vehicle, message, at, position }: Report
): void {
  // In whole metres, as 100.1 - 100 falls just short of 0.1 in floating point.
  const distanceM = Math.round((message.odometerKm - start.odometerKm) * 1000);
  if (distanceM < MIN_TRIP_M) return;

  insertTrip(db, {
    id: randomUUID(),
    userId: findUnlocker(db, vehicle.id, start.at),
    vehicleId: vehicle.id,
    vehicleName: vehicle.nickname,
    startAt: start.at,
    endAt: at,
    distanceM,
    startLat: start.position?.lat ?? null,
    startLng: start.position?.lng ?? null,
    endLat: position?.lat ?? null,
    endLng: position?.lng ?? null,
  });
}
