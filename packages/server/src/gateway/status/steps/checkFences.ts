// Moves each enabled fence on by one report, and alerts on a crossing.

import { positionOf } from '@kickstand/shared';
import { listFencesToJudge, saveFence } from '../../../db/geofences';
import { judgeFence, type Sighting } from '../../../services/fenceRule';
import { raiseAlert } from '../../../services/raiseAlert';
import type { Report, Step } from '../step';

export const checkFences: Step = (ctx, report) => {
  const { vehicle, at, fix, position } = report;
  const sighting = noteSighting(report);

  for (const fence of listFencesToJudge(ctx.db, vehicle.id, fix)) {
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

/** Describes the report for the fence rule, and remembers where it parks. */
function noteSighting({
  message,
  at,
  fix,
  previous,
  memory,
}: Report): Sighting {
  const { locked, event } = message;
  const lastPosition = positionOf(previous ?? {});
  // A newly bound vehicle has no memory, but its module may have reported.
  const before = memory.parking ?? {
    locked: previous?.locked ?? locked,
    spot: previous?.locked ? lastPosition : null,
  };
  memory.parking = { locked, spot: locked ? (before.spot ?? fix) : null };

  return {
    at,
    fix,
    vibration: event === 'vibration',
    stayedLocked: before.locked && locked,
    parkedSpot: locked ? (before.spot ?? lastPosition) : null,
  };
}
