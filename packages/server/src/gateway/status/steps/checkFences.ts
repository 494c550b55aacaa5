// Moves each enabled fence on by one report, and alerts on a crossing.

import { positionOf } from '@kickstand/shared';
import { listFences, saveFence } from '../../../db/geofences';
import { judgeFence } from '../../../services/fenceRule';
import { raiseAlert } from '../../../services/raiseAlert';
import type { Step } from '../step';

export const checkFences: Step = (ctx, report) => {
  const { vehicle, message, at, fix, position, previous, memory } = report;
  // A newly bound vehicle has no memory, but its module may have reported.
  const parking = memory.parking ?? {
    locked: previous?.locked ?? true,
    spot: positionOf(previous ?? {}),
  };
  const stayedLocked = parking.locked && message.locked;
  const parkedSpot = stayedLocked ? parking.spot : null;
  memory.parking = {
    locked: message.locked,
    spot: message.locked ? (parkedSpot ?? fix) : null,
  };

  const vibration = message.event === 'vibration';
  const sighting = { at, fix, vibration, stayedLocked, parkedSpot };

  for (const fence of listFences(ctx.db, vehicle.id)) {
    if (!fence.enabled) continue;
    const { state, alert } = judgeFence(fence, sighting);
    if (
      state.insideNow !== fence.insideNow ||
      state.crossingSince !== fence.crossingSince ||
      state.lastActiveDay !== fence.lastActiveDay
    ) {
      saveFence(ctx.db, { ...fence, ...state });
    }
    if (alert) {
      raiseAlert(ctx, {
        vehicleId: vehicle.id,
        type: alert,
        at,
        position,
        fenceName: fence.name,
      });
    }
  }
};
