// What each test login finds in a seeded database.

import { expect } from 'vitest';
import { aUser } from '../../../packages/server/src/__tests__/support/builders';
import { test as base } from '../../../packages/server/src/__tests__/support/test';
import { LOGINS, MODULES } from '../cast';
import { seed } from '../seed';

const test = base.extend({
  signIn: ({ server }, use) => {
    server.ctx.db.transaction(() => seed(server.ctx));
    return use(login => aUser(server, LOGINS[login]));
  },
});

test('the owner has two vehicles', async ({ signIn }) => {
  const { body } = await signIn('owner').get('/vehicles');

  expect(body).toMatchObject([{ role: 'owner' }, { role: 'owner' }]);
});

test.for(['owner', 'rider'])(
  'the %s has ridden this week, this month and before',
  async (login, { signIn }) => {
    const { body } = await signIn(login).get('/trips/totals');

    expect(body.last7Days.rides).toBeGreaterThan(0);
    expect(body.last30Days.rides).toBeGreaterThan(body.last7Days.rides);
    expect(body.allTime.rides).toBeGreaterThan(body.last30Days.rides);
  }
);

test('the owner has alerts of several kinds', async ({ signIn }) => {
  const { body } = await signIn('owner').get('/alerts');

  expect(new Set(body.items.map(alert => alert.type))).toEqual(
    new Set(['vibration', 'fence_exit', 'low_battery'])
  );
});

test('the newcomer can bind the unbound vehicle', async ({ signIn }) => {
  const { vin, bindingCode: code } = MODULES.unbound;

  const { status } = await signIn('newcomer').post('/vehicles/bind', {
    vin,
    code,
  });

  expect(status).toBe(201);
});
