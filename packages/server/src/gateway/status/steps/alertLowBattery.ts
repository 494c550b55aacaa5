// Alerts once on a low battery, and again only after it has been charged.

import { LOW_BATTERY_PCT } from '@kickstand/shared';
import { raiseAlert } from '../../../services/raiseAlert';
import type { Step } from '../step';

const RECHARGED_PCT = 20;

export const alertLowBattery: Step = (ctx, report) => {
  const { vehicle, status, at, position, memory } = report;
  if (status.batteryPct >= RECHARGED_PCT) delete memory.lowBatteryAlerted;
  if (status.batteryPct >= LOW_BATTERY_PCT || memory.lowBatteryAlerted) return;

  memory.lowBatteryAlerted = true;
  raiseAlert(ctx, { vehicleId: vehicle.id, type: 'low_battery', at, position });
};
