// The modules' WebSocket: commands and settings go down, answers come up.

import { every } from '@kickstand/shared';
import type { Context } from '../../context';
import {
  findOpenCommand,
  finishCommand,
  finishOpenCommands,
  markCommandSent,
} from '../../db/commands';
import { markSettingsApplied } from '../../db/modules';
import {
  listDevicesAwaitingSettings,
  readModuleSettings,
} from '../../db/moduleSettings';
import { logFailure } from '../../logFailure';
import {
  applyAnswer,
  outcomeIfUndeliverable,
  TIMED_OUT,
} from '../../services/commandOutcomes';
import type { SocketEndpoint } from '../../sockets';
import { MINUTE_MS } from '../../time';
import { moduleIdentifier } from '../moduleIdentifier';
import { createConnections } from './connections';
import { createDeadlines } from './deadlines';
import { parseUpMessage } from './upMessage';

export interface CommandLink extends SocketEndpoint {
  /** Sees a newly stored command through to its end. */
  relay: (deviceId: string, commandId: string) => void;
  /** Resolves once the module has no open command. */
  whenIdle: (deviceId: string) => Promise<void>;
}

export function startCommandLink(ctx: Context): CommandLink {
  const { db, clock, events, logger } = ctx;
  const identify = moduleIdentifier(db);
  const connections = createConnections();
  const deadlines = createDeadlines(clock);
  const safely = (work: () => void) =>
    logFailure(logger, 'command link failed', work);
  let stopped = false;

  function relay(deviceId: string, commandId: string) {
    if (stopped) return timeOutAll();
    deadlines.set(deviceId, () =>
      safely(() => {
        connections.recallUnread(deviceId);
        finishCommand(db, commandId, TIMED_OUT, clock.now());
        deadlines.clear(deviceId);
      })
    );
    advanceCommand(deviceId);
  }

  /** Takes the module's command as far as it can go just now. */
  function advanceCommand(deviceId: string) {
    const command = findOpenCommand(db, deviceId);
    if (!command) return deadlines.clear(deviceId);
    if (command.state === 'sent') return;

    const { id: commandId, type } = command;
    const outcome = outcomeIfUndeliverable(ctx, command);
    if (outcome) {
      finishCommand(db, commandId, outcome, clock.now());
      deadlines.clear(deviceId);
    } else if (connections.isOpen(deviceId)) {
      markCommandSent(db, commandId);
      connections.send(deviceId, { commandId, deviceId, type });
    }
  }

  function sendSettings(deviceId: string) {
    if (!connections.isOpen(deviceId)) return;
    connections.send(deviceId, { settings: readModuleSettings(db, deviceId) });
  }

  function bringUpToDate(deviceId: string) {
    sendSettings(deviceId);
    advanceCommand(deviceId);
  }

  function receive(deviceId: string, text: string) {
    const message = parseUpMessage(text);
    if (!message) {
      logger.warn({ deviceId }, 'malformed link message');
    } else if ('settingsVersion' in message) {
      markSettingsApplied(db, deviceId, message.settingsVersion);
    } else {
      applyAnswer(ctx, deviceId, message);
      advanceCommand(deviceId);
    }
  }

  function timeOutAll() {
    finishOpenCommands(db, TIMED_OUT, clock.now());
    deadlines.clearAll();
  }

  timeOutAll();
  events.on('moduleSettingsChanged', bringUpToDate);
  // An operator's command changes settings from another process, with no event.
  const stopResending = every(clock, MINUTE_MS, () =>
    safely(() => listDevicesAwaitingSettings(db).forEach(sendSettings))
  );

  return {
    relay,
    whenIdle: deadlines.whenCleared,
    admit(request) {
      const deviceId = identify(request);
      const tcp = request.socket;
      return socket => {
        connections.replace(deviceId, socket, tcp);
        socket.on('message', (data: Buffer) =>
          safely(() => receive(deviceId, data.toString()))
        );
        bringUpToDate(deviceId);
      };
    },
    stop() {
      stopped = true;
      stopResending();
      timeOutAll();
    },
  };
}
