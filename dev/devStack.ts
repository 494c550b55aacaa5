// The real server on a fresh seeded database, with the stand-ins and the
// preview. Each stack has its own folder, so several can run side by side.

import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { systemClock } from '@kickstand/shared';
import { pino } from 'pino';
import {
  loadCampus,
  SAMPLE_CAMPUS_FILE,
} from '../packages/server/src/campus/campus';
import { openDatabase } from '../packages/server/src/db/database';
import type { Message } from '../packages/server/src/senders/senders';
import { startServer } from '../packages/server/src/server';
import { LOOPBACK } from './ports';
import { startPreview } from './preview/startPreview';
import { startSwitchboard } from './switchboard/switchboard';
import { startWorld } from './world';

interface StackOptions {
  /** For the server and the switches. The preview stays on loopback. */
  host?: string;
  /** Free ones are picked unless these are given. */
  ports?: Record<'server' | 'switches' | 'preview', number>;
  campusFile?: string;
  /** Reloads the preview when a source file changes. */
  watch?: boolean;
  onMessage?: (message: Message) => void;
}

export async function startDevStack({
  host = LOOPBACK,
  ports = { server: 0, switches: 0, preview: 0 },
  campusFile = SAMPLE_CAMPUS_FILE,
  watch = false,
  onMessage,
}: StackOptions = {}) {
  const campus = loadCampus(campusFile);
  const folder = mkdtempSync(join(tmpdir(), 'kickstand-dev-'));
  const removeFolder = () => rmSync(folder, { recursive: true, force: true });
  process.once('exit', removeFolder);

  const outbox: Message[] = [];
  function send(message: Message) {
    outbox.push(message);
    return Promise.resolve(onMessage?.(message));
  }

  const server = await startServer(
    {
      db: openDatabase(join(folder, 'dev.sqlite')),
      clock: systemClock,
      logger: pino({ level: 'warn' }),
      senders: { mail: send, sms: send },
      campus,
      settings: {
        secretKey: randomBytes(32),
        phoneRegion: 'US',
        batterySwapUrl: 'weixin://dl/business/?t=example',
      },
    },
    { host, port: ports.server }
  );
  const world = await startWorld(server.ctx, urlOf(server), outbox);
  const { modules, phone, panels } = world;
  const switchboard = await startSwitchboard(
    {
      modules: Object.values(modules),
      switches: phone.switches,
      panels,
      campusFile,
    },
    { host, port: ports.switches }
  );
  const urls = { server: urlOf(server), switches: urlOf(switchboard) };
  const preview = await startPreview({
    port: ports.preview,
    cacheDir: join(folder, 'vite'),
    urls,
    watch,
  });

  async function stop() {
    for (const part of [preview, switchboard, world, server]) await part.stop();
    server.ctx.db.close();
    process.off('exit', removeFolder);
    removeFolder();
  }

  return {
    urls: { ...urls, preview: urlOf(preview) },
    ctx: server.ctx,
    outbox,
    modules,
    phone,
    stop,
  };
}

function urlOf({ port }: { port: number }): string {
  return `http://${LOOPBACK}:${port}`;
}
