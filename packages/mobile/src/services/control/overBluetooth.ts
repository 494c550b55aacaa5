// Carries out a command on a vehicle that has been reached over Bluetooth, and
// queues the record of it for the server.

import type { FinalCommandState } from '@kickstand/shared';
import { i18n } from '../../i18n';
import type { Run } from '../../store/control';
import { lockConfirmed } from '../../store/garage';
import { recordQueued } from '../../store/queue';
import type { Contact, Heard } from '../bluetooth/contact';
import { serverNow, type Core } from '../core';
import type { Outcome, ReplyProblem } from './outcome';

const MEANINGS: Record<
  Heard['result'],
  { state: FinalCommandState; problem: ReplyProblem | null }
> = {
  ok: { state: 'succeeded', problem: null },
  moving: { state: 'failed', problem: 'moving' },
  lost: { state: 'failed', problem: 'ownerOnly' },
  keyOutOfDate: { state: 'failed', problem: 'keyOutOfDate' },
  badTag: { state: 'failed', problem: 'keyRefused' },
  linkLost: { state: 'timed_out', problem: 'linkLost' },
  unverified: { state: 'timed_out', problem: 'unverified' },
};

export async function sendOverBluetooth(
  core: Core,
  run: Run,
  contact: Contact
): Promise<Outcome> {
  const { vehicleId, commandId, type, proximity } = run;
  const heard = await contact.send(type, proximity);
  const { state, problem } = MEANINGS[heard.result];
  const at = serverNow(core);

  // A signed refusal tells the lock's true state too.
  if ('locked' in heard) {
    core.store.dispatch(
      lockConfirmed({ vehicleId, locked: heard.locked, armed: heard.armed, at })
    );
  }
  core.store.dispatch(
    recordQueued({
      vehicleId,
      commandId,
      type,
      proximity,
      state,
      failReason: problem && i18n.t(`control.problems.${problem}.title`),
      createdAt: new Date(Math.min(run.startedAt, at)).toISOString(),
      finishedAt: new Date(at).toISOString(),
    })
  );
  return { problem };
}
