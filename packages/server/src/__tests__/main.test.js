import { writeFileSync } from 'node:fs';
import { describe, expect, test, vi } from 'vitest';
import { bind } from './support/bind';
import { RACK } from './support/builders';
import { aCommand } from './support/commands';
import { httpClient } from './support/httpClient';
import { aMailServer } from './support/inboxes';
import { connectModule } from './support/moduleLink';
import { runToEnd, startProduction } from './support/production';
import { scratchFile } from './support/scratchFile';
import { aVisitor } from './support/visitor';

// Each process compiles the server first.
vi.setConfig({ testTimeout: 60_000 });

const MODULE = {
  vin: 'LKSTEST0000000001',
  bindingCode: '01234567',
  deviceId: 'KS-1',
  deviceToken: 'token-of-module-1',
  btMac: 'C0:00:00:00:00:01',
  btKey: 'cd'.repeat(32),
  model: 'Commuter S2',
};

async function anInstallation() {
  const { url, mails } = await aMailServer();
  const env = {
    PORT: '0',
    DATABASE_FILE: scratchFile('kickstand.sqlite'),
    SECRET_KEY: 'ab'.repeat(32),
    SMTP_URL: url,
    MAIL_FROM: 'codes@example.edu',
  };
  return { env, mails };
}

function importModule(env) {
  const file = scratchFile('modules.csv');
  writeFileSync(file, `${Object.keys(MODULE)}\n${Object.values(MODULE)}`);
  return runToEnd('scripts/admin.ts', ['import-modules', file], env);
}

async function signIn(url, mails) {
  const visitor = aVisitor({ anonymous: httpClient(url), outbox: mails });
  return httpClient(url, (await visitor.signIn()).body.token);
}

function report(url, changes) {
  return httpClient(url, MODULE.deviceToken).post('/gateway/status', {
    deviceId: MODULE.deviceId,
    ts: Date.now(),
    batteryPct: 80,
    rangeKm: 48,
    odometerKm: 100,
    locked: false,
    armed: false,
    ...RACK,
    ...changes,
  });
}

async function aServerWithAVehicle() {
  const { env, mails } = await anInstallation();
  await importModule(env);
  const server = await startProduction(env);
  const owner = await signIn(server.url, mails);
  const path = `/vehicles/${(await bind(owner, MODULE)).body.id}`;
  await report(server.url);

  const startAgain = () =>
    startProduction({ ...env, PORT: new URL(server.url).port });
  return { server, owner, path, startAgain };
}

test('a rider signs in, binds, locks and finds the way on a production server', async () => {
  const { server, owner, path } = await aServerWithAVehicle();
  const link = await connectModule(server, MODULE);

  await link.obey(await aCommand({ owner, path }, 'lock'));
  const { lat, lng, locked, armed } = (await owner.get(path)).body;
  const route = await owner.get(
    `/route?from=${lat + 0.001},${lng}&to=${lat},${lng}`
  );

  expect({ locked, armed }).toEqual({ locked: true, armed: true });
  expect(route.body.lengthM).toBeGreaterThan(110);
  expect(await server.stop('SIGTERM')).toEqual({
    exitCode: 0,
    logged: ['listening', 'stopped'],
  });
});

describe('killed with SIGKILL', () => {
  test('it keeps the status that it had just acknowledged', async () => {
    const { server, owner, path, startAgain } = await aServerWithAVehicle();
    await report(server.url, { odometerKm: 101 });

    await server.stop('SIGKILL');
    await startAgain();

    expect((await owner.get(path)).body.odometerKm).toBe(101);
  });

  test('it alerts once for a status that the module sends again', async () => {
    const { server, owner, startAgain } = await aServerWithAVehicle();
    const runningLow = { ts: Date.now(), batteryPct: 10 };
    await report(server.url, runningLow);

    await server.stop('SIGKILL');
    await startAgain();
    await report(server.url, runningLow);

    expect((await owner.get('/alerts')).body.items).toHaveLength(1);
  });
});

test('a campus file that cannot be read stops the server by name', async () => {
  const { env } = await anInstallation();

  const running = runToEnd('main.ts', [], {
    ...env,
    CAMPUS_FILE: scratchFile('missing.geojson'),
  });

  await expect(running).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^CAMPUS_FILE: .*\n$/),
  });
});

test('a port that is taken stops the server by name', async () => {
  const { env } = await anInstallation();

  const running = runToEnd('main.ts', [], {
    ...env,
    PORT: new URL(env.SMTP_URL).port,
  });

  await expect(running).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/PORT: .*in use.*\n$/),
  });
});

test("an operator's command that fails prints one line and exits 1", async () => {
  await expect(importModule({})).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^SECRET_KEY: .*\n$/),
  });
});
