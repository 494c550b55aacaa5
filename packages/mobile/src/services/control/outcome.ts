// Every way that a command can end. Each has its own words and next step.

import type { ConnectionProblem } from '../../store/connection';

export type RemoteBlocker = ConnectionProblem | 'vehicleOffline';

type RemoteProblem =
  'lost' | 'refused' | 'timedOut' | 'connectionLost' | 'neverSent';

/** The command was not written, so nothing has changed. */
export type ReachProblem =
  | 'permissionDenied'
  | 'permissionBlocked'
  | 'radioOff'
  | 'noRadio'
  | 'noKey'
  | 'outOfRange'
  | 'connectFailed';

/** The command was written. `linkLost` and `unverified` leave it unknown. */
export type ReplyProblem =
  | 'moving'
  | 'ownerOnly'
  | 'keyOutOfDate'
  | 'keyRefused'
  | 'linkLost'
  | 'unverified';

export type Problem = RemoteProblem | ReachProblem | ReplyProblem;

export interface Outcome {
  /** Null for success. */
  problem: Problem | null;
  /** For `refused`: the server's or the vehicle's own words. */
  reason?: string;
}
