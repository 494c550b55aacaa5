// What the steps of ingest remember about a vehicle between statuses. It is a
// column of the vehicle's row, so that one read gives a status all it needs.

import type { LatLng } from '@kickstand/shared';
import type { Db, Stored } from './database';
import type { BoundVehicle } from './vehicles';

export interface TripStart {
  at: number;
  odometerKm: number;
  position: LatLng | null;
}

export interface RuleMemory {
  /** The lock as last reported, and the first fix since it was locked. */
  parking?: { locked: boolean; spot: LatLng | null };
  /** Where its members last heard that the lost vehicle was. */
  lostSpot?: LatLng | null;
  /** Set while it stands unlocked. */
  standing?: { since: number; alerted: boolean };
  /** Set from an unlock to the next lock. */
  tripStart?: TripStart;
  vibrationAlertedAt?: number;
  lostAlertedAt?: number;
  lowBatteryAlerted?: true;
  offlineAlerted?: true;
}

export type WatchedVehicle = Pick<BoundVehicle, 'id' | 'nickname' | 'lostMode'>;

/**
 * Lets `change` edit the memory of the module's vehicle, if it is bound, and
 * writes the memory back only if it changed.
 */
export function updateRuleMemory(
  db: Db,
  deviceId: string,
  change: (memory: RuleMemory, vehicle: WatchedVehicle) => void
): void {
  const row = db.get<Stored<WatchedVehicle> & { ruleMemory: string }>(
    'SELECT id, nickname, lostMode, ruleMemory FROM vehicles WHERE deviceId = ?',
    deviceId
  );
  if (!row) return;

  const { id, nickname, lostMode, ruleMemory: before } = row;
  const memory = JSON.parse(before) as RuleMemory;
  change(memory, { id, nickname, lostMode: lostMode === 1 });

  const after = JSON.stringify(memory);
  if (after === before) return;
  db.run('UPDATE vehicles SET ruleMemory = ? WHERE id = ?', after, id);
}

export function listUnalertedOutages(db: Db, silentSince: number) {
  return db.all<{ deviceId: string; lat: number | null; lng: number | null }>(
    `SELECT deviceId, lat, lng FROM statuses JOIN vehicles USING (deviceId)
     WHERE statusAt < ? AND ruleMemory ->> 'offlineAlerted' IS NOT TRUE`,
    silentSince
  );
}
