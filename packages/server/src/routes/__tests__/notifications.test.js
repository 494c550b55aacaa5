import { ALERT_TYPES } from '@kickstand/shared';
import { expect } from 'vitest';
import { aUser } from '../../__tests__/support/builders';
import { test } from '../../__tests__/support/test';

const PATH = '/me/notifications';
const ALL_ON = Object.fromEntries(ALERT_TYPES.map(type => [type, true]));

test('a change touches only the types that it names', async ({ server }) => {
  const user = aUser(server);
  await user.patch(PATH, { offline: false, low_battery: false });

  const answer = await user.patch(PATH, { offline: true });

  expect(answer.body).toEqual({ ...ALL_ON, low_battery: false });
});

test.for([{ offline: 'no' }, { offline: false, earthquake: false }])(
  'the change %j is refused, and every type stays on',
  async (changes, { server }) => {
    const user = aUser(server);

    const answer = await user.patch(PATH, changes);

    expect(answer.status).toBe(400);
    expect((await user.get(PATH)).body).toEqual(ALL_ON);
  }
);

test('a push token for an unknown platform is refused by name', async ({
  server,
}) => {
  const body = { token: 'abc', platform: 'pager' };

  const answer = await aUser(server).post('/push-tokens', body);

  expect(answer.status).toBe(400);
  expect(answer.body.message).toContain('platform');
});
