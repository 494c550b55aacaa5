import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { httpClient } from '../../__tests__/support/httpClient';
import { startTestServer } from '../../__tests__/support/testServer';

describe('a database in format 7', () => {
  const VEHICLE = '/vehicles/11b33926-2183-43d1-b6ab-24308ba56a76';
  const KEY =
    '4361977cf20998f180488ac1b82233974bd1ee2492bec80864e96ef5acb514bc';

  let server;
  beforeAll(async () => {
    server = await startTestServer({
      dump: readFileSync(
        new URL('savedInFormat7.sql', import.meta.url),
        'utf8'
      ),
      settings: { secretKey: Buffer.alloc(32, 1) },
    });
  });
  afterAll(() => server.stop());

  test.each([
    ['vehicle', VEHICLE, { nickname: 'Blue Jay', odometerKm: 102 }],
    ['key', `${VEHICLE}/key`, { key: KEY }],
    ['members', `${VEHICLE}/members`, [{ role: 'owner' }, { role: 'rider' }]],
    ['fence', `${VEHICLE}/geofences`, [{ name: 'Parking spot' }]],
    ['command', `${VEHICLE}/commands`, { items: [{ type: 'unlock' }] }],
    ['alert', '/alerts', { items: [{ type: 'vibration', read: false }] }],
    ['trip', '/trips', { items: [{ distanceKm: 2 }] }],
    ['settings', '/me/notifications', { offline: false }],
  ])('keeps its %s', async (_what, path, saved) => {
    const owner = httpClient(server.url, 'owner-session');

    expect((await owner.get(path)).body).toMatchObject(saved);
  });
});
