// The real server on a fresh SQLite file, with a test clock and an outbox in
// place of SMS and mail. The server's tests and the app's both use it.

import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { pino } from 'pino';
import { loadCampus, SAMPLE_CAMPUS_FILE } from '../../campus/campus';
import { openDatabase } from '../../db/database';
import { startServer } from '../../server';
import { httpClient } from './httpClient';
import { createTestClock } from './testClock';

const HOST = '127.0.0.1';

export const sampleCampus = loadCampus(SAMPLE_CAMPUS_FILE);

/** `dump` is SQL for a database that an earlier release left behind. */
export async function startTestServer({ dump, ...overrides } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'kickstand-'));
  const databaseFile = join(folder, 'test.sqlite');
  if (dump) new Database(databaseFile).exec(dump).close();
  const outbox = [];
  const send = async message => void outbox.push(message);
  const parts = {
    clock: createTestClock(),
    logger: pino({ level: 'error' }),
    senders: { mail: send, sms: send },
    campus: sampleCampus,
    ...overrides,
    settings: {
      secretKey: randomBytes(32),
      phoneRegion: 'US',
      ...overrides.settings,
    },
  };

  const start = port =>
    startServer(
      { ...parts, db: openDatabase(databaseFile) },
      { host: HOST, port }
    );
  let running = await start(0);
  const url = `http://${HOST}:${running.port}`;

  async function shutDown() {
    await running.stop();
    running.ctx.db.close();
  }

  return {
    url,
    databaseFile,
    outbox,
    clock: parts.clock,
    anonymous: httpClient(url),
    get ctx() {
      return running.ctx;
    },
    async restart() {
      await shutDown();
      running = await start(running.port);
    },
    async stop() {
      await shutDown();
      rmSync(folder, { recursive: true });
    },
  };
}
