// Alerts when a vehicle reported lost is moved or shaken.

import { haversineM, positionOf } from '@kickstand/shared';
import { raiseAlert } from '../../../services/raiseAlert';
import { isTooSoon } from '../repeatGap';
import type { Step } from '../step';

const MOVED_M = 100;

export const alertLostMoved: Step = (ctx, report) => {
  const { vehicle, message, at, position, previous, memory } = report;
  if (!vehicle.lostMode) {
    delete memory.lostSpot;
    return;
  }

  memory.lostSpot ??= positionOf(previous ?? {});
  const moved =
    memory.lostSpot &&
    position &&
    haversineM(memory.lostSpot, position) >= MOVED_M;
  if (!moved && message.event !== 'vibration') return;
  if (isTooSoon(memory.lostAlertedAt, at)) return;

  memory.lostSpot = position;
  memory.lostAlertedAt = at;
  raiseAlert(ctx, { vehicleId: vehicle.id, type: 'lost_moved', at, position });
};
