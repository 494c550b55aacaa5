import { expect } from 'vitest';
import { aVehicle } from '../../__tests__/support/builders';
import { aLinkedVehicle } from '../../__tests__/support/commands';
import { test } from '../../__tests__/support/test';

test('a nickname may be thirty characters of any script', async ({
  server,
}) => {
  const { owner, path } = await aVehicle(server);
  const nickname = '🛵小'.repeat(15);

  await owner.patch(path, { nickname });

  expect((await owner.get(path)).body.nickname).toBe(nickname);
});

test.for([{ lostMode: true }, { alarmSensitivity: 'high' }])(
  '%j goes down to the module',
  async (changes, { server }) => {
    const { owner, path, link } = await aLinkedVehicle(server);

    await owner.patch(path, changes);

    expect((await link.settings()).at(-1)).toMatchObject({
      ...changes,
      version: 2,
    });
  }
);

test('a change that leaves the settings as they are sends nothing down', async ({
  server,
}) => {
  const { owner, path, link } = await aLinkedVehicle(server);

  await owner.patch(path, { nickname: 'Blue', lostMode: false });

  expect(await link.settings()).toHaveLength(1);
});

test.for([
  { nickname: ' ' },
  { nickname: 'Blue', alarmSensitivity: 'loud' },
  { lostMode: 'true' },
  { lostmode: true },
])('%j is refused and changes nothing', async (changes, { server }) => {
  const { owner, path } = await aVehicle(server);
  const before = await owner.get(path);

  const answer = await owner.patch(path, changes);

  expect(answer.status).toBe(400);
  expect((await owner.get(path)).body).toEqual(before.body);
});
