import { expect } from 'vitest';
import { aVehicle } from '../../__tests__/support/builders';
import { test } from '../../__tests__/support/test';
import { aVisitor } from '../../__tests__/support/visitor';
import { DAY_MS, MINUTE_MS } from '../../time';
import { clearExpired } from '../clearExpired';

const TABLES = ['signInCodes', 'attempts', 'sessions', 'pushes'];

/** Puts a row in each table, and tells which have any left after `ms`. */
async function tablesLeftAfter(server, ms) {
  const { db, clock } = server.ctx;
  await aVehicle(server, { event: 'vibration' });
  await aVisitor(server).askForCode();

  clearExpired({ db, clock: { now: () => clock.now() + ms } });
  return TABLES.filter(table => db.get(`SELECT 1 FROM ${table}`));
}

test('old codes, attempts, sessions and pushes are deleted', async ({
  server,
}) => {
  expect(await tablesLeftAfter(server, 90 * DAY_MS)).toEqual([]);
});

test('those still in force are kept', async ({ server }) => {
  expect(await tablesLeftAfter(server, MINUTE_MS)).toEqual(TABLES);
});
