// Remote commands, Bluetooth records and a vehicle's recent activity.

import { COMMAND_TYPES, SERVER_TIME_HEADER } from '@kickstand/shared';
import { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../context';
import type { CommandLink } from '../gateway/link/commandLink';
import { failReason } from '../gateway/link/upMessage';
import { pageQuery } from '../paging';
import { parseInput } from '../parseInput';
import { requireMember } from '../services/access';
import { recordBluetoothCommand } from '../services/bluetoothRecords';
import {
  getCommand,
  listCommands,
  sendCommand,
  waitForCommand,
} from '../services/commands';

const commandBody = z.object({
  commandId: z
    .string()
    .regex(/^\P{C}{1,128}$/u, 'Use 1 to 128 printable characters'),
  type: z.enum(COMMAND_TYPES),
});

const bluetoothBody = commandBody.extend({
  proximity: z.boolean().default(false),
  state: z.enum(['succeeded', 'failed', 'timed_out']),
  failReason: failReason.nullable().default(null),
  createdAt: z.iso.datetime({ offset: true }),
  finishedAt: z.iso.datetime({ offset: true }),
});

const waitQuery = z.object({ wait: z.stringbool().default(false) });

export function commandRoutes(ctx: Context, link: CommandLink): Router {
  const router = Router();

  router.post('/vehicles/:id/commands', (req, res) => {
    const access = requireMember(ctx, req.session.userId, req.params.id);
    const request = parseInput(commandBody, req.body);
    res.status(202).json(sendCommand(ctx, link, access, request));
  });

  router.get('/commands/:id', async (req, res) => {
    const { userId } = req.session;
    const { wait } = parseInput(waitQuery, req.query);
    if (wait) {
      await waitForCommand(ctx, link, userId, req.params.id);
      // The time of arrival would set the phone's clock back by the wait.
      res.set(SERVER_TIME_HEADER, String(ctx.clock.now()));
    }
    res.json(getCommand(ctx, userId, req.params.id));
  });

  router.get('/vehicles/:id/commands', (req, res) => {
    const access = requireMember(ctx, req.session.userId, req.params.id);
    const { cursor } = parseInput(pageQuery, req.query);
    res.json(listCommands(ctx, access, cursor));
  });

  router.post('/vehicles/:id/bluetooth-commands', (req, res) => {
    const access = requireMember(ctx, req.session.userId, req.params.id);
    const record = parseInput(bluetoothBody, req.body);
    res.status(201).json(recordBluetoothCommand(ctx, access, record));
  });

  return router;
}
