// Alerts once an outage, when a vehicle has been silent for a day.

import { positionOf } from '@kickstand/shared';
import type { Context } from '../context';
import { listUnalertedOutages, updateRuleMemory } from '../db/ruleMemories';
import { raiseAlert } from '../services/raiseAlert';
import { DAY_MS } from '../time';

export function alertOffline(ctx: Context): void {
  const { db, clock } = ctx;
  const at = clock.now();

  db.transaction(() => {
    for (const outage of listUnalertedOutages(db, at - DAY_MS)) {
      updateRuleMemory(db, outage.deviceId, (memory, vehicle) => {
        memory.offlineAlerted = true;
        raiseAlert(ctx, {
          vehicleId: vehicle.id,
          type: 'offline',
          at,
          position: positionOf(outage),
        });
      });
    }
  });
}
