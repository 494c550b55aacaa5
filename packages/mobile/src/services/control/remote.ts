// Sends a command through the server, and waits for the vehicle's answer.

import { COMMAND_TIMEOUT_MS, isFinal, type Command } from '@kickstand/shared';
import type { Run } from '../../store/control';
import { lockConfirmed, selectVehicle } from '../../store/garage';
import { commandsApi } from '../api/commands';
import { describeError, isApiError, isRefusedForGood } from '../api/errors';
import type { Core } from '../core';
import type { Outcome } from './outcome';

const RETRY_PAUSE_MS = 1000;
/** Past this, a tap is too old to send: the person may have walked on. */
const SEND_WITHIN_MS = 5000;
const HEAR_WITHIN_MS = COMMAND_TIMEOUT_MS + 5000;

const { sendCommand, awaitCommand } = commandsApi.endpoints;

export async function sendRemotely(core: Core, run: Run): Promise<Outcome> {
  const { vehicleId, commandId, type } = run;
  if (
    type === 'unlock' &&
    selectVehicle(core.store.getState(), vehicleId)?.lostMode
  ) {
    return { problem: 'lost' };
  }

  // Repeating is safe: the server takes one command for one id.
  const { error } = await repeatUntil(
    core,
    SEND_WITHIN_MS,
    () =>
      core.store.dispatch(
        sendCommand.initiate({ vehicleId, commandId, type }, { track: false })
      ),
    answer => !isUnanswered(answer.error)
  );
  if (isUnanswered(error)) return { problem: 'connectionLost' };
  if (error) return { problem: 'refused', reason: describeError(error) };
  return hearRemoteOutcome(core, run);
}

/** Only asks, never sends, so it is safe long after the tap. */
export async function hearRemoteOutcome(
  core: Core,
  { commandId }: Run
): Promise<Outcome> {
  const { data: command, error } = await repeatUntil(
    core,
    HEAR_WITHIN_MS,
    () =>
      core.store.dispatch(awaitCommand.initiate(commandId, { track: false })),
    answer =>
      answer.data ? isFinal(answer.data.state) : isRefusedForGood(answer.error)
  );

  switch (command?.state) {
    case 'succeeded':
      confirmLock(core, command);
      return { problem: null };
    case 'failed':
      return { problem: 'refused', reason: command.failReason ?? undefined };
    case 'timed_out':
      return { problem: 'timedOut' };
    default:
      return {
        problem: isRefusedForGood(error) ? 'neverSent' : 'connectionLost',
      };
  }
}

function confirmLock(
  { store }: Core,
  { vehicleId, type, finishedAt }: Command
): void {
  if (!finishedAt || (type !== 'lock' && type !== 'unlock')) return;
  const locked = type === 'lock';
  store.dispatch(
    lockConfirmed({
      vehicleId,
      locked,
      armed: locked,
      at: Date.parse(finishedAt),
    })
  );
}

function isUnanswered(error: unknown): boolean {
  return isApiError(error) && error.status === null;
}

async function repeatUntil<Answer>(
  { device: { clock } }: Core,
  withinMs: number,
  ask: () => Promise<Answer>,
  isSettled: (answer: Answer) => boolean
): Promise<Answer> {
  const deadline = clock.now() + withinMs;
  let answer = await ask();
  while (!isSettled(answer)) {
    await new Promise<void>(resolve => clock.after(RETRY_PAUSE_MS, resolve));
    if (clock.now() > deadline) break;
    answer = await ask();
  }
  return answer;
}
