// The ruleMemories table.

import type { LatLng } from '@kickstand/shared';
import type { Db } from './database';

/** What the alert rules remember about a vehicle between statuses. */
export interface RuleMemory {
  /** The lock as last reported, and the first fix since it was locked. */
  parking?: { locked: boolean; spot: LatLng | null };
  /** Where its members last heard that the lost vehicle was. */
  lostSpot?: LatLng | null;
  /** Set while it stands unlocked. */
  standing?: { since: number; alerted: boolean } | null;
  vibrationAlertedAt?: number;
  lostAlertedAt?: number;
  lowBatteryAlerted?: boolean;
  offlineAlerted?: boolean;
}

/** Lets `change` edit a vehicle's memory, and writes it back if it did. */
export function updateRuleMemory(
  db: Db,
  vehicleId: string,
  change: (memory: RuleMemory) => void
): void {
  const before =
    db.get<{ memory: string }>(
      'SELECT memory FROM ruleMemories WHERE vehicleId = ?',
      vehicleId
    )?.memory ?? '{}';
  const memory = JSON.parse(before) as RuleMemory;
  change(memory);

  const after = JSON.stringify(memory);
  if (after === before) return;
  db.run(
    'REPLACE INTO ruleMemories (vehicleId, memory) VALUES (?, ?)',
    vehicleId,
    after
  );
}

export function listUnalertedOutages(db: Db, silentSince: number) {
  return db.all<{ vehicleId: string; lat: number | null; lng: number | null }>(
    `SELECT vehicles.id AS vehicleId, lat, lng
     FROM statuses
     JOIN vehicles USING (deviceId)
     LEFT JOIN ruleMemories ON ruleMemories.vehicleId = vehicles.id
     WHERE statusAt < ? AND memory ->> 'offlineAlerted' IS NOT TRUE`,
    silentSince
  );
}
