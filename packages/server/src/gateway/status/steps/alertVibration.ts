// Alerts when an armed vehicle is shaken.

import { raiseAlert } from '../../../services/raiseAlert';
import { isTooSoon } from '../repeatGap';
import type { Step } from '../step';

export const alertVibration: Step = (ctx, report) => {
  const { vehicle, message, at, position, memory } = report;
  if (message.event !== 'vibration' || !message.armed) return;
  // Shaking a lost vehicle raises `lost_moved`, and one alert is enough.
  if (vehicle.lostMode || isTooSoon(memory.vibrationAlertedAt, at)) return;

  memory.vibrationAlertedAt = at;
  raiseAlert(ctx, { vehicleId: vehicle.id, type: 'vibration', at, position });
};
