import { existsSync } from 'node:fs';
import { expect } from 'vitest';
import { aVehicle } from '../../__tests__/support/builders';
import { httpClient } from '../../__tests__/support/httpClient';
import { runCommand } from '../../__tests__/support/operator';
import { scratchFile } from '../../__tests__/support/scratchFile';
import { test } from '../../__tests__/support/test';
import { openDatabase } from '../../db/database';
import { startServer } from '../../server';
import { backupCommand } from '../backup';

/** The vehicle as its owner sees it on a second server, run from `file`. */
async function readRestored(server, file, { owner, path }) {
  const db = openDatabase(file);
  const host = '127.0.0.1';
  const { port, stop } = await startServer(
    { ...server.ctx, db },
    { host, port: 0 }
  );
  const { body } = await httpClient(`http://${host}:${port}`, owner.token).get(
    path
  );
  await stop();
  db.close();
  return body;
}

test('a backup of a running server restores', async ({ server }) => {
  const vehicle = await aVehicle(server, { nickname: 'Blue', batteryPct: 42 });
  const file = scratchFile('backup.sqlite');

  await runCommand(server, backupCommand, [file], { SECRET_KEY: undefined });

  expect(await readRestored(server, file, vehicle)).toMatchObject({
    nickname: 'Blue',
    batteryPct: 42,
  });
});

test('a write under way neither blocks a backup nor shows in it', async ({
  server,
}) => {
  const vehicle = await aVehicle(server, { nickname: 'Blue' });
  const file = scratchFile('backup.sqlite');
  server.ctx.db.run('BEGIN IMMEDIATE');
  server.ctx.db.run("UPDATE vehicles SET nickname = 'Half done'");

  await runCommand(server, backupCommand, [file]);

  expect((await readRestored(server, file, vehicle)).nickname).toBe('Blue');
});

test('a backup never overwrites the live database', async ({ server }) => {
  const running = runCommand(server, backupCommand, [server.databaseFile]);

  await expect(running).rejects.toThrow('already exists');
});

test('a missing database is refused, not created', async ({ server }) => {
  const DATABASE_FILE = scratchFile('missing.sqlite');
  const file = scratchFile('backup.sqlite');

  const running = runCommand(server, backupCommand, [file], { DATABASE_FILE });

  await expect(running).rejects.toThrow(/^DATABASE_FILE: .*does not exist/);
  expect(existsSync(DATABASE_FILE)).toBe(false);
});
