// What happens to each status, in order. The caller holds the transaction.

import { positionOf, type StatusMessage } from '@kickstand/shared';
import type { Context } from '../../context';
import { wasUnboundAfter } from '../../db/modules';
import { updateRuleMemory } from '../../db/ruleMemories';
import { findStatus, saveStatus } from '../../db/statuses';
import { nextStatus } from './nextStatus';
import { isNews, timeOf } from './ordering';
import type { Step } from './step';
import { alertLeftUnlocked } from './steps/alertLeftUnlocked';
import { alertLostMoved } from './steps/alertLostMoved';
import { alertLowBattery } from './steps/alertLowBattery';
import { alertVibration } from './steps/alertVibration';
import { checkFences } from './steps/checkFences';
import { endOutage } from './steps/endOutage';
import { trackTrip } from './steps/trackTrip';

const STEPS: Step[] = [
  checkFences,
  alertVibration,
  alertLostMoved,
  alertLowBattery,
  alertLeftUnlocked,
  endOutage,
  trackTrip,
];

export function ingest(ctx: Context, batch: StatusMessage[]): void {
  const { db, clock } = ctx;
  const now = clock.now();

  for (const [index, message] of batch.entries()) {
    const { deviceId, ts } = message;
    const at = timeOf(batch, index, now);
    // A backlog may hold the last owner's rides and whereabouts.
    if (wasUnboundAfter(db, deviceId, at)) continue;

    const previous = findStatus(db, deviceId);
    if (previous && !isNews(previous, { ts, at, now })) continue;

    const status = nextStatus(previous, message, at);
    saveStatus(db, status);

    const fix = positionOf(message);
    const position = positionOf(status);
    updateRuleMemory(db, deviceId, (memory, vehicle) => {
      const report = {
        vehicle,
        message,
        at,
        fix,
        position,
        previous,
        status,
        memory,
      };
      for (const step of STEPS) step(ctx, report);
    });
  }
}
