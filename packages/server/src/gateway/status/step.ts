// What each step of ingest is given. Steps run inside the transaction that
// stores the status, only for a bound vehicle, and never for a stale message.

import type { LatLng, StatusMessage } from '@kickstand/shared';
import type { Context } from '../../context';
import type { RuleMemory, WatchedVehicle } from '../../db/ruleMemories';
import type { Status } from '../../db/statuses';

export interface Report {
  vehicle: WatchedVehicle;
  /** As the module sent it. Its time is `at`, not `ts`. */
  message: StatusMessage;
  /** Never in the future, and never before the previous report's. */
  at: number;
  /** The message's own position, if it has one. */
  fix: LatLng | null;
  /** The fix, or else the last known position. */
  position: LatLng | null;
  /** The stored state before and after the message. */
  previous: Status | undefined;
  status: Status;
  /** Steps edit it in place. */
  memory: RuleMemory;
}

export type Step = (ctx: Context, report: Report) => void;
